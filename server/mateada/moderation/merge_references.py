"""The rows that refer to a store, brand or variant, and how a merge moves them."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, select, true, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from mateada.catalog.models import Variant
from mateada.moderation.schemas import ReferenceKind
from mateada.posts.models import IS_CHECKIN, IS_REVIEW, Post
from mateada.reports.models import Report, ReportStatus, TargetType
from mateada.stores.models import StoreBrand, StoreConfirmation
from mateada.wishlist.models import WishlistItem

ALL_ROWS = true()


@dataclass(frozen=True)
class Reference:
    kind: ReferenceKind
    column: InstrumentedAttribute[Any]
    condition: ColumnElement[bool] = ALL_ROWS
    # The columns that are unique together with `column`.
    key_columns: tuple[InstrumentedAttribute[Any], ...] = ()
    # Of two rows with the same key, the one with the greater values here is kept.
    time_columns: tuple[InstrumentedAttribute[Any], ...] = ()

    def is_superseded(self, duplicate_id: UUID, survivor_id: UUID) -> ColumnElement[bool]:
        """Matches the older row of each pair that the move would give the same key."""
        is_in_merge = and_(self.column.in_([duplicate_id, survivor_id]), self.condition)
        rank = func.row_number().over(
            partition_by=self.key_columns,
            order_by=[
                *(column.desc() for column in self.time_columns),
                self.column == duplicate_id,
            ],
        )
        ranked = select(rank.label("rank"), self.column, *self.key_columns).where(is_in_merge)
        rank_column, *key = ranked.subquery().columns
        older_keys = select(*key).where(rank_column > 1)
        return and_(is_in_merge, tuple_(self.column, *self.key_columns).in_(older_keys))


def build_report_reference(target_type: TargetType) -> Reference:
    return Reference(
        "reports",
        Report.target_id,
        and_(Report.target_type == target_type, Report.status == ReportStatus.OPEN),
        key_columns=(Report.reporter_id, Report.reason),
        time_columns=(Report.created_at,),
    )


REVIEW_REFERENCE = Reference(
    "reviews",
    Post.variant_id,
    IS_REVIEW,
    key_columns=(Post.author_id,),
    time_columns=(Post.updated_at, Post.created_at),
)
# `stock_absences` follows `store_brands` through ON UPDATE CASCADE.
MERGE_REFERENCES = {
    TargetType.STORE: [
        Reference("checkins", Post.store_id),
        Reference(
            "stock",
            StoreBrand.store_id,
            key_columns=(StoreBrand.variant_id,),
            time_columns=(StoreBrand.confirmed_at,),
        ),
        Reference(
            "confirmations",
            StoreConfirmation.store_id,
            key_columns=(StoreConfirmation.user_id,),
            time_columns=(StoreConfirmation.confirmed_at,),
        ),
        build_report_reference(TargetType.STORE),
    ],
    TargetType.BRAND: [
        Reference("variants", Variant.brand_id),
        build_report_reference(TargetType.BRAND),
    ],
    TargetType.VARIANT: [
        REVIEW_REFERENCE,
        Reference("checkins", Post.variant_id, IS_CHECKIN),
        Reference(
            "stock",
            StoreBrand.variant_id,
            key_columns=(StoreBrand.store_id,),
            time_columns=(StoreBrand.confirmed_at,),
        ),
        Reference(
            "wishlist",
            WishlistItem.variant_id,
            key_columns=(WishlistItem.user_id,),
            time_columns=(WishlistItem.created_at,),
        ),
    ],
}


async def move_references(
    db_session: AsyncSession, target_type: TargetType, *, duplicate_id: UUID, survivor_id: UUID
) -> None:
    for reference in MERGE_REFERENCES[target_type]:
        model = reference.column.class_
        if reference.key_columns:
            await db_session.execute(
                delete(model).where(reference.is_superseded(duplicate_id, survivor_id))
            )
        await db_session.execute(
            update(model)
            .where(reference.column == duplicate_id, reference.condition)
            .values({reference.column: survivor_id})
            .execution_options(synchronize_session=False)
        )
