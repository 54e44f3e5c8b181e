"""The lists that a moderator works through, each newest first."""

from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression, func, literal_column, select

from mateada.action_log.models import ActionType, ModerationAction
from mateada.catalog.models import Brand, CatalogStatus, Variant
from mateada.core.pagination import AnySelect, Page, PageRequest, fetch_page, paginate_by_time
from mateada.moderation.context import ModerationContext
from mateada.moderation.schemas import QueueName, QueueSummary, TargetResponse
from mateada.moderation.target_union import build_type_literal
from mateada.moderation.targets import IS_REPORT_OPEN, build_target, select_targets
from mateada.reports.models import Report, TargetType
from mateada.stores.models import Store
from mateada.users.models import User

MAX_TARGET_COUNT = 100


def select_references(
    target_type: SQLColumnExpression[TargetType],
    target_id: SQLColumnExpression[UUID],
    queued_at: SQLColumnExpression[Any],
) -> AnySelect:
    return select(
        target_type.label("target_type"), target_id.label("target_id"), queued_at.label("queued_at")
    )


def group_by_target(model: type[Report | ModerationAction]) -> AnySelect:
    references = select_references(model.target_type, model.target_id, func.max(model.created_at))
    return references.group_by(model.target_id, model.target_type)


def select_by_status(
    target_type: TargetType, model: type[Store | Brand | Variant], status: str
) -> AnySelect:
    references = select_references(build_type_literal(target_type), model.id, model.created_at)
    # The literal lets a prepared statement use a partial index.
    return references.where(model.status == literal_column(f"'{status}'"), ~model.hidden)


QUEUE_REFERENCES = {
    QueueName.REPORTS: group_by_target(Report).where(IS_REPORT_OPEN),
    QueueName.PENDING_STORES: select_by_status(TargetType.STORE, Store, "pending"),
    QueueName.PENDING_BRANDS: select_by_status(TargetType.BRAND, Brand, "pending"),
    # The variants of a pending brand are approved with it.
    QueueName.PENDING_VARIANTS: select_by_status(TargetType.VARIANT, Variant, "pending")
    .join_from(Variant, Brand)
    .where(Brand.status == CatalogStatus.ACTIVE, ~Brand.hidden),
    QueueName.CLOSED_STORES: select_by_status(TargetType.STORE, Store, "closed"),
    QueueName.HIDDEN: group_by_target(ModerationAction).where(
        ModerationAction.type == ActionType.HIDE
    ),
    QueueName.SUSPENDED: select_references(
        build_type_literal(TargetType.USER), User.id, User.suspended_at
    ).where(~User.is_active, User.deleted_at.is_(None)),
}


def select_queue(name: QueueName) -> AnySelect:
    references = QUEUE_REFERENCES[name].subquery()
    targets = select_targets(references).add_columns(references.c.queued_at, references.c.target_id)
    return targets.where(targets.selected_columns.hidden) if name is QueueName.HIDDEN else targets


def select_queue_page(name: QueueName) -> AnySelect:
    queue = select_queue(name)
    return paginate_by_time(
        queue, queue.selected_columns.queued_at, queue.selected_columns.target_id
    )


def select_queue_count(name: QueueName) -> AnySelect:
    # Reports and log entries can outlive their target, so only those queues must read it.
    needs_target = name in (QueueName.REPORTS, QueueName.HIDDEN)
    rows = select_queue(name) if needs_target else QUEUE_REFERENCES[name]
    return select(func.count()).select_from(rows.limit(MAX_TARGET_COUNT).subquery())


PAGE_STATEMENTS = {name: select_queue_page(name) for name in QueueName}
COUNT_STATEMENTS = {name: select_queue_count(name) for name in QueueName}


async def list_queues(context: ModerationContext) -> list[QueueSummary]:
    summaries = []
    for name, statement in COUNT_STATEMENTS.items():
        target_count = (await context.db_session.scalars(statement, context.parameters)).one()
        summaries.append(QueueSummary(name=name, target_count=target_count))
    return summaries


async def list_queue_targets(
    context: ModerationContext, name: QueueName, page: PageRequest
) -> Page[TargetResponse]:
    return await fetch_page(
        context.db_session, PAGE_STATEMENTS[name], page, build_target, **context.parameters
    )
