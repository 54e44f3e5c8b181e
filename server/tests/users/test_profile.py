async def review_variants(factory, user, bitterness_ratings):
    for bitterness in bitterness_ratings:
        await factory.create_review(user, await factory.create_variant(), bitterness=bitterness)


async def test_taste_profile_is_mean_of_own_reviews(client, factory, user):
    await review_variants(factory, user, [2, 4, 5])

    response = await client.get(f"/users/{user.id}")

    assert response.json()["tasteProfile"]["axes"]["bitterness"] == 3.7


async def test_taste_profile_needs_3_reviews(client, factory, user):
    await review_variants(factory, user, [2, 4])

    response = await client.get(f"/users/{user.id}")

    assert response.json()["tasteProfile"] == {"reviewCount": 2, "axes": None}


async def test_profile_omits_email(client, user, other_user):
    response = await client.get(f"/users/{user.id}", headers=other_user.headers)

    assert user.email not in response.raise_for_status().text


async def test_update_changes_only_given_fields(client, user):
    await client.patch("/me", json={"bio": " Amargo. "}, headers=user.headers)

    profile = (await client.get(f"/users/{user.id}")).json()

    assert (profile["displayName"], profile["bio"]) == ("Lucía", "Amargo.")


async def test_update_rejects_bio_above_160_characters(client, user):
    response = await client.patch("/me", json={"bio": "a" * 161}, headers=user.headers)

    assert (response.status_code, response.json()["fields"]) == (422, ["bio"])
