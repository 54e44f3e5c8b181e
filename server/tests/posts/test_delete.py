async def test_deleted_post_returns_404(client, factory, user, variant):
    checkin = await factory.create_checkin(user, variant)
    await client.delete(f"/posts/{checkin['id']}", headers=user.headers)

    response = await client.get(f"/posts/{checkin['id']}", headers=user.headers)

    assert response.status_code == 404


async def test_deleting_review_updates_rating(client, factory, user, variant):
    review = await factory.create_review(user, variant)
    await client.delete(f"/posts/{review['id']}", headers=user.headers)

    response = await client.get(f"/variants/{variant.id}")

    assert response.json()["rating"] is None


async def test_delete_returns_403_for_another_user(client, factory, user, other_user, variant):
    review = await factory.create_review(user, variant)

    response = await client.delete(f"/posts/{review['id']}", headers=other_user.headers)

    assert (response.status_code, response.json()["code"]) == (403, "not_author")
