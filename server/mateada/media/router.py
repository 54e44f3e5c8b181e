from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from mateada.auth.dependencies import ViewerId
from mateada.core.dependencies import AppSettings, CurrentTime, DatabaseSession
from mateada.core.error_responses import declare_errors
from mateada.media.dependencies import UploadedFile, Uploader, UploadRoute
from mateada.media.downloads import get_media_file
from mateada.media.models import MediaSize
from mateada.media.schemas import MediaResponse
from mateada.media.uploads import store_media

BINARY_SCHEMA = {"type": "string", "format": "binary"}
UPLOAD_SCHEMA = {"type": "object", "required": ["file"], "properties": {"file": BINARY_SCHEMA}}
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}
FILE_RESPONSE = {"content": {name: {"schema": BINARY_SCHEMA} for name in ("image/jpeg", "video/*")}}
DOWNLOAD_HEADERS = {
    "Cache-Control": "private, max-age=3600",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(tags=["media"], responses=declare_errors(401), route_class=UploadRoute)


@router.post(
    "/media",
    status_code=201,
    responses=declare_errors(400, 413, 415, 429),
    openapi_extra={"requestBody": UPLOAD_BODY},
)
async def upload_media(
    user: Uploader,
    file: UploadedFile,
    db_session: DatabaseSession,
    settings: AppSettings,
    now: CurrentTime,
) -> MediaResponse:
    media = await store_media(db_session, source=file, owner_id=user.id, settings=settings, now=now)
    return MediaResponse.model_validate(media)


@router.get(
    "/media/{media_id}",
    response_class=FileResponse,
    responses={200: FILE_RESPONSE, 206: FILE_RESPONSE, **declare_errors(404)},
)
async def download_media(
    media_id: UUID,
    db_session: DatabaseSession,
    viewer_id: ViewerId,
    settings: AppSettings,
    now: CurrentTime,
    size: MediaSize = MediaSize.FULL,
) -> FileResponse:
    file = await get_media_file(
        db_session, media_id=media_id, size=size, viewer_id=viewer_id, settings=settings, now=now
    )
    return FileResponse(
        file.path,
        media_type=file.content_type,
        headers=DOWNLOAD_HEADERS,
        stat_result=file.stat_result,
    )
