from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from mateada.catalog.schemas import VariantSummary
from mateada.core.pagination import CursorTime
from mateada.core.schemas import Schema
from mateada.notifications.models import DevicePlatform, NotificationType
from mateada.posts.models import PostType
from mateada.reactions.models import ReactionKind
from mateada.users.schemas import UserSummary

PRINTABLE_ASCII_PATTERN = r"^[!-~]+$"


class NotificationPost(Schema):
    id: UUID
    type: PostType
    variant: VariantSummary


class NotificationResponse(Schema):
    """`post` is null for a follow. Each of the last three fields belongs to one `type`."""

    id: UUID
    type: NotificationType
    actor: UserSummary
    created_at: datetime
    is_read: bool
    post: NotificationPost | None
    reaction_kind: ReactionKind | None
    comment_text: str | None
    ronda_name: str | None


class UnreadCountResponse(Schema):
    """Counting stops at 100."""

    unread_count: int


class ReadMarkerRequest(Schema):
    """`readUntil` is the `createdAt` of the newest notification that the user has seen."""

    read_until: CursorTime


class NotificationSettingsResponse(Schema):
    muted_types: list[NotificationType]


class NotificationSettingRequest(Schema):
    is_enabled: bool


class DeviceTokenRequest(Schema):
    token: Annotated[str, Field(max_length=1024, pattern=PRINTABLE_ASCII_PATTERN)]
    platform: DevicePlatform
