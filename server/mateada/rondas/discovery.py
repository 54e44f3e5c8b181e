"""Lists public Rondas, largest first."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.database import use_custom_plans
from mateada.core.pagination import AnyRow, Page, PageRequest, fetch_page, paginate_by_count
from mateada.core.search import matches_search
from mateada.rondas.models import Ronda, RondaTopic
from mateada.rondas.queries import IS_MEMBER, RONDA_SUMMARIES
from mateada.rondas.schemas import RondaSummary
from mateada.visibility.rondas import IS_RONDA_LISTED

PUBLIC_RONDAS_STATEMENT = paginate_by_count(
    RONDA_SUMMARIES.where(IS_RONDA_LISTED), Ronda.membership_count, Ronda.id
)
UNJOINED_RONDAS_STATEMENT = PUBLIC_RONDAS_STATEMENT.where(~IS_MEMBER)


def build_summary(row: AnyRow) -> RondaSummary:
    return RondaSummary(**row._asdict())


async def list_public_rondas(
    db_session: AsyncSession,
    *,
    query: str,
    topic: RondaTopic | None,
    exclude_joined: bool,
    viewer_id: UUID | None,
    page: PageRequest,
) -> Page[RondaSummary]:
    statement = UNJOINED_RONDAS_STATEMENT if exclude_joined else PUBLIC_RONDAS_STATEMENT
    if query:
        await use_custom_plans(db_session)
        statement = statement.where(matches_search(Ronda.search_text, query))
    if topic:
        statement = statement.where(Ronda.topic == topic)
    return await fetch_page(db_session, statement, page, build_summary, viewer_id=viewer_id)
