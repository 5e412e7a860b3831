from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import AuthSession
from app.config import Settings
from app.errors import UnauthorizedError

JWT_ALGORITHM = "HS256"


def build_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)


async def create_session(db: AsyncSession, settings: Settings, user_id: UUID) -> AuthSession:
    expires_at = datetime.now(UTC) + timedelta(days=settings.session_lifetime_days)
    session = AuthSession(user_id=user_id, expires_at=expires_at)
    db.add(session)
    await db.commit()
    return session


def encode_token(settings: Settings, session: AuthSession) -> str:
    claims = {"sub": str(session.user_id), "jti": str(session.id), "exp": session.expires_at}
    return jwt.encode(claims, build_signing_key(settings))


async def authenticate_token(db: AsyncSession, settings: Settings, token: str) -> AuthSession:
    try:
        claims = jwt.decode(
            token,
            build_signing_key(settings),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["exp", "jti"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    session = await db.get(AuthSession, UUID(claims["jti"]))
    if session is None:
        raise UnauthorizedError
    return session


async def revoke_session(db: AsyncSession, session_id: UUID) -> None:
    await db.execute(delete(AuthSession).where(AuthSession.id == session_id))
    await db.commit()
