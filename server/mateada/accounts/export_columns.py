"""What an export contains. Every foreign key to users is in one of the first two lists."""

from typing import Any

from sqlalchemy import Column
from sqlalchemy.orm import InstrumentedAttribute

from mateada.action_log.models import ModerationAction
from mateada.auth.models import AuthSession, PasswordResetCode
from mateada.badges.models import UserBadge
from mateada.catalog.models import Brand, Variant
from mateada.comments.models import Comment
from mateada.media.models import Media
from mateada.notifications.models import (
    DeviceToken,
    MutedNotificationType,
    Notification,
    NotificationReadMarker,
)
from mateada.posts.models import Post
from mateada.reactions.models import Reaction
from mateada.reports.models import Report
from mateada.rondas.models import Ronda, RondaBan, RondaMember
from mateada.stores.models import StockAbsence, Store, StoreBrand, StoreConfirmation
from mateada.stories.models import Story, StoryView
from mateada.users.models import Block, Follow
from mateada.wishlist.models import WishlistItem


def get_columns(*attributes: InstrumentedAttribute[Any]) -> set[Column[Any]]:
    return {attribute.property.columns[0] for attribute in attributes}


# A row is exported to the user whom this column names. At most one per table.
OWNER_COLUMNS = get_columns(
    AuthSession.user_id,
    Block.blocker_id,
    Brand.created_by,
    Comment.author_id,
    DeviceToken.user_id,
    Follow.follower_id,
    Media.owner_id,
    MutedNotificationType.user_id,
    NotificationReadMarker.user_id,
    Post.author_id,
    Reaction.user_id,
    Report.reporter_id,
    Ronda.owner_id,
    RondaBan.user_id,
    RondaMember.user_id,
    StockAbsence.user_id,
    Store.created_by,
    StoreBrand.reported_by,
    StoreConfirmation.user_id,
    Story.author_id,
    StoryView.viewer_id,
    UserBadge.user_id,
    Variant.created_by,
    WishlistItem.user_id,
)

# A row is not exported to the user whom this column names.
NON_OWNER_COLUMNS = get_columns(
    # Other people's actions.
    Block.blocked_id,
    Follow.followee_id,
    Notification.recipient_id,
    # A copy of the user's follows, reactions, comments and check-ins.
    Notification.actor_id,
    # The moderators' records.
    ModerationAction.affected_user_id,
    ModerationAction.moderator_id,
    # A credential.
    PasswordResetCode.user_id,
)

# The only references to other users that an exported row keeps: those that its owner chose.
COUNTERPART_COLUMNS = get_columns(Block.blocked_id, Follow.followee_id)

OMITTED_COLUMNS = get_columns(
    # Credentials.
    AuthSession.id,
    DeviceToken.session_id,
    DeviceToken.token,
    Ronda.invite_code,
    # Its difference from the public count is the number of suspended members.
    Ronda.membership_count,
)
