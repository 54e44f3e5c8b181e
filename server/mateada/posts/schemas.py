from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from mateada.badges.schemas import BadgeResponse
from mateada.catalog.schemas import VariantSummary
from mateada.core.schemas import Schema
from mateada.posts.models import Audience, PostType
from mateada.reactions.models import ReactionKind
from mateada.users.schemas import UserSummary

Rating = Annotated[int, Field(ge=1, le=5, strict=True)]


class Ratings(Schema):
    overall: Rating
    smoothness: Rating
    bitterness: Rating
    intensity: Rating
    value: Rating


class NamedReference(Schema):
    id: UUID
    name: str


class ReactionCounts(Schema):
    like: int
    love: int
    mate: int


class PostFields(Schema):
    id: UUID
    author: UserSummary
    variant: VariantSummary
    media_id: UUID | None
    photo_url: str | None
    hidden: bool
    created_at: datetime
    reaction_counts: ReactionCounts
    viewer_reaction: ReactionKind | None
    comment_count: int


class ReviewResponse(PostFields, Ratings):
    type: Literal[PostType.REVIEW]
    text: str
    updated_at: datetime


class CheckinResponse(PostFields):
    """`rondas` lists only those that the viewer belongs to."""

    type: Literal[PostType.CHECKIN]
    note: str
    audience: Audience
    consumed_at: datetime
    local_date: date
    store: NamedReference | None
    rondas: list[NamedReference]


PostResponse = Annotated[ReviewResponse | CheckinResponse, Field(discriminator="type")]


class SavedPostResponse(Schema):
    post: PostResponse
    earned_badges: list[BadgeResponse]
