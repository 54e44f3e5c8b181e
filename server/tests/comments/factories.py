async def post_comment(client, user, post, text="Salud!", **fields):
    path = f"/posts/{post['id']}/comments"
    return await client.post(path, json={"text": text, **fields}, headers=user.headers)


async def create_comment(client, user, post, text="Salud!", **fields):
    return (await post_comment(client, user, post, text, **fields)).raise_for_status().json()
