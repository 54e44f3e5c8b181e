async def post_comment(client, user, post, text="Salud!"):
    path = f"/posts/{post['id']}/comments"
    return await client.post(path, json={"text": text}, headers=user.headers)


async def create_comment(client, user, post, text="Salud!"):
    return (await post_comment(client, user, post, text)).raise_for_status().json()
