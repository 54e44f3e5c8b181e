from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from mateada.core.dependencies import DatabaseSession
from mateada.core.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
async def check_health(db_session: DatabaseSession) -> HealthResponse:
    await db_session.execute(text("SELECT 1"))
    return HealthResponse(status="ok")
