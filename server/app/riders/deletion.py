from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import SignInCode
from app.errors import NotFoundError
from app.resources import Resources
from app.riders.models import User
from app.runs.deletion import commit_run_deletion, delete_run_rows


async def delete_account(db: AsyncSession, resources: Resources, user_id: UUID, /) -> None:
    # The lock waits for the rider's uploads in progress and keeps new ones out.
    user = await db.get(User, user_id, with_for_update=True)
    if user is None:
        raise NotFoundError("account")
    event = await delete_run_rows(db, user_id)
    await db.execute(delete(SignInCode).where(SignInCode.email == user.email))
    # Foreign keys cascade to sessions, follows, blocks and reports.
    await db.delete(user)
    await commit_run_deletion(db, resources, event)
