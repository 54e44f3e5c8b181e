from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from mateada.auth.sessions import AuthenticatedUser, authenticate_token
from mateada.core.dependencies import DatabaseSession, get_current_time, get_settings
from mateada.core.errors import UnauthorizedError

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_current_user(
    request: Request, credentials: Credentials, db_session: DatabaseSession
) -> AuthenticatedUser:
    if credentials is None:
        raise UnauthorizedError(
            "authentication_required", "Authorization header has no bearer token"
        )
    return await authenticate_token(
        db_session,
        token=credentials.credentials,
        settings=await get_settings(request),
        now=await get_current_time(request),
    )


async def get_viewer_id(
    request: Request, credentials: Credentials, db_session: DatabaseSession
) -> UUID | None:
    if credentials is None:
        return None
    return (await get_current_user(request, credentials, db_session)).id


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]
# For routes that guests can read: None without a token.
ViewerId = Annotated[UUID | None, Depends(get_viewer_id)]
