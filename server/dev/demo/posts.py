import json
from datetime import datetime, timedelta
from itertools import pairwise
from pathlib import Path
from random import Random

from dev.demo.context import DemoContext, derive_demo_id
from dev.demo.flavors import build_demo_variants, generate_ratings
from dev.demo.users import CITY_TIME_ZONES, DEMO_USERS, HISTORY_DAY_COUNT, DemoUser
from mateada.badges.service import award_post_badges
from mateada.catalog.rating_summary import refresh_variant_ratings
from mateada.posts.models import Audience, Post, PostType

TEXTS = json.loads(Path(__file__).with_name("post_texts.json").read_bytes())
VARIANTS = build_demo_variants()
POPULAR_SLUGS = sorted({user.favorite_variant_slug for user in DEMO_USERS})
BESTSELLER_SLUGS = [
    "canarias-tradicional",
    "playadito-tradicional",
    "rosamonte-tradicional",
    "taragui-con-palo",
    "amanda-tradicional",
]
SECOND_CHECKIN_PROBABILITY = 0.35
# Badges are awarded after each batch of a user's posts. Doing so after every post loads slowly.
BATCH_START_INDEXES = [0, 1, 8, 20, 40, 65]
LAST_BATCH_SIZE = 8


def choose_tried_slugs(random: Random, user: DemoUser) -> list[str]:
    slugs = {
        user.favorite_variant_slug,
        *random.sample(BESTSELLER_SLUGS, 3),
        *random.sample(POPULAR_SLUGS, random.randint(3, 12)),
        *random.sample(sorted(VARIANTS), random.randint(2, 22)),
    }
    return sorted(slugs)


def build_review(random: Random, user: DemoUser, slug: str, now: datetime) -> Post:
    variant = VARIANTS[slug]
    ratings = generate_ratings(random, variant, VARIANTS[user.favorite_variant_slug])
    texts = TEXTS[user.language]
    verdicts = texts["positive"] if ratings["overall"] >= 4 else texts["negative"]
    created_at = now - timedelta(days=random.uniform(0.03, HISTORY_DAY_COUNT))
    return Post(
        id=derive_demo_id(f"review.{user.key}.{slug}"),
        type=PostType.REVIEW,
        author_id=user.id,
        variant_id=variant.id,
        text=f"{random.choice(texts[variant.text_category])} {random.choice(verdicts)}",
        created_at=created_at,
        updated_at=created_at,
        **ratings,
    )


def build_checkin(
    random: Random, user: DemoUser, slug: str, days_ago: int, now: datetime, id_suffix: str = ""
) -> Post:
    local_day = now.astimezone(CITY_TIME_ZONES[user.city]) - timedelta(days=days_ago)
    consumed_at = local_day.replace(
        hour=random.choice([7, 8, 8, 9, 10, 13, 16, 17, 18, 21]), minute=random.randrange(60)
    )
    recent_time = local_day - timedelta(minutes=random.randint(10, 240))
    if days_ago == 0:
        consumed_at = max(min(consumed_at, recent_time), local_day.replace(hour=0, minute=0))
    return Post(
        id=derive_demo_id(f"checkin.{user.key}.{days_ago}{id_suffix}"),
        type=PostType.CHECKIN,
        author_id=user.id,
        variant_id=VARIANTS[slug].id,
        text=random.choice(TEXTS[user.language]["notes"]) if random.random() < 0.7 else "",
        audience=Audience.PRIVATE
        if days_ago > 0 and random.random() < 0.08
        else Audience.FOLLOWERS,
        consumed_at=consumed_at,
        local_date=consumed_at.date(),
        local_hour=consumed_at.hour,
        created_at=consumed_at,
        updated_at=consumed_at,
    )


def build_user_posts(user: DemoUser, now: datetime) -> list[Post]:
    random = Random(user.key)
    tried_slugs = choose_tried_slugs(random, user)
    posts = [build_review(random, user, slug, now) for slug in tried_slugs]
    daily_probability = random.uniform(0.15, 0.6)
    streak_length = 6 if user is DEMO_USERS[0] else random.randint(0, 3)
    for days_ago in range(HISTORY_DAY_COUNT):
        has_checkin = days_ago < streak_length or (
            days_ago > streak_length and random.random() < daily_probability
        )
        if not has_checkin:
            continue
        slug = user.favorite_variant_slug if random.random() < 0.45 else random.choice(tried_slugs)
        posts.append(build_checkin(random, user, slug, days_ago, now))
        day_random = Random(f"{user.key}.{days_ago}")
        if days_ago > 0 and day_random.random() < SECOND_CHECKIN_PROBABILITY:
            slug = day_random.choice(tried_slugs)
            posts.append(build_checkin(day_random, user, slug, days_ago, now, id_suffix=".second"))
    return sorted(posts, key=lambda post: post.created_at)


async def create_demo_posts(context: DemoContext) -> None:
    db_session = context.db_session
    for user in DEMO_USERS:
        posts = build_user_posts(user, context.now)
        boundaries = sorted({*BATCH_START_INDEXES, len(posts) - LAST_BATCH_SIZE, len(posts)})
        for start_index, end_index in pairwise(boundaries):
            if batch := posts[start_index:end_index]:
                db_session.add_all(batch)
                await db_session.flush()
                await award_post_badges(
                    db_session, user_id=user.id, post_id=batch[-1].id, now=batch[-1].created_at
                )
    await refresh_variant_ratings(db_session, [variant.id for variant in VARIANTS.values()])
