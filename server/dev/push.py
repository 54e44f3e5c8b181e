import asyncio
from typing import NamedTuple
from uuid import UUID

from mateada.notifications.models import DevicePlatform


class PushMessage(NamedTuple):
    user_id: UUID
    title: str
    body: str


class RecordingPushSender:
    """Keeps in memory what a push provider would receive."""

    def __init__(self) -> None:
        self.registrations: list[tuple[UUID, str, DevicePlatform]] = []
        self.messages = asyncio.Queue[PushMessage]()

    async def register_token(self, user_id: UUID, token: str, platform: DevicePlatform) -> None:
        self.registrations.append((user_id, token, platform))

    async def send(self, user_id: UUID, title: str, body: str) -> None:
        self.messages.put_nowait(PushMessage(user_id, title, body))
