from tests.factories import get_item_values


async def list_notification_values(client, user, field="type"):
    return get_item_values(await client.get("/notifications", headers=user.headers), field)


async def get_unread_count(client, user):
    response = await client.get("/notifications/unread-count", headers=user.headers)
    return response.json()["unreadCount"]


async def put_setting(client, user, notification_type, *, is_enabled):
    path = f"/me/notification-settings/{notification_type}"
    return await client.put(path, json={"isEnabled": is_enabled}, headers=user.headers)


async def put_device_token(client, user, token="device-token"):
    body = {"token": token, "platform": "ios"}
    return await client.put("/me/device-token", json=body, headers=user.headers)
