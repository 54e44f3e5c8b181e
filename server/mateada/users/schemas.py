from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from mateada.auth.schemas import DisplayName
from mateada.catalog.schemas import FlavorProfile
from mateada.core.schemas import Schema, UserText
from mateada.users.models import Language


class AccountUpdateRequest(Schema):
    """An omitted field keeps its value. A null `avatarMediaId` removes the avatar."""

    display_name: DisplayName | None = None
    bio: Annotated[UserText, Field(max_length=160)] | None = None
    language: Language | None = None
    avatar_media_id: UUID | None = None


class UserSummary(Schema):
    id: UUID
    display_name: str
    avatar_url: str | None


class UserListing(UserSummary):
    """`isFollowed` is whether the viewer follows this user."""

    review_count: int
    is_followed: bool


class ProfileResponse(UserSummary):
    """`checkinCount`, `variantCount` and `tasteProfile` cover the posts that the viewer may see."""

    bio: str
    created_at: datetime
    follower_count: int
    following_count: int
    is_followed: bool
    follows_viewer: bool
    checkin_count: int
    variant_count: int
    taste_profile: FlavorProfile
