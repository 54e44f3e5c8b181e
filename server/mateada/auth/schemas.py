from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from mateada.core.schemas import WITHOUT_NUL_PATTERN, Schema, UserText
from mateada.users.models import Language

RESET_CODE_LENGTH = 8


def remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, Field(min_length=1, max_length=128, pattern=WITHOUT_NUL_PATTERN)]
NewPassword = Annotated[Password, Field(min_length=8)]
DisplayName = Annotated[UserText, Field(min_length=2, max_length=30)]
ResetCode = Annotated[
    str,
    Field(min_length=RESET_CODE_LENGTH, max_length=RESET_CODE_LENGTH, pattern=r"^[0-9]+$"),
    BeforeValidator(remove_whitespace),
]


class LoginRequest(Schema):
    email: Email
    password: Password


class SignupRequest(Schema):
    email: Email
    password: NewPassword
    display_name: DisplayName
    language: Language = Language.ENGLISH


class PasswordChangeRequest(Schema):
    password: Password
    new_password: NewPassword


class ResetCodeRequest(Schema):
    email: Email


class PasswordResetRequest(Schema):
    email: Email
    code: ResetCode
    new_password: NewPassword


class AccountResponse(Schema):
    """A user as only they see themselves."""

    id: UUID
    email: str
    display_name: str
    bio: str
    avatar_media_id: UUID | None
    avatar_url: str | None
    language: Language
    is_moderator: bool
    created_at: datetime


class SessionResponse(Schema):
    token: str
    user: AccountResponse
