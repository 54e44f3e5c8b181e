from datetime import timedelta

from sqlalchemy import exists, func, select

from dev.demo.context import DemoContext
from dev.demo.users import DEMO_USERS
from mateada.posts.models import Post
from mateada.stores.models import Store, StoreBrand
from mateada.wishlist.models import WishlistItem

ITEM_COUNT = 4


async def create_demo_wishlists(context: DemoContext) -> None:
    """Saves, for each user, the untried variants that most stores in their city carry."""
    for user in DEMO_USERS:
        variant_ids = await context.db_session.scalars(
            select(StoreBrand.variant_id)
            .join(Store)
            .where(
                Store.city_name == user.city,
                ~exists().where(
                    Post.author_id == user.id, Post.variant_id == StoreBrand.variant_id
                ),
            )
            .group_by(StoreBrand.variant_id)
            .order_by(func.count().desc(), StoreBrand.variant_id)
            .limit(ITEM_COUNT)
        )
        context.db_session.add_all(
            WishlistItem(
                user_id=user.id,
                variant_id=variant_id,
                created_at=context.now - timedelta(days=days_ago),
            )
            for days_ago, variant_id in enumerate(variant_ids, start=1)
        )
