from uuid import UUID

from mateada.core.schemas import Schema
from mateada.media.models import MediaType


class MediaResponse(Schema):
    """`url` is relative to the API's address."""

    id: UUID
    url: str
    type: MediaType
    duration_seconds: float | None
