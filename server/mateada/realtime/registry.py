"""The open sockets of one worker."""

import asyncio
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from enum import IntEnum
from uuid import UUID


class CloseCode(IntEnum):
    INVALID_HANDSHAKE = 1008
    # Events may have been lost. The client reconnects and refetches.
    STREAM_INTERRUPTED = 1012
    UNAUTHORIZED = 4401


# Text to send, or the code to close the socket with.
OutgoingMessage = str | CloseCode
SendQueue = asyncio.Queue[OutgoingMessage]


class SocketRegistry:
    """Each socket has its own queue, so a slow client delays no other."""

    def __init__(self) -> None:
        self._queues_by_session: dict[UUID, set[SendQueue]] = {}

    @contextmanager
    def register_socket(self, session_id: UUID) -> Iterator[SendQueue]:
        send_queue = SendQueue()
        session_queues = self._queues_by_session.setdefault(session_id, set())
        session_queues.add(send_queue)
        try:
            yield send_queue
        finally:
            session_queues.remove(send_queue)
            if not session_queues:
                del self._queues_by_session[session_id]

    def list_session_ids(self) -> list[UUID]:
        return list(self._queues_by_session)

    def enqueue_message(self, session_ids: Iterable[UUID], message: OutgoingMessage) -> None:
        for session_id in session_ids:
            for send_queue in self._queues_by_session.get(session_id, ()):
                send_queue.put_nowait(message)

    def interrupt_sockets(self) -> None:
        self.enqueue_message(self.list_session_ids(), CloseCode.STREAM_INTERRUPTED)
