"""Every kind of content that moderators act on, as one relation with the same columns."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Text,
    Uuid,
    case,
    cast,
    false,
    func,
    literal,
    null,
    or_,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by

from mateada.catalog.models import Brand, Variant
from mateada.comments.models import Comment
from mateada.core.pagination import AnySelect
from mateada.posts.models import IS_CHECKIN, IS_REVIEW, Post
from mateada.reports.models import Report, TargetType
from mateada.reports.targets import REPORT_TARGETS
from mateada.rondas.models import Ronda
from mateada.stores.models import Store
from mateada.stories.models import Story
from mateada.users.models import Language, User
from mateada.visibility.catalog import is_entry_visible
from mateada.visibility.moderation import has_open_report
from mateada.visibility.stories import NOW
from mateada.visibility.users import VIEWER_ID, is_user_deleted

HideableModel = type[Store | Brand | Variant | Post | Comment | Story | Ronda]

HIDEABLE_MODELS: dict[TargetType, HideableModel] = {
    TargetType.STORE: Store,
    TargetType.BRAND: Brand,
    TargetType.VARIANT: Variant,
    TargetType.REVIEW: Post,
    TargetType.CHECKIN: Post,
    TargetType.COMMENT: Comment,
    TargetType.STORY: Story,
    TargetType.RONDA: Ronda,
}
# Shared data: it outlives its author, and can be edited and merged.
LISTING_TYPES = (TargetType.STORE, TargetType.BRAND, TargetType.VARIANT)

VIEWABLE_CONDITIONS = {
    TargetType.VARIANT: is_entry_visible(Variant, VIEWER_ID),
    **{target_type: target.is_visible for target_type, target in REPORT_TARGETS.items()},
}
VARIANT_NAME = Brand.name + " " + Variant.name
BRAND_VARIANT_NAMES = (
    select(func.string_agg(Variant.name, aggregate_order_by(literal(" · "), Variant.sort_index)))
    .where(Variant.brand_id == Brand.id, ~Variant.hidden)
    .scalar_subquery()
)
VIEWER_LANGUAGE = (
    select(cast(User.language, Text)).where(User.id == VIEWER_ID).correlate(None).scalar_subquery()
)
BRAND_DESCRIPTION = func.coalesce(
    func.jsonb_extract_path_text(Brand.description, VIEWER_LANGUAGE),
    *(Brand.description[code.value].astext for code in Language),
)


def build_type_literal(target_type: TargetType) -> ColumnElement[TargetType]:
    return literal(target_type, Report.target_type.type)


def select_columns(target_type: TargetType, **overrides: SQLColumnExpression[Any]) -> AnySelect:
    model = HIDEABLE_MODELS.get(target_type)
    columns: dict[str, SQLColumnExpression[Any]] = {
        "type": build_type_literal(target_type),
        "id": (model or User).id,
        "title": cast(null(), Text),
        "text": literal(""),
        "media_id": cast(null(), Uuid),
        "author_id": cast(null(), Uuid),
        "brand_id": cast(null(), Uuid),
        "post_id": cast(null(), Uuid),
        "status": literal("active"),
        "hidden": model.hidden if model else false(),
        "is_viewable": VIEWABLE_CONDITIONS[target_type],
        "created_at": (model or User).created_at,
    }
    return select(*(column.label(name) for name, column in (columns | overrides).items()))


def select_listings(
    target_type: TargetType,
    model: type[Store | Brand | Variant],
    **columns: SQLColumnExpression[Any],
) -> AnySelect:
    return select_columns(
        target_type, author_id=model.created_by, status=cast(model.status, Text), **columns
    )


def select_personal_content(
    target_type: TargetType, **columns: SQLColumnExpression[Any]
) -> AnySelect:
    """A moderator outside its audience reads such content only while it is reported or hidden."""
    model = HIDEABLE_MODELS[target_type]
    return select_columns(target_type, **columns).where(
        ~is_user_deleted(columns["author_id"]),
        or_(model.hidden, has_open_report(model.id, target_type), VIEWABLE_CONDITIONS[target_type]),
    )


def select_posts(target_type: TargetType, has_type: ColumnElement[bool]) -> AnySelect:
    posts = select_personal_content(
        target_type,
        title=VARIANT_NAME,
        text=Post.text,
        media_id=Post.media_id,
        author_id=Post.author_id,
        brand_id=Brand.id,
        post_id=Post.id,
    )
    return posts.join_from(Post, Variant).join(Brand, Brand.id == Variant.brand_id).where(has_type)


# Takes the `viewer_id` and `now` parameters. A block does not exempt content from moderation.
TARGETS = union_all(
    select_listings(
        TargetType.STORE,
        Store,
        title=Store.name,
        text=func.concat_ws("\n", Store.address, Store.website),
    ),
    select_listings(
        TargetType.BRAND,
        Brand,
        title=Brand.name,
        text=func.concat_ws("\n", BRAND_VARIANT_NAMES, BRAND_DESCRIPTION),
        brand_id=Brand.id,
    ),
    select_listings(TargetType.VARIANT, Variant, title=VARIANT_NAME, brand_id=Brand.id).join_from(
        Variant, Brand
    ),
    select_posts(TargetType.REVIEW, IS_REVIEW),
    select_posts(TargetType.CHECKIN, IS_CHECKIN),
    select_personal_content(
        TargetType.COMMENT, text=Comment.text, author_id=Comment.author_id, post_id=Comment.post_id
    ),
    select_personal_content(
        TargetType.STORY, text=Story.caption, media_id=Story.media_id, author_id=Story.author_id
    ).where(Story.expires_at > NOW),
    select_personal_content(
        TargetType.RONDA, title=Ronda.name, text=Ronda.description, author_id=Ronda.owner_id
    ),
    select_columns(
        TargetType.USER,
        title=User.display_name,
        text=User.bio,
        media_id=User.avatar_media_id,
        author_id=User.id,
        status=case((User.suspended_at.is_(None), "active"), else_="suspended"),
    ).where(User.deleted_at.is_(None)),
).subquery("targets")
