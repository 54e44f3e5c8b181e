from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from mateada.core.idempotency import IdempotentRequest
from mateada.core.schemas import Schema, UserText
from mateada.users.schemas import UserSummary


class CommentRequest(IdempotentRequest):
    text: Annotated[UserText, Field(min_length=1, max_length=500)]


class CommentResponse(Schema):
    id: UUID
    post_id: UUID
    author: UserSummary
    text: str
    hidden: bool
    created_at: datetime
