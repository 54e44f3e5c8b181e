from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from mateada.core.schemas import Schema, UserText
from mateada.media.models import MediaType
from mateada.posts.schemas import NamedReference
from mateada.stories.models import StoryAudience
from mateada.users.schemas import UserSummary


class StoryRequest(Schema):
    media_id: UUID
    caption: Annotated[UserText, Field(max_length=150)] | None = None
    audience: StoryAudience
    ronda_id: UUID | None = None

    @model_validator(mode="after")
    def validate_ronda_id(self) -> Self:
        if (self.audience is StoryAudience.RONDA) != (self.ronda_id is not None):
            raise ValueError("rondaId is required for audience=ronda, and refused otherwise")
        return self


class StoryResponse(Schema):
    """`viewCount` is null except for the author. `canRemove` is true for the Ronda's owner."""

    id: UUID
    author: UserSummary
    media_type: MediaType
    media_url: str
    duration_sec: float | None
    caption: str
    audience: StoryAudience
    ronda: NamedReference | None
    hidden: bool
    created_at: datetime
    expires_at: datetime
    is_seen: bool
    view_count: int | None
    can_remove: bool


class StoryViewerResponse(UserSummary):
    viewed_at: datetime
