"""Text search that ignores case, accents and extra spaces.

The SQL function `normalize_text`, created by the first migration, defines the normal form.
"""

from typing import Annotated

from fastapi import Query
from sqlalchemy import ColumnElement, SQLColumnExpression, Text, and_, func, true

from mateada.core.schemas import UserText

SearchQuery = Annotated[UserText, Query(max_length=200)]


def matches_search(normalized_column: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """True where `normalized_column` contains every word of `query`."""
    return and_(true(), *(normalized_column.contains(escape_word(word)) for word in query.split()))


def escape_word(word: str) -> ColumnElement[str]:
    # Escaping follows normalization, which maps full-width signs to LIKE wildcards.
    return func.regexp_replace(func.normalize_text(word), r"([%_\\])", r"\\\1", "g", type_=Text)
