from datetime import datetime
from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from mateada.action_log.models import ActionType
from mateada.catalog.schemas import BrandSummary
from mateada.core.schemas import Schema
from mateada.media.models import MediaType
from mateada.reports.models import ReportReason, TargetType
from mateada.users.schemas import UserSummary

# Edits and merges take more input, so they have their own routes.
DecisionType = Literal[
    ActionType.APPROVE,
    ActionType.REOPEN,
    ActionType.UNHIDE,
    ActionType.REINSTATE,
    ActionType.DISMISS,
    ActionType.HIDE,
    ActionType.SUSPEND,
]
ReferenceKind = Literal[
    "variants", "reviews", "checkins", "stock", "wishlist", "confirmations", "reports"
]


class QueueName(StrEnum):
    REPORTS = auto()
    PENDING_STORES = auto()
    PENDING_BRANDS = auto()
    PENDING_VARIANTS = auto()
    CLOSED_STORES = auto()
    HIDDEN = auto()
    SUSPENDED = auto()


class QueueSummary(Schema):
    """`targetCount` stops at 100."""

    name: QueueName
    target_count: int


class TargetReference(Schema):
    target_type: TargetType
    target_id: UUID


class TargetResponse(Schema):
    """Any kind of content in one shape.

    `title` is null for a comment or story, and a user is their own `author`. `isViewable` is
    whether the moderator can also read the content through its ordinary route.
    """

    id: UUID
    type: TargetType
    title: str | None
    text: str
    media_url: str | None
    media_type: MediaType | None
    author: UserSummary | None
    brand: BrandSummary | None
    post_id: UUID | None
    status: Literal["pending", "active", "closed", "suspended"]
    hidden: bool
    is_viewable: bool
    created_at: datetime | None
    report_count: int
    report_reasons: list[ReportReason]
    available_actions: list[ActionType]


class OpenReportResponse(Schema):
    id: UUID
    reporter: UserSummary
    reason: ReportReason
    details: str
    created_at: datetime


class DecisionRequest(TargetReference):
    type: DecisionType


class ActionResponse(TargetReference):
    """`moderator` is null once that account is deleted."""

    id: UUID
    type: ActionType
    moderator: UserSummary | None
    target_name: str
    survivor_name: str | None
    created_at: datetime


class MergeRequest(TargetReference):
    """The target is the duplicate, which the merge deletes."""

    survivor_id: UUID


class MergePreview(Schema):
    """`combinedVariantCount` counts the variants whose name both brands have.

    `supersededReviewCount` counts the older reviews of users who reviewed both variants.
    """

    duplicate: TargetResponse
    survivor: TargetResponse
    reference_counts: dict[ReferenceKind, int]
    combined_variant_count: int
    superseded_review_count: int
