from tests.accounts.factories import delete_account
from tests.auth.factories import post_reset, request_reset_code
from tests.realtime.sockets import open_event_socket, receive_close_code


async def test_password_reset_closes_socket(api_url, client, sent_emails, user):
    async with open_event_socket(api_url, user) as socket:
        await post_reset(client, user, await request_reset_code(client, sent_emails, user))

        assert await receive_close_code(socket) == 4401


async def test_account_deletion_closes_socket(api_url, client, user):
    async with open_event_socket(api_url, user) as socket:
        await delete_account(client, user)

        assert await receive_close_code(socket) == 4401
