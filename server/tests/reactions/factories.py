async def post_reaction(client, user, post, kind="love"):
    body = {"postId": post["id"], "kind": kind}
    return await client.post("/reactions", json=body, headers=user.headers)
