from datetime import datetime, timedelta
from pathlib import Path
from random import Random
from uuid import UUID

from pydantic import TypeAdapter

from dev.demo.context import DemoContext, derive_demo_id
from dev.demo.posts import VARIANTS
from dev.demo.users import CITY_TIME_ZONES, DEMO_USERS
from mateada.badges.models import BadgeCode
from mateada.badges.service import award_badge
from mateada.posts.models import Audience, Post, PostType
from mateada.reactions.models import Reaction, ReactionKind
from mateada.rondas.invite_codes import CODE_ALPHABET, CODE_LENGTH
from mateada.rondas.models import PostShare, Ronda, RondaMember
from mateada.rondas.schemas import RondaRequest

USERS_BY_KEY = {user.key: user for user in DEMO_USERS}
TIME_SINCE_LAST_VISIT = timedelta(hours=8)


class DemoRonda(RondaRequest):
    """The first of `member_keys` is the owner. `notes` maps authors to check-ins, newest first."""

    key: str
    member_keys: list[str]
    notes: dict[str, str]

    @property
    def id(self) -> UUID:
        return derive_demo_id(f"ronda.{self.key}")

    @property
    def member_ids(self) -> list[UUID]:
        return [USERS_BY_KEY[key].id for key in self.member_keys]


DEMO_RONDAS = TypeAdapter(list[DemoRonda]).validate_json(
    Path(__file__).with_name("rondas.json").read_bytes()
)


async def create_ronda(context: DemoContext, ronda: DemoRonda, created_at: datetime) -> None:
    db_session = context.db_session
    owner_id = ronda.member_ids[0]
    db_session.add(
        Ronda(
            **ronda.model_dump(include={"name", "description", "topic", "visibility"}),
            id=ronda.id,
            owner_id=owner_id,
            invite_code="".join(Random(ronda.key).choices(CODE_ALPHABET, k=CODE_LENGTH)),
            membership_count=len(ronda.member_ids),
            created_at=created_at,
        )
    )
    await db_session.flush()
    db_session.add_all(
        RondaMember(
            ronda_id=ronda.id,
            user_id=user_id,
            joined_at=created_at + timedelta(days=index),
            last_visited_at=context.now - TIME_SINCE_LAST_VISIT,
        )
        for index, user_id in enumerate(ronda.member_ids)
    )
    await award_badge(db_session, BadgeCode.CIRCLE_FOUNDER, user_id=owner_id, now=created_at)


def build_checkin(ronda: DemoRonda, author_key: str, created_at: datetime) -> Post:
    author = USERS_BY_KEY[author_key]
    local_time = created_at.astimezone(CITY_TIME_ZONES[author.city])
    return Post(
        id=derive_demo_id(f"checkin.{ronda.key}.{author_key}"),
        type=PostType.CHECKIN,
        author_id=author.id,
        variant_id=VARIANTS[author.favorite_variant_slug].id,
        text=ronda.notes[author_key],
        audience=Audience.RONDAS,
        consumed_at=created_at,
        local_date=local_time.date(),
        local_hour=local_time.hour,
        created_at=created_at,
        updated_at=created_at,
    )


async def create_checkins(context: DemoContext, ronda: DemoRonda, newest_time: datetime) -> None:
    db_session = context.db_session
    random = Random(ronda.key)
    posts = [
        build_checkin(ronda, author_key, newest_time - timedelta(hours=index**2))
        for index, author_key in enumerate(ronda.notes)
    ]
    db_session.add_all(posts)
    await db_session.flush()
    for post in posts:
        db_session.add(PostShare(post_id=post.id, ronda_id=ronda.id, created_at=post.created_at))
        db_session.add_all(
            Reaction(
                post_id=post.id,
                user_id=user_id,
                kind=random.choice(list(ReactionKind)),
                created_at=post.created_at + (context.now - post.created_at) * random.random(),
            )
            for user_id in ronda.member_ids
            if user_id != post.author_id and random.random() < 0.6
        )


async def create_demo_rondas(context: DemoContext) -> None:
    for index, ronda in enumerate(DEMO_RONDAS):
        await create_ronda(context, ronda, context.now - timedelta(days=28 + 10 * index))
        await create_checkins(context, ronda, context.now - timedelta(hours=9 * index, minutes=8))
    await context.db_session.flush()
