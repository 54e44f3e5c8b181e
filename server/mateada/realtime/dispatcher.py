"""Hands each committed event to this worker's sockets and to the push sender."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncEngine

from mateada.core.database import create_engine
from mateada.core.events import Event, EventType
from mateada.notifications.push import PushSender, push_notification
from mateada.realtime.audience import filter_audience
from mateada.realtime.listener import EventListener
from mateada.realtime.registry import CloseCode, SocketRegistry

# One connection each for LISTEN, audiences and push, so that events never wait for requests.
POOL_SIZE = 3

logger = logging.getLogger(__name__)


class EventDispatcher:
    def __init__(self, engine: AsyncEngine, push_sender: PushSender | None) -> None:
        self.registry = SocketRegistry()
        self.listener = EventListener(engine, on_disconnect=self.registry.interrupt_sockets)
        self._engine = engine
        self._push_sender = push_sender

    async def dispatch_events(self) -> None:
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(self.listener.receive_events())
            while True:
                event = await self.listener.events.get()
                if event.type is EventType.NOTIFICATION_CREATED and self._push_sender:
                    task_group.create_task(self._send_push(self._push_sender, event.id))
                await self._deliver_event(event)

    async def _deliver_event(self, event: Event) -> None:
        if event.type is EventType.SESSION_REVOKED:
            self.registry.enqueue_message([event.id], CloseCode.UNAUTHORIZED)
            return
        try:
            audience = await filter_audience(self._engine, event, self.registry.list_session_ids())
        except Exception:
            logger.exception("Audience query failed for type=%s id=%s", event.type, event.id)
            self.registry.interrupt_sockets()
        else:
            self.registry.enqueue_message(audience, event.model_dump_json())

    async def _send_push(self, push_sender: PushSender, notification_id: UUID) -> None:
        try:
            await push_notification(self._engine, push_sender, notification_id)
        except Exception:
            logger.exception("Push failed for notification_id=%s", notification_id)


@asynccontextmanager
async def run_dispatcher(
    database_url: str, push_sender: PushSender | None
) -> AsyncIterator[EventDispatcher]:
    engine = create_engine(database_url, pool_size=POOL_SIZE)
    dispatcher = EventDispatcher(engine, push_sender)
    task = asyncio.create_task(dispatcher.dispatch_events())
    try:
        yield dispatcher
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task
        await engine.dispose()
