"""One worker's LISTEN connection."""

import asyncio
import logging
from collections.abc import Callable
from contextlib import suppress

import asyncpg
from sqlalchemy.ext.asyncio import AsyncEngine

from mateada.core.database_errors import DATABASE_ERRORS
from mateada.core.error_log import describe_root_cause
from mateada.core.events import EVENT_CHANNEL, Event

APPLICATION_NAME = "mateada_listener"
HEARTBEAT_SECONDS = 15
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class EventListener:
    def __init__(self, engine: AsyncEngine, *, on_disconnect: Callable[[], None]) -> None:
        self.events = asyncio.Queue[Event]()
        self.is_listening = asyncio.Event()
        self._engine = engine
        self._on_disconnect = on_disconnect

    async def receive_events(self) -> None:
        """Fills `events` until cancelled, and reconnects whenever the connection is lost."""
        while True:
            try:
                await self._run_connection()
                logger.warning("LISTEN connection was terminated; reconnecting")
            except DATABASE_ERRORS as error:
                logger.error("LISTEN cannot connect; retrying: %s", describe_root_cause(error))
            except Exception:
                logger.exception("LISTEN connection failed; reconnecting")
            self.is_listening.clear()
            self._on_disconnect()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _run_connection(self) -> None:
        async with self._engine.connect() as connection:
            pooled_connection = await connection.get_raw_connection()
            try:
                await self._listen_until_terminated(pooled_connection.driver_connection)
            finally:
                # A listening connection must not return to the pool.
                await connection.invalidate()

    async def _listen_until_terminated(self, connection: asyncpg.Connection) -> None:
        is_terminated = asyncio.Event()
        connection.add_termination_listener(lambda _connection: is_terminated.set())
        await connection.execute(f"SET application_name = {APPLICATION_NAME}")
        await connection.add_listener(EVENT_CHANNEL, self._enqueue_event)
        self.is_listening.set()
        while not is_terminated.is_set():
            # Detects a connection that the network dropped without closing it.
            await connection.execute("SELECT 1", timeout=HEARTBEAT_SECONDS)
            with suppress(TimeoutError):
                await asyncio.wait_for(is_terminated.wait(), HEARTBEAT_SECONDS)

    def _enqueue_event(self, _connection: object, _pid: int, _channel: str, payload: str) -> None:
        self.events.put_nowait(Event.model_validate_json(payload))
