from datetime import datetime
from typing import Any

from mateada.auth.schemas import AccountResponse, Password
from mateada.core.schemas import Schema


class AccountDeletionRequest(Schema):
    password: Password


class AccountExportResponse(Schema):
    """`records` holds the account's rows, keyed by table name."""

    exported_at: datetime
    account: AccountResponse
    records: dict[str, list[dict[str, Any]]]


class OperatorResponse(Schema):
    contact_email: str | None
