"""The one statement that reads posts for a viewer, and the conversion of its rows."""

from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, select, true

from mateada.catalog.models import Brand, Variant
from mateada.catalog.variants import VARIANT_SUMMARY_COLUMNS, build_variant_summary
from mateada.comments.models import Comment
from mateada.core.pagination import AnyRow, AnySelect, paginate_by_time
from mateada.media.models import build_media_url
from mateada.posts.models import Post, PostType
from mateada.posts.schemas import (
    CheckinResponse,
    NamedReference,
    PostResponse,
    ReactionCounts,
    ReviewResponse,
)
from mateada.reactions.models import Reaction, ReactionKind
from mateada.rondas.models import PostShare, Ronda
from mateada.stores.models import Store
from mateada.users.lookup import USER_SUMMARY_COLUMNS, build_user_summary
from mateada.users.models import User
from mateada.visibility.posts import is_comment_visible, is_post_visible
from mateada.visibility.rondas import can_read_ronda_content
from mateada.visibility.stores import is_store_visible
from mateada.visibility.users import VIEWER_ID, is_user_active

REACTION_TOTALS = (
    select(
        *(
            func.count().filter(Reaction.kind == kind).label(f"{kind}_count")
            for kind in ReactionKind
        ),
        func.max(Reaction.kind).filter(Reaction.user_id == VIEWER_ID).label("viewer_reaction"),
    )
    .where(Reaction.post_id == Post.id, is_user_active(Reaction.user_id))
    .correlate(Post)
    .lateral()
)
COMMENT_COUNT = (
    select(func.count())
    .where(Comment.post_id == Post.id, is_comment_visible(VIEWER_ID))
    .correlate(Post)
    .label("comment_count")
)
VIEWER_RONDAS = (
    select(func.json_agg(func.json_build_object("id", Ronda.id, "name", Ronda.name)))
    .join_from(PostShare, Ronda)
    .where(
        PostShare.post_id == Post.id,
        can_read_ronda_content(PostShare.ronda_id, PostShare.created_at, VIEWER_ID),
    )
    .correlate(Post)
    .label("rondas")
)
POST_DETAILS = (
    select(
        *(column for column in Post.__table__.columns if column.name != "variant_id"),
        *USER_SUMMARY_COLUMNS,
        *VARIANT_SUMMARY_COLUMNS,
        Store.name.label("store_name"),
        REACTION_TOTALS,
        COMMENT_COUNT,
        VIEWER_RONDAS,
    )
    .join_from(Post, User, User.id == Post.author_id)
    .join(Variant, Variant.id == Post.variant_id)
    .join(Brand, Brand.id == Variant.brand_id)
    .outerjoin(Store, and_(Store.id == Post.store_id, is_store_visible(VIEWER_ID)))
    .join(REACTION_TOTALS, true())
)


def select_posts(*conditions: ColumnElement[bool]) -> AnySelect:
    """Selects the visible posts that match `conditions`. Takes the `viewer_id` parameter."""
    return POST_DETAILS.where(*conditions, is_post_visible(VIEWER_ID))


def select_post_page(
    *conditions: ColumnElement[bool], time_column: SQLColumnExpression[Any] = Post.created_at
) -> AnySelect:
    """Like `select_posts`, for `fetch_page`."""
    visible_posts = select().where(*conditions, is_post_visible(VIEWER_ID))
    return add_post_details(paginate_by_time(visible_posts, time_column, Post.id))


def add_post_details(paged_post_ids: AnySelect) -> AnySelect:
    """Joins the details after paging, so that they are computed for one page only."""
    page = paged_post_ids.subquery()
    return (
        POST_DETAILS.add_columns(page.c.cursor_key, page.c.cursor_id)
        .join(page, page.c.cursor_id == Post.id)
        .order_by(page.c.cursor_key.desc(), page.c.cursor_id.desc())
    )


def build_post(row: AnyRow) -> PostResponse:
    shared_fields = {
        "id": row.id,
        "type": row.type,
        "author": build_user_summary(row),
        "variant": build_variant_summary(row),
        "media_id": row.media_id,
        "photo_url": build_media_url(row.media_id),
        "hidden": row.hidden,
        "created_at": row.created_at,
        "reaction_counts": ReactionCounts(
            like=row.like_count, love=row.love_count, mate=row.mate_count
        ),
        "viewer_reaction": row.viewer_reaction,
        "comment_count": row.comment_count,
    }
    if row.type is PostType.REVIEW:
        return ReviewResponse(
            **shared_fields,
            text=row.text,
            updated_at=row.updated_at,
            overall=row.overall,
            smoothness=row.smoothness,
            bitterness=row.bitterness,
            intensity=row.intensity,
            value=row.value,
        )
    return CheckinResponse(
        **shared_fields,
        note=row.text,
        audience=row.audience,
        consumed_at=row.consumed_at,
        local_date=row.local_date,
        store=NamedReference(id=row.store_id, name=row.store_name) if row.store_name else None,
        rondas=row.rondas or [],
    )
