from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mateada.core.error_responses import declare_errors
from mateada.core.pagination import Page, TimePage
from mateada.core.search import SearchQuery
from mateada.moderation import (
    decisions,
    log,
    merge_candidates,
    merge_preview,
    merges,
    queues,
    targets,
)
from mateada.moderation.context import CurrentContext
from mateada.moderation.schemas import (
    ActionResponse,
    DecisionRequest,
    MergePreview,
    MergeRequest,
    OpenReportResponse,
    QueueName,
    QueueSummary,
    TargetResponse,
)
from mateada.reports.models import TargetType

router = APIRouter(prefix="/moderation", tags=["moderation"], responses=declare_errors(401, 403))


@router.get("/queues")
async def list_queues(context: CurrentContext) -> Page[QueueSummary]:
    return Page(items=await queues.list_queues(context), next_cursor=None)


@router.get("/queues/{name}")
async def list_queue_targets(
    name: QueueName, context: CurrentContext, page: TimePage
) -> Page[TargetResponse]:
    return await queues.list_queue_targets(context, name, page)


@router.get("/targets/{target_type}/{target_id}", responses=declare_errors(404))
async def get_target(
    target_type: TargetType, target_id: UUID, context: CurrentContext
) -> TargetResponse:
    return await targets.get_target(context, target_type, target_id)


@router.get("/targets/{target_type}/{target_id}/reports", responses=declare_errors(404))
async def list_open_reports(
    target_type: TargetType, target_id: UUID, context: CurrentContext, page: TimePage
) -> Page[OpenReportResponse]:
    return await targets.list_open_reports(context, target_type, target_id, page)


@router.get("/targets/{target_type}/{target_id}/merge-candidates", responses=declare_errors(404))
async def list_merge_candidates(
    target_type: TargetType, target_id: UUID, context: CurrentContext, query: SearchQuery = ""
) -> Page[TargetResponse]:
    return await merge_candidates.list_merge_candidates(context, target_type, target_id, query)


@router.get("/actions")
async def list_actions(context: CurrentContext, page: TimePage) -> Page[ActionResponse]:
    return await log.list_actions(context, page)


@router.post("/actions", status_code=204, responses=declare_errors(404, 409))
async def apply_decision(body: DecisionRequest, context: CurrentContext) -> None:
    await decisions.apply_decision(context, body)


@router.get("/merges/preview", responses=declare_errors(404, 409))
async def preview_merge(
    merge: Annotated[MergeRequest, Query()], context: CurrentContext
) -> MergePreview:
    return await merge_preview.preview_merge(context, merge)


@router.post("/merges", status_code=204, responses=declare_errors(404, 409))
async def merge_listings(body: MergeRequest, context: CurrentContext) -> None:
    await merges.merge_listings(context, body)
