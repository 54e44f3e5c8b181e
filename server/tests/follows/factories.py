async def post_follow(client, follower, followee):
    body = {"followeeId": str(followee.id)}
    return await client.post("/follows", json=body, headers=follower.headers)
