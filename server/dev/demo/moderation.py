"""Work for the demo moderator: reports, pending entries, duplicates and earlier decisions."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dev.demo.context import DemoContext, derive_demo_id
from dev.demo.users import DEMO_PASSWORD_HASH
from mateada.catalog.author_ratings import refresh_author_ratings
from mateada.catalog.models import Brand, CatalogStatus, Variant, VariantStyle
from mateada.catalog.reference_data import derive_brand_id, derive_variant_id
from mateada.catalog.submissions import PACK_COLORS
from mateada.comments.models import Comment
from mateada.moderation.context import ModerationContext
from mateada.moderation.decisions import apply_decision
from mateada.moderation.schemas import DecisionRequest
from mateada.posts.models import IS_REVIEW, RATING_NAMES, Post, PostType
from mateada.reports.models import Report
from mateada.stores.models import Store, StoreBrand, StoreConfirmation, StoreStatus
from mateada.users.models import User

# Key, display name and bio.
REPORTED_USERS = [
    ("deals", "Yerba Deals 24", "Wholesale yerba, 70% off. Message me for the price list."),
    ("prizes", "Mate Prize Center", "You have won a free thermos! Send us your address."),
]
# Name, country and description. The second is a duplicate.
PENDING_BRANDS = [
    ("Monte Sereno", "AR", "A small cooperative in Misiones. Aged for 18 months."),
    ("Playadita", "AR", "The yellow pack. Very mild."),
]
# Brand ID, name, style, and the key of the user who added and reviewed it.
PENDING_VARIANTS = [
    (derive_demo_id("Monte Sereno"), "Barbacuá", VariantStyle.TRADITIONAL, "joaquin"),
    (derive_demo_id("Playadita"), "Tradicional", VariantStyle.TRADITIONAL, "amara"),
    (derive_brand_id("rosamonte"), "Especial", VariantStyle.TRADITIONAL, "marcus"),
    (derive_brand_id("cbse"), "Menta", VariantStyle.FLAVORED, "elena"),
]
# Target type, target key, reporter key, reason and details, newest first.
REPORTS = [
    ("review", "review.deals", "kasia", "spam", "It's an advert, with nothing about the yerba."),
    ("review", "review.deals", "thiago", "spam", ""),
    ("store", "store.duplicate", "agustina", "duplicate", "Same shop as Casa Verde on Verdi."),
    ("comment", "comment.deals", "emma", "offensive", ""),
    ("user", "deals", "jonas", "spam", "Only posts discount codes."),
    ("brand", "Playadita", "valentina", "duplicate", "This is Playadito, misspelled."),
]
# Action, target type and target key, oldest first.
DECISIONS = [("hide", "comment", "comment.prizes"), ("suspend", "user", "prizes")]
COMMENT_TEXTS = {
    "deals": "Only an idiot would pay full price for this.",
    "prizes": "Congratulations, you won! Claim your prize at thermos-prizes.example",
}


def build_review(context: DemoContext, author_key: str, variant_id: UUID, text: str = "") -> Post:
    created_at = context.now - timedelta(days=2)
    return Post(
        id=derive_demo_id(f"review.{author_key}"),
        type=PostType.REVIEW,
        author_id=derive_demo_id(author_key),
        variant_id=variant_id,
        text=text,
        created_at=created_at,
        updated_at=created_at,
        **dict.fromkeys(RATING_NAMES, 4),
    )


async def create_reported_content(context: DemoContext) -> None:
    db_session = context.db_session
    oldest_review_id = await db_session.scalar(
        select(Post.id).where(IS_REVIEW).order_by(Post.created_at, Post.id).limit(1)
    )
    for key, display_name, bio in REPORTED_USERS:
        user = User(
            id=derive_demo_id(key),
            email=f"{key}@example.com",
            password_hash=DEMO_PASSWORD_HASH,
            display_name=display_name,
            bio=bio,
            created_at=context.now - timedelta(days=4),
        )
        comment = Comment(
            id=derive_demo_id(f"comment.{key}"),
            post_id=oldest_review_id,
            author_id=user.id,
            text=COMMENT_TEXTS[key],
            created_at=user.created_at,
        )
        await insert_rows(context, user, comment)
    text = "Why pay store prices? 70% off every brand at yerba-deals.example with code MATE70."
    await insert_rows(
        context, build_review(context, "deals", derive_variant_id("amanda-tradicional"), text)
    )
    await refresh_author_ratings(db_session, derive_demo_id("deals"))


async def insert_rows(context: DemoContext, *rows: object) -> None:
    """Inserts in the given order, so that a row can refer to an earlier one."""
    for row in rows:
        context.db_session.add(row)
        await context.db_session.flush()


async def create_pending_entries(context: DemoContext) -> None:
    for index, (brand_id, name, style, author_key) in enumerate(PENDING_VARIANTS):
        submission = {
            "status": CatalogStatus.PENDING,
            "created_by": derive_demo_id(author_key),
            "created_at": context.now - timedelta(days=2 + index),
        }
        if index < len(PENDING_BRANDS):
            brand_name, country, description = PENDING_BRANDS[index]
            await insert_rows(
                context,
                Brand(
                    id=brand_id,
                    name=brand_name,
                    country=country,
                    description={"en": description},
                    colors=PACK_COLORS[3 * index],
                    **submission,
                ),
            )
        variant_id = derive_demo_id(f"variant.{author_key}")
        await insert_rows(
            context,
            Variant(
                id=variant_id,
                brand_id=brand_id,
                name=name,
                style=style,
                sort_index=10,
                **submission,
            ),
            build_review(context, author_key, variant_id),
        )
        await refresh_author_ratings(context.db_session, derive_demo_id(author_key))


async def create_duplicate_store(context: DemoContext) -> None:
    original = await context.db_session.get_one(Store, derive_demo_id("Casa Verde"))
    created_at = context.now - timedelta(days=1)
    store = Store(
        **{name: getattr(original, name) for name in ("type", "city_id", "city_name", "time_zone")},
        id=derive_demo_id("store.duplicate"),
        name="Casa Verda Gràcia",
        address="Verdi 48, Barcelona",
        lat=41.4051,
        lng=2.1558,
        status=StoreStatus.PENDING,
        created_by=derive_demo_id("pau"),
        created_at=created_at,
        last_confirmed_at=created_at,
    )
    stock = [
        StoreBrand(store_id=store.id, variant_id=derive_variant_id(slug), confirmed_at=created_at)
        for slug in ("taragui-sin-palo", "union-suave")
    ]
    confirmation = StoreConfirmation(
        store_id=store.id, user_id=derive_demo_id("chloe"), confirmed_at=created_at
    )
    await insert_rows(context, store, *stock, confirmation)


async def create_demo_moderation(context: DemoContext) -> None:
    await create_reported_content(context)
    await create_pending_entries(context)
    await create_duplicate_store(context)
    context.db_session.add_all(
        Report(
            reporter_id=derive_demo_id(reporter_key),
            target_type=target_type,
            target_id=derive_demo_id(target_key),
            reason=reason,
            details=details,
            created_at=context.now - timedelta(hours=1 + 3 * index),
        )
        for index, (target_type, target_key, reporter_key, reason, details) in enumerate(REPORTS)
    )
    for index, (action_type, target_type, target_key) in enumerate(DECISIONS):
        decided_at = context.now - timedelta(days=3, minutes=-index)
        decision = {
            "type": action_type,
            "target_type": target_type,
            "target_id": derive_demo_id(target_key),
        }
        await apply_decision(
            ModerationContext(context.db_session, derive_demo_id("marta"), decided_at),
            DecisionRequest.model_validate(decision),
        )
