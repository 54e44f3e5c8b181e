from sqlalchemy import and_, select

from mateada.action_log.models import ActionType, ModerationAction
from mateada.core.pagination import AnyRow, Page, PageRequest, fetch_page, paginate_by_time
from mateada.moderation.context import ModerationContext
from mateada.moderation.schemas import ActionResponse, TargetResponse
from mateada.moderation.target_union import LISTING_TYPES
from mateada.reports.models import TargetType
from mateada.users.lookup import USER_SUMMARY_COLUMNS, build_user_summary
from mateada.users.models import User
from mateada.visibility.users import is_user_deleted

ACTIONS_STATEMENT = paginate_by_time(
    select(*ModerationAction.__table__.columns, *USER_SUMMARY_COLUMNS)
    .outerjoin_from(
        ModerationAction,
        User,
        and_(User.id == ModerationAction.moderator_id, User.deleted_at.is_(None)),
    )
    .where(~is_user_deleted(ModerationAction.affected_user_id)),
    ModerationAction.created_at,
    ModerationAction.id,
)


def log_action(
    context: ModerationContext,
    action_type: ActionType,
    target: TargetResponse,
    *,
    survivor_name: str | None = None,
) -> None:
    author = None if target.type in LISTING_TYPES else target.author
    is_ronda = target.type is TargetType.RONDA
    context.db_session.add(
        ModerationAction(
            type=action_type,
            moderator_id=context.moderator_id,
            target_type=target.type,
            target_id=target.id,
            target_name=author.display_name if author and not is_ronda else target.title,
            survivor_name=survivor_name,
            affected_user_id=author.id if author else None,
            created_at=context.now,
        )
    )


def build_action(row: AnyRow) -> ActionResponse:
    moderator = build_user_summary(row) if row.user_id else None
    return ActionResponse(**row._asdict(), moderator=moderator)


async def list_actions(context: ModerationContext, page: PageRequest) -> Page[ActionResponse]:
    return await fetch_page(context.db_session, ACTIONS_STATEMENT, page, build_action)
