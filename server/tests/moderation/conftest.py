from dataclasses import dataclass

import pytest
from httpx import AsyncClient

from tests.factories import SignedInUser
from tests.moderation.factories import build_target


def build_merge(target_type, duplicate_id, survivor_id):
    return build_target(target_type, duplicate_id) | {"survivorId": str(survivor_id)}


@dataclass(frozen=True)
class ModerationClient:
    """Sends requests to the moderation routes as `moderator`."""

    client: AsyncClient
    moderator: SignedInUser

    async def send_request(self, method, path, **options):
        headers = self.moderator.headers
        return await self.client.request(method, f"/moderation{path}", headers=headers, **options)

    async def list_items(self, path, **params):
        response = await self.send_request("GET", path, params=params)
        return response.raise_for_status().json()["items"]

    async def list_queue_ids(self, name):
        return [target["id"] for target in await self.list_items(f"/queues/{name}")]

    async def get_target(self, target, suffix="", **params):
        path = f"/targets/{target['targetType']}/{target['targetId']}{suffix}"
        return await self.send_request("GET", path, params=params)

    async def post_action(self, action_type, target):
        return await self.send_request("POST", "/actions", json={"type": action_type, **target})

    async def apply_action(self, action_type, target):
        (await self.post_action(action_type, target)).raise_for_status()

    async def post_merge(self, *merge):
        return await self.send_request("POST", "/merges", json=build_merge(*merge))

    async def apply_merge(self, *merge):
        (await self.post_merge(*merge)).raise_for_status()

    async def preview_merge(self, *merge):
        response = await self.send_request("GET", "/merges/preview", params=build_merge(*merge))
        return response.raise_for_status().json()


@pytest.fixture
def moderation(client, moderator):
    return ModerationClient(client, moderator)
