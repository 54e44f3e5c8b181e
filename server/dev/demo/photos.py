from itertools import cycle
from pathlib import Path
from uuid import UUID

from sqlalchemy import select

from dev.demo.context import DemoContext
from dev.demo.users import DEMO_USERS
from mateada.media.models import Media
from mateada.media.storage import delete_user_files
from mateada.media.uploads import store_media
from mateada.posts.models import Post, PostType
from mateada.users.models import User

SCENE_DIRECTORY = Path(__file__).with_name("scenes")
SCENES = ["river-sunset", "mountain-lake", "park-picnic", "kitchen-table"]
PHOTO_AUTHORS = {PostType.CHECKIN: DEMO_USERS[:11], PostType.REVIEW: DEMO_USERS[:6]}
AVATAR_USERS = DEMO_USERS[2:14:3]


async def store_demo_photo(context: DemoContext, *, scene: str, owner_id: UUID) -> Media:
    with (SCENE_DIRECTORY / f"{scene}.jpg").open("rb") as source:
        return await store_media(
            context.db_session,
            source=source,
            owner_id=owner_id,
            settings=context.settings,
            now=context.now,
        )


async def create_demo_photos(context: DemoContext) -> None:
    """Adds a photo to the latest posts of the first users, and gives a few users an avatar."""
    # Dropping the previous demo database left its files behind.
    for demo_user in DEMO_USERS:
        await delete_user_files(context.settings, user_id=demo_user.id)
    scenes = cycle(SCENES)
    for post_type, authors in PHOTO_AUTHORS.items():
        for author in authors:
            latest_posts = await context.db_session.scalars(
                select(Post)
                .where(Post.author_id == author.id, Post.type == post_type)
                .order_by(Post.created_at.desc())
                .limit(1)
            )
            photo = await store_demo_photo(context, scene=next(scenes), owner_id=author.id)
            latest_posts.one().media_id = photo.id
    for demo_user in AVATAR_USERS:
        photo = await store_demo_photo(context, scene=next(scenes), owner_id=demo_user.id)
        user = await context.db_session.get_one(User, demo_user.id)
        user.avatar_media_id = photo.id
