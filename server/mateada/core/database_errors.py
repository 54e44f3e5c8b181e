"""Separates database outages and lost races, which a retry can resolve, from defects."""

from sqlalchemy import exc
from sqlalchemy.orm.exc import StaleDataError
from sqlalchemy.pool import ConnectionPoolEntry

from mateada.core.errors import ApiError, ConflictError, ServiceUnavailableError

# asyncpg raises a plain OSError when it cannot reach the server.
DATABASE_ERRORS = (exc.SQLAlchemyError, OSError)

CONFLICT_SQLSTATES = (
    "23503",  # foreign_key_violation: the referenced row was deleted after it was read
    "23505",  # unique_violation
)
UNAVAILABLE_SQLSTATE_PREFIXES = (
    "08",  # connection_exception
    "25006",  # read_only_sql_transaction: a standby, during a failover
    "28",  # invalid_authorization_specification
    "3D",  # invalid_catalog_name: the database is missing, during a restore
    "40",  # transaction_rollback, including deadlock_detected
    "53",  # insufficient_resources: disk, memory or connections
    "55",  # object_not_in_prerequisite_state: the database accepts no connections
    "57",  # operator_intervention: shutdown, startup or a cancelled statement
    "58",  # system_error
)


def get_sqlstate(error: Exception) -> str:
    driver_error = error.orig if isinstance(error, exc.DBAPIError) else None
    return getattr(driver_error, "sqlstate", None) or ""


def translate_database_error(error: Exception) -> ApiError | None:
    """Returns None when `error` indicates a defect."""
    sqlstate = get_sqlstate(error)
    if sqlstate in CONFLICT_SQLSTATES or isinstance(error, exc.NoResultFound | StaleDataError):
        return ConflictError("concurrent_change", "a concurrent request changed a required row")
    if (
        sqlstate.startswith(UNAVAILABLE_SQLSTATE_PREFIXES)
        or isinstance(error, OSError | exc.TimeoutError)
        or (isinstance(error, exc.DBAPIError) and error.connection_invalidated)
    ):
        return ServiceUnavailableError(
            "service_unavailable", "the database did not complete the transaction"
        )
    return None


def reject_closed_connection(
    _dbapi_connection: object, entry: ConnectionPoolEntry, _proxy: object
) -> None:
    """A `checkout` listener: the pool replaces a connection that PostgreSQL closed while idle.

    Unlike `pool_pre_ping`, it costs no round trip.
    """
    if entry.driver_connection and entry.driver_connection.is_closed():
        raise exc.DisconnectionError
