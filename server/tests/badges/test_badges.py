def get_earned_codes(response):
    return [badge["code"] for badge in response.json()["earnedBadges"]]


async def get_badge(client, user, code, viewer):
    response = await client.get(f"/users/{user.id}/badges", headers=viewer.headers)
    return next(badge for badge in response.json()["items"] if badge["code"] == code)


async def test_first_checkin_earns_first_sip(factory, user, variant):
    assert get_earned_codes(await factory.post_checkin(user, variant)) == ["first_sip"]


async def test_badge_is_earned_once(factory, user, variant):
    await factory.create_checkin(user, variant)

    assert get_earned_codes(await factory.post_checkin(user, variant)) == []


async def test_explorer_counts_checked_in_and_reviewed_variants(factory, user, variant):
    for _ in range(9):
        await factory.create_checkin(user, await factory.create_variant())

    assert get_earned_codes(await factory.post_review(user, variant)) == ["explorer"]


async def test_tenth_review_earns_critic(factory, user, variant):
    await factory.create_checkin(user, variant)
    for _ in range(9):
        await factory.create_review(user, await factory.create_variant())

    assert get_earned_codes(await factory.post_review(user, variant)) == ["critic"]


async def test_fourth_country_earns_globetrotter(factory, user, variant):
    for country in ("AR", "BR", "PY"):
        brand = await factory.create_brand(country=country)
        await factory.create_checkin(user, await factory.create_variant(brand))

    assert get_earned_codes(await factory.post_review(user, variant)) == ["globetrotter"]


async def test_backdated_checkin_that_fills_gap_earns_streak_7(factory, user, variant):
    for day in (1, 2, 3, 5, 6, 7):
        await factory.create_checkin(user, variant, consumedAt=f"2027-03-0{day}T12:00:00-03:00")

    response = await factory.post_checkin(user, variant, consumedAt="2027-03-04T23:30:00-03:00")

    assert get_earned_codes(response) == ["streak_7"]


async def test_badge_stays_after_checkin_is_deleted(client, factory, user, variant):
    checkin = await factory.create_checkin(user, variant)
    await client.delete(f"/posts/{checkin['id']}", headers=user.headers)

    badge = await get_badge(client, user, "first_sip", viewer=user)

    assert badge["earnedAt"] == "2027-03-10T15:00:00Z"


async def test_locked_badge_has_progress(client, factory, user, variant):
    await factory.create_review(user, variant)

    badge = await get_badge(client, user, "critic", viewer=user)

    assert badge == {"code": "critic", "target": 10, "progress": 1, "earnedAt": None}


async def test_progress_is_null_for_another_viewer(client, factory, user, other_user, variant):
    await factory.create_checkin(user, variant, audience="private")

    badge = await get_badge(client, user, "explorer", viewer=other_user)

    assert badge["progress"] is None
