from typing import Annotated
from uuid import UUID

from fastapi import Depends

from mateada.auth.dependencies import CurrentUser
from mateada.core.dependencies import DatabaseSession
from mateada.rondas.access import lock_owned_ronda
from mateada.rondas.models import Ronda


async def get_owned_ronda(ronda_id: UUID, db_session: DatabaseSession, user: CurrentUser) -> Ronda:
    return await lock_owned_ronda(db_session, ronda_id=ronda_id, user_id=user.id)


# The Ronda of the path, locked. Anyone but its owner is refused.
OwnedRonda = Annotated[Ronda, Depends(get_owned_ronda)]
