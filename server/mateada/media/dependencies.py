"""What `POST /media` needs to stream a large body without holding a database connection."""

from collections.abc import AsyncIterator
from typing import Annotated, BinaryIO

from fastapi import Depends, Request
from fastapi.routing import APIRoute
from starlette.datastructures import UploadFile
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import ClientDisconnect
from starlette.types import Receive, Scope, Send

from mateada.auth.dependencies import Credentials, get_current_user
from mateada.auth.sessions import AuthenticatedUser
from mateada.core.dependencies import AppRateLimiter
from mateada.core.errors import InvalidInputError
from mateada.media.uploads import UPLOAD_LIMIT
from mateada.media.validation import MAX_BYTE_COUNTS, MEGABYTE, CorruptFileError

# The margin covers the multipart headers.
MAX_UPLOAD_BODY_BYTES = max(MAX_BYTE_COUNTS.values()) + MEGABYTE


class UploadRoute(APIRoute):
    """Overrides the app's body limit, which is sized for JSON."""

    async def handle(self, scope: Scope, receive: Receive, send: Send) -> None:
        app = RequestBodyLimitMiddleware(super().handle, MAX_UPLOAD_BODY_BYTES)
        await app(scope, receive, send)


async def authorize_upload(
    request: Request, credentials: Credentials, rate_limiter: AppRateLimiter
) -> AuthenticatedUser:
    """Unlike `CurrentUser`, returns its connection to the pool before the handler runs."""
    async with request.app.state.session_factory.begin() as db_session:
        user = await get_current_user(request, credentials, db_session)
    await rate_limiter.count_attempt(UPLOAD_LIMIT, user.id)
    return user


Uploader = Annotated[AuthenticatedUser, Depends(authorize_upload)]


async def receive_file(request: Request, _uploader: Uploader) -> AsyncIterator[BinaryIO]:
    """Unlike an `UploadFile` parameter, reads the body only after authorization."""
    try:
        async with request.form(max_files=1, max_fields=10) as form:
            upload = form.get("file")
            if not isinstance(upload, UploadFile):
                raise InvalidInputError(
                    "invalid_input", "body has no multipart file named file", field="file"
                )
            yield upload.file
    except ClientDisconnect as error:
        raise CorruptFileError("the client closed the connection") from error


UploadedFile = Annotated[BinaryIO, Depends(receive_file, scope="function")]
