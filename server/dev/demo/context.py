from dataclasses import dataclass
from datetime import datetime
from uuid import NAMESPACE_DNS, UUID, uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.config import Settings


@dataclass(frozen=True)
class DemoContext:
    db_session: AsyncSession
    settings: Settings
    now: datetime


def derive_demo_id(key: str) -> UUID:
    """The same key gives the same ID in every demo database."""
    return uuid5(NAMESPACE_DNS, f"{key}.demo.mateada.example")
