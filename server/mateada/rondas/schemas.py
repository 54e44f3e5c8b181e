from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from mateada.auth.schemas import Email
from mateada.badges.schemas import BadgeResponse
from mateada.core.idempotency import IdempotentRequest
from mateada.core.schemas import Schema, UserText
from mateada.rondas.models import RondaTopic, RondaVisibility
from mateada.users.schemas import UserSummary

MAX_RONDAS_PER_USER = 50

RondaName = Annotated[UserText, Field(min_length=3, max_length=40)]
RondaDescription = Annotated[UserText, Field(max_length=300)]
# A code as typed, or pasted text that contains an invite link.
InviteText = Annotated[UserText, Field(min_length=1, max_length=1000)]


class RondaRole(StrEnum):
    OWNER = auto()
    MEMBER = auto()


class RondaRequest(IdempotentRequest):
    name: RondaName
    description: RondaDescription = ""
    topic: RondaTopic = RondaTopic.OTHER
    visibility: RondaVisibility


class RondaUpdateRequest(Schema):
    """An omitted field keeps its value."""

    name: RondaName | None = None
    description: RondaDescription | None = None
    topic: RondaTopic | None = None
    visibility: RondaVisibility | None = None


class RondaJoinRequest(Schema):
    invite_code: InviteText


class RondaTransferRequest(Schema):
    user_id: UUID


class InviteEmailRequest(Schema):
    email: Email


class RondaSummary(Schema):
    """`role` is the viewer's, and null for a non-member."""

    id: UUID
    name: str
    description: str
    topic: RondaTopic
    visibility: RondaVisibility
    member_count: int
    role: RondaRole | None


class RondaResponse(RondaSummary):
    """Only members receive `ownerId` and `memberPreview`, and only the owner `inviteCode`."""

    owner_id: UUID | None
    invite_code: str | None
    hidden: bool
    created_at: datetime
    member_preview: list[UserSummary]


class CreatedRondaResponse(RondaResponse):
    earned_badges: list[BadgeResponse]


class JoinedRondaResponse(RondaResponse):
    """`newCheckinCount` counts others' check-ins since the viewer's last visit, up to 100."""

    new_checkin_count: int
    new_story_count: int


class RondaMemberResponse(UserSummary):
    role: RondaRole
    joined_at: datetime


class InviteResponse(Schema):
    invite_code: str
    invite_url: str
