from uuid import UUID

from mateada.core.schemas import Schema


class BlockRequest(Schema):
    user_id: UUID
