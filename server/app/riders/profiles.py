from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import UnauthorizedError
from app.names import normalize_name
from app.riders.models import User
from app.riders.queries import select_followee_ids, select_hidden_user_ids, select_riders
from app.riders.schemas import Profile, RiderPage, RiderSearchQuery

TRIGRAM_LENGTH = 3


async def get_or_create_user_id(db: AsyncSession, email: str) -> UUID:
    await db.execute(insert(User).values(email=email).on_conflict_do_nothing())
    return (await db.scalars(select(User.id).where(User.email == email))).one()


async def get_profile(db: AsyncSession, user_id: UUID) -> Profile:
    user = await db.get(User, user_id)
    if user is None:
        raise UnauthorizedError
    return Profile(
        uid=user.id,
        email=user.email,
        display_name=user.display_name,
        following=list(await db.scalars(select_followee_ids(user_id))),
        created_at=user.created_at,
    )


async def set_display_name(db: AsyncSession, user_id: UUID, display_name: str) -> None:
    await db.execute(
        update(User)
        .where(User.id == user_id)
        .values(display_name=display_name, normalized_name=normalize_name(display_name))
    )
    await db.commit()


async def search_riders(db: AsyncSession, viewer_id: UUID, query: RiderSearchQuery) -> RiderPage:
    term = normalize_name(query.q)
    starts_with_term = User.normalized_name.startswith(term, autoescape=True)
    statement = select_riders(viewer_id).where(
        User.id != viewer_id, User.id.not_in(select_hidden_user_ids(viewer_id))
    )
    if len(term) < TRIGRAM_LENGTH:
        # The trigram index cannot serve a shorter term.
        statement = statement.where(starts_with_term)
    else:
        contains_term = User.normalized_name.contains(term, autoescape=True)
        statement = statement.where(contains_term).order_by(starts_with_term.desc())
    return await RiderPage.fetch_page(db, statement.order_by(User.normalized_name, User.id), query)
