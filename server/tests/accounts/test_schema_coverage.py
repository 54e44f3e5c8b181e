"""Fails when a new table or column refers to users and the purge or the export misses it."""

from sqlalchemy import Uuid

from mateada.accounts.deletion import DELETABLE_TARGET_COLUMNS
from mateada.accounts.export_columns import NON_OWNER_COLUMNS, OWNER_COLUMNS
from mateada.core.database import Base
from mateada.reports.models import TargetType

USERS_TABLE = Base.metadata.tables["users"]
COLUMNS = [column for table in Base.metadata.tables.values() for column in table.columns]
FOREIGN_KEYS = [foreign_key for column in COLUMNS for foreign_key in column.foreign_keys]


def list_affected_foreign_keys(table):
    """The foreign keys that the deletion of a row of `table` reaches, through any cascade."""
    for foreign_key in FOREIGN_KEYS:
        if foreign_key.references(table):
            yield foreign_key
            if foreign_key.ondelete == "CASCADE":
                yield from list_affected_foreign_keys(foreign_key.parent.table)


def test_no_foreign_key_prevents_purge():
    restricting_columns = [
        str(foreign_key.parent)
        for foreign_key in list_affected_foreign_keys(USERS_TABLE)
        if foreign_key.ondelete not in ("CASCADE", "SET NULL")
    ]

    assert restricting_columns == []


def test_only_shared_data_remains_after_purge():
    remaining_tables = {
        foreign_key.parent.table.name
        for foreign_key in FOREIGN_KEYS
        if foreign_key.references(USERS_TABLE) and foreign_key.ondelete != "CASCADE"
    }

    assert remaining_tables == {
        "brands",
        "moderation_actions",
        "store_brands",
        "stores",
        "variants",
    }


def test_purge_covers_references_without_foreign_key():
    references = {
        str(column)
        for column in COLUMNS
        if isinstance(column.type, Uuid) and column.name != "id" and not column.foreign_keys
    }

    assert references == {
        # Covered by `delete_orphaned_reports`.
        "reports.target_id",
        # Covered by the foreign key of `affected_user_id`.
        "moderation_actions.target_id",
        # IDs of stores, brands and variants only.
        "redirects.source_id",
        "redirects.target_id",
    }


def test_purge_covers_every_deletable_report_target():
    assert set(TargetType) - set(DELETABLE_TARGET_COLUMNS) == {"brand", "store", "variant"}


def test_every_reference_to_users_is_exported_or_excluded():
    references = {key.parent for key in FOREIGN_KEYS if key.references(USERS_TABLE)}

    assert [str(column) for column in references - OWNER_COLUMNS - NON_OWNER_COLUMNS] == []


def test_exported_table_has_one_owner_column():
    assert len({column.table for column in OWNER_COLUMNS}) == len(OWNER_COLUMNS)
