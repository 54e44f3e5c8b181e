"""The chronological feed: the viewer's own posts, their followees' and their Rondas'.

Each author and each Ronda contributes its newest page through a LATERAL index scan, so the cost
does not depend on how long ago they posted.
"""

from uuid import UUID

from sqlalchemy import Subquery, literal_column, select, true, union, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.pagination import AnySelect, Page, PageRequest, fetch_page, paginate_by_time
from mateada.posts.models import Post
from mateada.posts.queries import add_post_details, build_post
from mateada.posts.schemas import PostResponse
from mateada.rondas.models import PostShare, RondaMember
from mateada.users.models import Follow
from mateada.visibility.posts import is_post_visible, is_visible_post_of
from mateada.visibility.users import VIEWER_ID


def select_author_page(authors: Subquery) -> AnySelect:
    posts = select().where(is_visible_post_of(authors.c.id, VIEWER_ID))
    return paginate_by_time(posts, Post.created_at, Post.id).correlate(authors)


def select_recent_authors() -> AnySelect:
    """A page of N posts can only come from the N authors who posted last."""
    authors = union_all(
        select(VIEWER_ID.label("id")),
        select(Follow.followee_id).where(Follow.follower_id == VIEWER_ID),
    ).subquery()
    newest_post = select_author_page(authors).limit(literal_column("1")).lateral()
    return paginate_by_time(
        select(authors.c.id).join_from(authors, newest_post, true()),
        newest_post.c.cursor_key,
        newest_post.c.cursor_id,
    )


def select_author_candidates() -> AnySelect:
    authors = select_recent_authors().subquery()
    newest_posts = select_author_page(authors).lateral()
    return select(newest_posts).join_from(authors, newest_posts, true())


def select_ronda_candidates() -> AnySelect:
    shares = (
        select()
        .join_from(PostShare, Post)
        .where(PostShare.ronda_id == RondaMember.ronda_id, is_post_visible(VIEWER_ID))
    )
    newest_shares = (
        paginate_by_time(shares, PostShare.created_at, PostShare.post_id)
        .correlate(RondaMember)
        .lateral()
    )
    return (
        select(newest_shares)
        .join_from(RondaMember, newest_shares, true())
        .where(RondaMember.user_id == VIEWER_ID)
    )


CANDIDATES = union(select_author_candidates(), select_ronda_candidates()).subquery()
FEED_STATEMENT = add_post_details(
    paginate_by_time(select(), CANDIDATES.c.cursor_key, CANDIDATES.c.cursor_id)
)


async def list_feed(
    db_session: AsyncSession, *, viewer_id: UUID, page: PageRequest
) -> Page[PostResponse]:
    return await fetch_page(db_session, FEED_STATEMENT, page, build_post, viewer_id=viewer_id)
