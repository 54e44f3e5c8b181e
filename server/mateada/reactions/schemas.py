from uuid import UUID

from mateada.core.schemas import Schema
from mateada.reactions.models import ReactionKind
from mateada.users.schemas import UserSummary


class ReactionRequest(Schema):
    post_id: UUID
    kind: ReactionKind


class ReactionResponse(Schema):
    user: UserSummary
    kind: ReactionKind
