"""Lets a client retry a creation whose response was lost."""

from uuid import UUID, uuid4, uuid5

from pydantic import Field

from mateada.core.schemas import Schema


class IdempotentRequest(Schema):
    idempotency_key: UUID = Field(
        default_factory=uuid4,
        description="Repeating a request with the same key and values creates nothing new.",
    )

    def derive_resource_id(self, user_id: UUID) -> UUID:
        """Covers every value, so that an edited request is not mistaken for a retry."""
        return uuid5(user_id, self.model_dump_json())
