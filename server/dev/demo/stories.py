from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from dev.demo.context import DemoContext, derive_demo_id
from dev.demo.photos import SCENE_DIRECTORY
from dev.demo.users import DEMO_LOGINS, DEMO_USERS
from mateada.media.cleanup import delete_unattached_media
from mateada.media.models import Media
from mateada.media.uploads import store_media
from mateada.rondas.models import RondaMember
from mateada.stories.models import STORY_LIFETIME, Story, StoryAudience, StoryView
from mateada.users.models import User
from mateada.visibility.stories import is_story_visible

# The demo logins have seen nothing, so that their stories row is new on every start.
VIEWER_IDS = [user.id for user in DEMO_USERS if user.email not in DEMO_LOGINS.values()]


@dataclass(frozen=True)
class DemoStory:
    author_key: str
    age_hours: float
    file_name: str
    caption: str
    ronda_key: str | None = None

    @property
    def id(self) -> UUID:
        return derive_demo_id(f"story.{self.author_key}.{self.file_name}")

    @property
    def author_id(self) -> UUID:
        return derive_demo_id(self.author_key)

    @property
    def ronda_id(self) -> UUID | None:
        return derive_demo_id(f"ronda.{self.ronda_key}") if self.ronda_key else None


DEMO_STORIES = [
    DemoStory("lucia", 3, "river-sunset.jpg", "Not the Río de la Plata, but it will do."),
    DemoStory("thiago", 2, "mountain-lake.jpg", "Four hours of climbing. Water still hot."),
    DemoStory("thiago", 0.3, "river-sunset.mp4", "Back down just in time."),
    DemoStory("sofia", 4, "park-picnic.jpg", "Llevo los bizcochos. ¿Quién ceba?", "amargos"),
    DemoStory("santiago", 0.8, "river-sunset.jpg", "La rambla no falla.", "amargos"),
    DemoStory("kasia", 1.5, "kitchen-table.jpg", "New bag day. Review coming tonight."),
    DemoStory("valentina", 5, "river-sunset.jpg", "Costanera y último termo."),
    DemoStory("pau", 6, "park-picnic.jpg", "Ciutadella, by the fountain. Join us!", "barcelona"),
    DemoStory("camila", 7, "mountain-lake.jpg", ""),
]


async def can_create_story(context: DemoContext, story: DemoStory) -> bool:
    """A developer can delete demo accounts and Rondas between two starts."""
    if story.ronda_id:
        key = {"ronda_id": story.ronda_id, "user_id": story.author_id}
        return await context.db_session.get(RondaMember, key) is not None
    return await context.db_session.get(User, story.author_id) is not None


async def create_demo_story(context: DemoContext, demo_story: DemoStory) -> Story:
    created_at = context.now - timedelta(hours=demo_story.age_hours)
    with (SCENE_DIRECTORY / demo_story.file_name).open("rb") as source:
        media = await store_media(
            context.db_session,
            source=source,
            owner_id=demo_story.author_id,
            settings=context.settings,
            now=created_at,
        )
    story = Story(
        id=demo_story.id,
        author_id=demo_story.author_id,
        media_id=media.id,
        caption=demo_story.caption,
        audience=StoryAudience.RONDA if demo_story.ronda_id else StoryAudience.FOLLOWERS,
        ronda_id=demo_story.ronda_id,
        created_at=created_at,
        expires_at=created_at + STORY_LIFETIME,
    )
    context.db_session.add(story)
    return story


async def create_demo_views(context: DemoContext, story: Story) -> None:
    viewer_ids = await context.db_session.scalars(
        select(User.id)
        .join(Story, is_story_visible(User.id, context.now))
        .where(Story.id == story.id, User.id != story.author_id, User.id.in_(VIEWER_IDS))
        .order_by(User.id)
    )
    age = context.now - story.created_at
    context.db_session.add_all(
        StoryView(
            story_id=story.id, viewer_id=viewer_id, viewed_at=story.created_at + age * 0.9**index
        )
        for index, viewer_id in enumerate(viewer_ids, start=1)
    )


async def replace_demo_stories(context: DemoContext) -> None:
    """Runs on every start, because the previous start's stories expire."""
    media_ids = await context.db_session.scalars(
        delete(Story)
        .where(Story.id.in_([story.id for story in DEMO_STORIES]))
        .returning(Story.media_id)
    )
    await delete_unattached_media(
        context.db_session, Media.id.in_(media_ids.all()), settings=context.settings
    )
    for demo_story in DEMO_STORIES:
        if await can_create_story(context, demo_story):
            await create_demo_views(context, await create_demo_story(context, demo_story))
