from sqlalchemy import ColumnElement

from mateada.stores.models import Store
from mateada.visibility.moderation import passes_moderation
from mateada.visibility.users import UserId


def is_store_visible(viewer_id: UserId) -> ColumnElement[bool]:
    return passes_moderation(Store.hidden, Store.created_by, viewer_id)
