"""Applies a moderator's decision to one target."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.action_log.models import ActionType
from mateada.auth.models import AuthSession
from mateada.auth.sessions import revoke_sessions
from mateada.catalog.author_ratings import refresh_author_ratings
from mateada.catalog.models import CatalogStatus, Variant
from mateada.catalog.rating_summary import refresh_variant_ratings
from mateada.core.errors import ConflictError
from mateada.moderation.context import ModerationContext
from mateada.moderation.log import log_action
from mateada.moderation.schemas import DecisionRequest, TargetResponse
from mateada.moderation.target_union import HIDEABLE_MODELS
from mateada.moderation.targets import get_target
from mateada.posts.models import Post
from mateada.reports.models import Report, ReportReason, ReportStatus, TargetType
from mateada.users.models import User

LOCK_STATEMENT = select(func.pg_advisory_xact_lock(func.hashtext("moderation")))


async def lock_moderation(db_session: AsyncSession) -> None:
    """Serializes decisions and merges, so that each one sees the result of the previous one."""
    await db_session.execute(LOCK_STATEMENT)


async def resolve_reports(
    db_session: AsyncSession, target: TargetResponse, *conditions: ColumnElement[bool]
) -> None:
    await db_session.execute(
        update(Report)
        .where(Report.target_type == target.type, Report.target_id == target.id, *conditions)
        .values(status=ReportStatus.RESOLVED)
    )


async def update_target(db_session: AsyncSession, target: TargetResponse, **values: object) -> None:
    model = HIDEABLE_MODELS[target.type]
    await db_session.execute(update(model).where(model.id == target.id).values(values))


async def set_hidden(db_session: AsyncSession, target: TargetResponse, *, hidden: bool) -> None:
    await update_target(db_session, target, hidden=hidden)
    if target.type is TargetType.REVIEW:
        variant_ids = await db_session.scalars(select(Post.variant_id).where(Post.id == target.id))
        await refresh_variant_ratings(db_session, variant_ids)


async def approve_listing(db_session: AsyncSession, target: TargetResponse) -> None:
    await update_target(db_session, target, status="active")
    if target.type is TargetType.BRAND:
        await db_session.execute(
            update(Variant)
            .where(Variant.brand_id == target.id, ~Variant.hidden)
            .values(status=CatalogStatus.ACTIVE)
        )


async def set_suspension(
    db_session: AsyncSession, *, user_id: UUID, suspended_at: datetime | None
) -> None:
    await db_session.execute(
        update(User).where(User.id == user_id).values(suspended_at=suspended_at)
    )
    await revoke_sessions(db_session, AuthSession.user_id == user_id)
    await refresh_author_ratings(db_session, user_id)


async def apply_decision(context: ModerationContext, body: DecisionRequest) -> None:
    db_session = context.db_session
    await lock_moderation(db_session)
    target = await get_target(context, body.target_type, body.target_id)
    if body.type not in target.available_actions:
        raise ConflictError(
            "moderation_action_unavailable",
            f"type={body.type} does not apply to the current state of targetId={target.id}",
        )
    match body.type:
        case ActionType.APPROVE:
            await approve_listing(db_session, target)
        case ActionType.REOPEN:
            await update_target(db_session, target, status="active", last_confirmed_at=context.now)
            # Otherwise one more report would close the store again.
            await resolve_reports(db_session, target, Report.reason == ReportReason.CLOSED)
        case ActionType.DISMISS:
            await resolve_reports(db_session, target)
        case ActionType.HIDE:
            await set_hidden(db_session, target, hidden=True)
            await resolve_reports(db_session, target)
        case ActionType.UNHIDE:
            await set_hidden(db_session, target, hidden=False)
        case ActionType.SUSPEND:
            await set_suspension(db_session, user_id=target.id, suspended_at=context.now)
            await resolve_reports(db_session, target)
        case ActionType.REINSTATE:
            await set_suspension(db_session, user_id=target.id, suspended_at=None)
    log_action(context, body.type, target)
