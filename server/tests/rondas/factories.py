"""Creates Rondas through the API. A Ronda is the response body that its owner receives."""

NON_MEMBER_RELATIONSHIPS = ["unrelated", "follower", "former_member", "removed_member", "moderator"]


async def post_ronda(factory, owner, **overrides):
    body = {"name": "Amargos del Sur", "visibility": "invite", **overrides}
    return await factory.client.post("/rondas", json=body, headers=owner.headers)


async def post_invite_code(factory, user, invite_code):
    body = {"inviteCode": invite_code}
    return await factory.client.post("/rondas/join", json=body, headers=user.headers)


async def create_ronda(factory, owner, *, members=(), **overrides):
    ronda = (await post_ronda(factory, owner, **overrides)).raise_for_status().json()
    for member in members:
        (await post_invite_code(factory, member, ronda["inviteCode"])).raise_for_status()
    return ronda


async def share_checkin(factory, author, variant, *rondas):
    ronda_ids = [ronda["id"] for ronda in rondas]
    return await factory.create_checkin(author, variant, audience="rondas", rondaIds=ronda_ids)


async def create_non_member(factory, relationship, *, ronda, owner):
    user = await factory.create_user(is_moderator=relationship == "moderator")
    ronda_path = f"/rondas/{ronda['id']}"
    match relationship:
        case "follower":
            await factory.create_follow(user, owner)
        case "former_member":
            (await post_invite_code(factory, user, ronda["inviteCode"])).raise_for_status()
            await factory.client.delete(f"{ronda_path}/membership", headers=user.headers)
        case "removed_member":
            (await post_invite_code(factory, user, ronda["inviteCode"])).raise_for_status()
            await factory.client.delete(f"{ronda_path}/members/{user.id}", headers=owner.headers)
    return user
