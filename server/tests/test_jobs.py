from datetime import timedelta

from sqlalchemy import func, select

from mateada.auth.models import AuthSession
from mateada.jobs import delete_expired_rows, run_job


async def test_job_deletes_expired_sessions(session_factory, settings, clock, user):
    clock.advance_time(timedelta(days=91))

    await run_job(delete_expired_rows, session_factory, settings, clock)

    async with session_factory() as db_session:
        assert await db_session.scalar(select(func.count(AuthSession.id))) == 0


async def test_job_is_skipped_while_another_worker_runs_it(session_factory, settings, clock):
    run_times = []

    async def start_second_run(_db_session, _settings, now):
        run_times.append(now)
        await run_job(start_second_run, session_factory, settings, clock)

    await run_job(start_second_run, session_factory, settings, clock)

    assert len(run_times) == 1
