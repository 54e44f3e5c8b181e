from typing import Annotated

from fastapi import APIRouter, Query

from mateada.auth.dependencies import CurrentUser
from mateada.core.dependencies import DatabaseSession
from mateada.core.error_responses import declare_errors
from mateada.statistics import service
from mateada.statistics.schemas import StatisticsQuery, StatisticsResponse

router = APIRouter(tags=["statistics"], responses=declare_errors(401))


@router.get("/me/statistics")
async def get_statistics(
    parameters: Annotated[StatisticsQuery, Query()], db_session: DatabaseSession, user: CurrentUser
) -> StatisticsResponse:
    return await service.get_statistics(db_session, user_id=user.id, today=parameters.today)
