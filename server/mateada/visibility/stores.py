from sqlalchemy import ColumnElement, literal_column

from mateada.stores.models import Store
from mateada.visibility.moderation import passes_moderation
from mateada.visibility.users import UserId

# Searches have no viewer. The literal lets a prepared statement use the partial indexes.
IS_STORE_LISTED = ~Store.hidden & (Store.status != literal_column("'closed'"))


def is_store_visible(viewer_id: UserId) -> ColumnElement[bool]:
    return passes_moderation(Store.hidden, Store.created_by, viewer_id)
