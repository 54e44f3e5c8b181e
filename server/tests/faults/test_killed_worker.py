import os
import signal
from dataclasses import replace
from datetime import UTC, datetime

from httpx import AsyncClient

from benchmarks.server import run_server_process
from tests.faults.writes import assert_stored_once, post_during_fault


async def test_killed_worker_loses_and_duplicates_no_write(factory, settings, clock, variant):
    # The production process uses the system time.
    clock.advance_time(datetime.now(UTC) - clock.get_time())

    with run_server_process(settings) as (api_url, process_id):

        async def kill_worker():
            os.kill(process_id, signal.SIGKILL)

        async with AsyncClient(base_url=api_url, trust_env=False, timeout=30) as client:
            writes = await post_during_fault(replace(factory, client=client), variant, kill_worker)

    assert {write.status_code for write in writes} == {201, None}
    await assert_stored_once(factory, variant, writes)
