from uuid import UUID

from mateada.core.schemas import Schema


class FollowRequest(Schema):
    followee_id: UUID
