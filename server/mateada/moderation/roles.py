from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.users.models import User


async def set_moderator_role(db_session: AsyncSession, *, email: str, is_moderator: bool) -> bool:
    """Returns whether an account has `email`."""
    user_id = await db_session.scalar(
        update(User)
        .where(User.email == email.strip().lower())
        .values(is_moderator=is_moderator)
        .returning(User.id)
    )
    return user_id is not None
