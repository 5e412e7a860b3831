from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.models import AuthSession
from app.auth.sessions import authenticate_token
from app.dependencies import AppResources, Database
from app.errors import UnauthorizedError

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_current_session(
    credentials: Credentials, db: Database, resources: AppResources
) -> AuthSession:
    if credentials is None:
        raise UnauthorizedError
    return await authenticate_token(db, resources.settings, credentials.credentials)


CurrentSession = Annotated[AuthSession, Depends(get_current_session)]


async def get_current_user_id(session: CurrentSession) -> UUID:
    return session.user_id


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
