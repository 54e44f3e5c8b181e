"""Fixed-window attempt counters, stored in PostgreSQL so that they hold across workers."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from mateada.core.clock import Clock
from mateada.core.database import Base
from mateada.core.errors import RateLimitError


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta

    def build_key(self, subject: object) -> str:
        return sha256(f"{self.name}:{subject}".encode()).hexdigest()


class RateLimiter:
    """Commits on its own engine, so a refused request cannot roll its attempt back.

    Sharing the request pool would deadlock once every connection waited for a second one.
    """

    def __init__(self, engine: AsyncEngine, clock: Clock) -> None:
        self.engine = engine
        self.clock = clock

    async def count_attempt(self, limit: RateLimit, subject: object) -> None:
        """Raises `RateLimitError` when `subject` (a user ID or an address) exceeds `limit`."""
        now = self.clock.get_time()
        is_expired = RateLimitCounter.expires_at <= now
        statement = (
            insert(RateLimitCounter)
            .values(key=limit.build_key(subject), attempt_count=1, expires_at=now + limit.window)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key],
                set_={
                    "attempt_count": case(
                        (is_expired, 1), else_=RateLimitCounter.attempt_count + 1
                    ),
                    "expires_at": case(
                        (is_expired, now + limit.window), else_=RateLimitCounter.expires_at
                    ),
                },
            )
            .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
        )
        async with self.engine.begin() as connection:
            counter = (await connection.execute(statement)).one()
        if counter.attempt_count > limit.max_attempts:
            raise RateLimitError(
                "too_many_attempts",
                f"{limit.name} exceeds max_attempts={limit.max_attempts} per {limit.window}",
                retry_after=counter.expires_at - now,
            )

    async def revert_attempt(self, limit: RateLimit, subject: object) -> None:
        """Reverts one attempt, for limits that count only failures."""
        async with self.engine.begin() as connection:
            await connection.execute(
                update(RateLimitCounter)
                .where(RateLimitCounter.key == limit.build_key(subject))
                .values(attempt_count=RateLimitCounter.attempt_count - 1)
            )


async def delete_expired_counters(db_session: AsyncSession, *, now: datetime) -> None:
    await db_session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))
