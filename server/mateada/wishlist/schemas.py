from uuid import UUID

from mateada.core.schemas import Schema


class WishlistRequest(Schema):
    variant_id: UUID
