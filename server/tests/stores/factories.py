POSITION = {"lat": 41.403, "lng": 2.157}
STORE_BODY = {
    "name": "Casa Verde",
    "type": "tea_shop",
    "address": "Verdi 48, Barcelona",
    **POSITION,
}
WITHOUT_PIN = {"lat": None, "lng": None}
MONDAY_HOURS = {"mon": [{"open": "09:00", "close": "18:00"}]}
KM_PER_LATITUDE_DEGREE = 111.195


def offset_latitude(distance_km):
    """The latitude that is `distance_km` north of `POSITION`."""
    return POSITION["lat"] + distance_km / KM_PER_LATITUDE_DEGREE


async def post_store(factory, user=None, **overrides):
    user = user or await factory.create_user()
    return await factory.client.post("/stores", json=STORE_BODY | overrides, headers=user.headers)


async def create_store(factory, user=None, **overrides):
    return (await post_store(factory, user, **overrides)).raise_for_status().json()


async def get_store(factory, store, viewer=None):
    headers = viewer.headers if viewer else {}
    response = await factory.client.get(f"/stores/{store['id']}", headers=headers)
    return response.raise_for_status().json()


async def post_confirmation(factory, store, user=None):
    user = user or await factory.create_user()
    return await factory.client.post(f"/stores/{store['id']}/confirmations", headers=user.headers)
