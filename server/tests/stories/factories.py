from tests.media.factories import create_media


async def post_story(factory, author, **overrides):
    body = {"audience": "followers", **overrides}
    if "mediaId" not in body:
        body["mediaId"] = (await create_media(factory.client, author))["id"]
    return await factory.client.post("/stories", json=body, headers=author.headers)


async def create_story(factory, author, **overrides):
    return (await post_story(factory, author, **overrides)).raise_for_status().json()


async def create_ronda_story(factory, author, ronda):
    return await create_story(factory, author, audience="ronda", rondaId=ronda["id"])


async def get_story(client, viewer, story):
    return await client.get(f"/stories/{story['id']}", headers=viewer.headers)


async def list_stories(client, viewer, **params):
    return await client.get("/stories", params=params, headers=viewer.headers)


async def post_view(client, viewer, story):
    return await client.post(f"/stories/{story['id']}/views", headers=viewer.headers)
