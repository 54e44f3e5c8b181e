"""The variants that may be suggested: approved and not hidden, whoever asks."""

from mateada.catalog.models import Brand, Variant
from mateada.catalog.variants import VISIBLE_VARIANTS
from mateada.visibility.catalog import is_entry_listed
from mateada.visibility.users import VIEWER_ID

# Rankings use a stable sort, so this order breaks their ties.
CANDIDATES = (
    VISIBLE_VARIANTS.where(is_entry_listed(Variant, VIEWER_ID), is_entry_listed(Brand, VIEWER_ID))
    .order_by(Variant.review_count.desc(), Brand.search_name, Variant.sort_index, Variant.id)
    .params(viewer_id=None)
)
