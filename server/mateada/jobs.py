"""Periodic jobs. Every worker schedules them; an advisory lock lets one worker run each."""

from collections.abc import Awaitable, Callable
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.triggers.cron import CronTrigger
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from mateada.accounts.deletion import purge_deleted_accounts
from mateada.auth.password_reset import delete_expired_codes
from mateada.auth.sessions import delete_expired_sessions
from mateada.core.clock import Clock
from mateada.core.config import Settings
from mateada.core.rate_limits import delete_expired_counters
from mateada.media.cleanup import delete_expired_media

Job = Callable[[AsyncSession, Settings, datetime], Awaitable[None]]


async def delete_expired_rows(db_session: AsyncSession, _settings: Settings, now: datetime) -> None:
    await delete_expired_sessions(db_session, now=now)
    await delete_expired_codes(db_session, now=now)
    await delete_expired_counters(db_session, now=now)


CRONTAB: dict[Job, str] = {
    delete_expired_media: "0 * * * *",
    delete_expired_rows: "30 * * * *",
    purge_deleted_accounts: "15 6 * * *",
}


async def run_job(
    job: Job, session_factory: async_sessionmaker[AsyncSession], settings: Settings, clock: Clock
) -> None:
    async with session_factory.begin() as db_session:
        lock_statement = select(func.pg_try_advisory_xact_lock(func.hashtext(job.__name__)))
        if await db_session.scalar(lock_statement):
            await job(db_session, settings, clock.get_time())


def create_scheduler(
    session_factory: async_sessionmaker[AsyncSession], settings: Settings, clock: Clock
) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, schedule in CRONTAB.items():
        trigger = CronTrigger.from_crontab(schedule, timezone=UTC)
        scheduler.add_job(
            run_job, trigger, [job, session_factory, settings, clock], name=job.__name__
        )
    return scheduler
