"""Follows, and followers' reactions and comments."""

import json
from datetime import datetime, timedelta
from pathlib import Path
from random import Random

from sqlalchemy import or_, select

from dev.demo.context import DemoContext, derive_demo_id
from dev.demo.users import DEMO_USERS, HISTORY_DAY_COUNT, DemoUser
from mateada.comments.models import Comment
from mateada.posts.models import IS_REVIEW, Audience, Post
from mateada.reactions.models import Reaction, ReactionKind
from mateada.users.models import Follow

TEXTS = json.loads(Path(__file__).with_name("comment_texts.json").read_bytes())
# These users, who include the demo logins, all follow each other.
MUTUAL_FOLLOWERS = DEMO_USERS[:10]
RECENT_POST_AGE = timedelta(days=3)
MAX_RESPONSE_DELAY = timedelta(hours=8)


def choose_followers(user: DemoUser) -> list[DemoUser]:
    random = Random(f"followers.{user.key}")
    return [
        candidate
        for candidate in DEMO_USERS
        if candidate is not user and random.random() < get_follow_probability(candidate, user)
    ]


def get_follow_probability(follower: DemoUser, followee: DemoUser) -> float:
    if followee in MUTUAL_FOLLOWERS:
        return 1 if follower in MUTUAL_FOLLOWERS else 0.6
    return 0.7 if follower.city == followee.city else 0.12


def build_follow(follower: DemoUser, followee: DemoUser, now: datetime) -> Follow:
    age = timedelta(days=Random(follower.key + followee.key).uniform(0, HISTORY_DAY_COUNT))
    return Follow(follower_id=follower.id, followee_id=followee.id, created_at=now - age)


def choose_response_time(random: Random, post: Post, now: datetime) -> datetime:
    return post.created_at + min(now - post.created_at, MAX_RESPONSE_DELAY) * random.random()


def build_reactions(post: Post, followers: list[DemoUser], now: datetime) -> list[Reaction]:
    random = Random(f"reactions.{post.id}")
    probability = 0.4 if now - post.created_at < RECENT_POST_AGE else 0.08
    return [
        Reaction(
            post_id=post.id,
            user_id=follower.id,
            kind=random.choice([*ReactionKind, ReactionKind.MATE]),
            created_at=choose_response_time(random, post, now),
        )
        for follower in followers
        if random.random() < probability
    ]


def build_comments(post: Post, followers: list[DemoUser], now: datetime) -> list[Comment]:
    random = Random(f"comments.{post.id}")
    probability = 0.1 if now - post.created_at < RECENT_POST_AGE else 0.01
    # Keyed by text, so that no post has the same comment twice.
    authors_by_text = {
        random.choice(TEXTS[follower.language][post.type]): follower
        for follower in followers
        if random.random() < probability
    }
    return [
        Comment(
            id=derive_demo_id(f"comment.{post.id}.{author.key}"),
            post_id=post.id,
            author_id=author.id,
            text=text,
            created_at=choose_response_time(random, post, now),
        )
        for text, author in authors_by_text.items()
    ]


async def create_demo_community(context: DemoContext) -> None:
    db_session, now = context.db_session, context.now
    for user in DEMO_USERS:
        followers = choose_followers(user)
        db_session.add_all(build_follow(follower, user, now) for follower in followers)
        posts = await db_session.scalars(
            select(Post).where(
                Post.author_id == user.id, or_(IS_REVIEW, Post.audience == Audience.FOLLOWERS)
            )
        )
        for post in posts:
            db_session.add_all(build_reactions(post, followers, now))
            db_session.add_all(build_comments(post, followers, now))
    await db_session.flush()
