from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from mateada.core.schemas import Schema, UserText
from mateada.users.schemas import UserSummary


class CommentRequest(Schema):
    """Repeating a request with the same `idempotencyKey` and `text` returns the first comment."""

    text: Annotated[UserText, Field(min_length=1, max_length=500)]
    idempotency_key: UUID = Field(default_factory=uuid4)


class CommentResponse(Schema):
    id: UUID
    post_id: UUID
    author: UserSummary
    text: str
    hidden: bool
    created_at: datetime
