"""Reads content for a moderator, with its open reports and the actions that apply to it."""

from uuid import UUID

from sqlalchemy import SQLColumnExpression, Subquery, Uuid, and_, bindparam, func, select, true

from mateada.action_log.models import ActionType
from mateada.catalog.models import Brand
from mateada.catalog.variants import build_brand_summary
from mateada.core.errors import NotFoundError
from mateada.core.pagination import (
    AnyRow,
    AnySelect,
    Page,
    PageRequest,
    fetch_page,
    paginate_by_time,
)
from mateada.core.redirects import resolve_id
from mateada.media.models import Media, build_media_url
from mateada.moderation.context import ModerationContext
from mateada.moderation.schemas import OpenReportResponse, TargetResponse
from mateada.moderation.target_union import LISTING_TYPES, TARGETS
from mateada.reports.models import Report, ReportStatus, TargetType
from mateada.users.lookup import USER_SUMMARY_COLUMNS, build_user_summary
from mateada.users.models import User
from mateada.visibility.users import is_user_deleted

TARGET_TYPE = bindparam("target_type", type_=Report.target_type.type)
TARGET_ID = bindparam("target_id", type_=Uuid[UUID]())
IS_REPORT_OPEN = and_(Report.status == ReportStatus.OPEN, ~is_user_deleted(Report.reporter_id))


def select_targets(references: Subquery) -> AnySelect:
    """Rows for `build_target`. `references` has the columns `target_type` and `target_id`."""
    # The limit keeps the subquery separate, so each reference costs one primary key lookup.
    target = (
        select(TARGETS)
        .where(TARGETS.c.type == references.c.target_type, TARGETS.c.id == references.c.target_id)
        .limit(1)
        .correlate(references)
        .lateral("target")
    )
    report_totals = (
        select(
            func.count().label("report_count"),
            func.array_agg(Report.reason.distinct()).label("reasons"),
        )
        .where(Report.target_type == target.c.type, Report.target_id == target.c.id, IS_REPORT_OPEN)
        .correlate(target)
        .lateral()
    )
    return (
        select(
            target,
            report_totals,
            *USER_SUMMARY_COLUMNS,
            User.is_moderator.label("is_author_moderator"),
            Media.type.label("media_type"),
            Brand.name.label("brand_name"),
            Brand.country.label("brand_country"),
            Brand.colors.label("brand_colors"),
        )
        .join_from(references, target, true())
        .join(report_totals, true())
        .outerjoin(User, and_(User.id == target.c.author_id, User.deleted_at.is_(None)))
        .outerjoin(Media, Media.id == target.c.media_id)
        .outerjoin(Brand, Brand.id == target.c.brand_id)
    )


def select_target(target_id: SQLColumnExpression[UUID]) -> AnySelect:
    return select_targets(
        select(TARGET_TYPE.label("target_type"), target_id.label("target_id")).subquery()
    )


TARGET_STATEMENT = select_target(TARGET_ID)
# Only listings are merged. The app chooses a check-in's ID, which can equal a redirected one.
LISTING_STATEMENT = select_target(resolve_id(TARGET_ID))
REPORTS_STATEMENT = paginate_by_time(
    select(Report.id, Report.reason, Report.details, Report.created_at, *USER_SUMMARY_COLUMNS)
    .join_from(Report, User)
    .where(Report.target_type == TARGET_TYPE, Report.target_id == TARGET_ID, IS_REPORT_OPEN),
    Report.created_at,
    Report.id,
)


def list_available_actions(row: AnyRow) -> list[ActionType]:
    is_user = row.type is TargetType.USER
    availability = {
        ActionType.APPROVE: row.status == "pending" and not row.hidden,
        ActionType.REOPEN: row.status == "closed",
        ActionType.UNHIDE: row.hidden,
        ActionType.REINSTATE: row.status == "suspended",
        ActionType.DISMISS: row.report_count > 0,
        ActionType.HIDE: not is_user and not row.hidden,
        ActionType.SUSPEND: is_user and row.status == "active" and not row.is_author_moderator,
        ActionType.EDIT: row.type in LISTING_TYPES,
        ActionType.MERGE: row.type in LISTING_TYPES,
    }
    return [action_type for action_type, is_available in availability.items() if is_available]


def build_target(row: AnyRow) -> TargetResponse:
    return TargetResponse(
        **row._asdict(),
        media_url=build_media_url(row.media_id),
        author=build_user_summary(row) if row.user_id else None,
        brand=build_brand_summary(row) if row.brand_id else None,
        report_reasons=row.reasons or [],
        available_actions=list_available_actions(row),
    )


async def get_target(
    context: ModerationContext, target_type: TargetType, target_id: UUID
) -> TargetResponse:
    statement = LISTING_STATEMENT if target_type in LISTING_TYPES else TARGET_STATEMENT
    parameters = context.parameters | {"target_type": target_type, "target_id": target_id}
    row = (await context.db_session.execute(statement, parameters)).first()
    if row is None:
        raise NotFoundError(
            "moderation_target_not_found", f"{target_type} with id={target_id} not found"
        )
    return build_target(row)


def build_report(row: AnyRow) -> OpenReportResponse:
    return OpenReportResponse(**row._asdict(), reporter=build_user_summary(row))


async def list_open_reports(
    context: ModerationContext, target_type: TargetType, target_id: UUID, page: PageRequest
) -> Page[OpenReportResponse]:
    target = await get_target(context, target_type, target_id)
    return await fetch_page(
        context.db_session,
        REPORTS_STATEMENT,
        page,
        build_report,
        target_type=target.type,
        target_id=target.id,
    )
