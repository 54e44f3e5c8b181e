from typing import Annotated
from uuid import UUID

from pydantic import Field

from mateada.core.schemas import UserText
from mateada.posts.schemas import Ratings


class ReviewRequest(Ratings):
    variant_id: UUID
    text: Annotated[UserText, Field(max_length=1000)] = ""
    media_id: UUID | None = None
