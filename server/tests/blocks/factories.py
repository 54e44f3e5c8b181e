async def post_block(client, blocker, blocked):
    return await client.post("/blocks", json={"userId": str(blocked.id)}, headers=blocker.headers)
