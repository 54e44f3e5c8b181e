import logging

import pytest
from sqlalchemy.exc import IntegrityError

from mateada.core.error_log import remove_exception_messages


@pytest.fixture
def logger():
    logger = logging.getLogger(__name__)
    logger.addFilter(remove_exception_messages)
    return logger


async def test_database_error_logs_constraint_without_value(factory, user, logger, caplog):
    with pytest.raises(IntegrityError, match="uq_users_email") as raised:
        await factory.create_user(email=user.email)

    logger.error("Request failed", exc_info=raised.value)

    assert "UniqueViolationError sqlstate=23505 uq_users_email" in caplog.text
    assert "in create_user" in caplog.text
    assert user.email not in caplog.text


def test_exception_group_logs_member_types_without_messages(logger, caplog):
    logger.error("Request failed", exc_info=ExceptionGroup("tasks", [ValueError("lat=12.345")]))

    assert "ValueError" in caplog.text
    assert "12.345" not in caplog.text


async def test_outage_logs_path_without_query_string(client_without_database, caplog):
    await client_without_database.get("/stores?lat=12.345&lng=67.891")

    assert "path=/stores code=service_unavailable: ConnectionRefusedError" in caplog.text
    assert "12.345" not in caplog.text
