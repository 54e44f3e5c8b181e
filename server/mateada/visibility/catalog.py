from sqlalchemy import ColumnElement, and_, or_

from mateada.catalog.models import CatalogEntry, CatalogStatus
from mateada.visibility.moderation import passes_moderation
from mateada.visibility.users import UserId, is_moderator


def is_entry_visible(entry: type[CatalogEntry], viewer_id: UserId) -> ColumnElement[bool]:
    """Whether a brand or variant can be read by ID."""
    return passes_moderation(entry.hidden, entry.created_by, viewer_id)


def is_entry_listed(entry: type[CatalogEntry], viewer_id: UserId) -> ColumnElement[bool]:
    """A pending brand or variant is listed only for its author."""
    is_author = entry.created_by.is_not(None) & (entry.created_by == viewer_id)
    return and_(
        is_entry_visible(entry, viewer_id), or_(entry.status == CatalogStatus.ACTIVE, is_author)
    )


def can_edit_entry(entry: type[CatalogEntry], viewer_id: UserId) -> ColumnElement[bool]:
    """Posts keep showing the name of a hidden entry, so its author cannot change it."""
    is_own_pending = and_(entry.status == CatalogStatus.PENDING, entry.created_by == viewer_id)
    return or_(is_moderator(viewer_id), is_own_pending & ~entry.hidden).is_(True)
