from fastapi import APIRouter, BackgroundTasks, Request

from mateada.auth.dependencies import CurrentUser
from mateada.core.dependencies import CurrentTime, DatabaseSession
from mateada.core.error_responses import declare_errors
from mateada.core.pagination import Page, TimePage
from mateada.notifications import devices, inbox, preferences
from mateada.notifications.models import NotificationType
from mateada.notifications.push import PushSender, call_sender
from mateada.notifications.schemas import (
    DeviceTokenRequest,
    NotificationResponse,
    NotificationSettingRequest,
    NotificationSettingsResponse,
    ReadMarkerRequest,
    UnreadCountResponse,
)

router = APIRouter(tags=["notifications"], responses=declare_errors(401))


@router.get("/notifications")
async def list_notifications(
    db_session: DatabaseSession, user: CurrentUser, page: TimePage
) -> Page[NotificationResponse]:
    return await inbox.list_notifications(db_session, user_id=user.id, page=page)


@router.get("/notifications/unread-count")
async def get_unread_count(db_session: DatabaseSession, user: CurrentUser) -> UnreadCountResponse:
    unread_count = await inbox.count_unread_notifications(db_session, user_id=user.id)
    return UnreadCountResponse(unread_count=unread_count)


@router.put("/notifications/read-marker", status_code=204)
async def advance_read_marker(
    body: ReadMarkerRequest, db_session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> None:
    await inbox.advance_read_marker(
        db_session, user_id=user.id, read_until=body.read_until, now=now
    )


@router.get("/me/notification-settings")
async def get_notification_settings(
    db_session: DatabaseSession, user: CurrentUser
) -> NotificationSettingsResponse:
    muted_types = await preferences.list_muted_types(db_session, user_id=user.id)
    return NotificationSettingsResponse(muted_types=muted_types)


@router.put("/me/notification-settings/{notification_type}", status_code=204)
async def update_notification_setting(
    notification_type: NotificationType,
    body: NotificationSettingRequest,
    db_session: DatabaseSession,
    user: CurrentUser,
) -> None:
    await preferences.set_type_enabled(
        db_session, user_id=user.id, notification_type=notification_type, is_enabled=body.is_enabled
    )


@router.put("/me/device-token", status_code=204)
async def register_device_token(
    body: DeviceTokenRequest,
    request: Request,
    background_tasks: BackgroundTasks,
    db_session: DatabaseSession,
    user: CurrentUser,
) -> None:
    await devices.save_device_token(
        db_session, user_id=user.id, session_id=user.session_id, body=body
    )
    push_sender: PushSender | None = request.app.state.services.push_sender
    if push_sender:
        background_tasks.add_task(
            call_sender, push_sender.register_token, user.id, body.token, body.platform
        )
