"""Fictional stores on real streets."""

import csv
from datetime import datetime, timedelta
from pathlib import Path
from random import Random
from typing import Any

from sqlalchemy import update

from dev.demo.context import DemoContext, derive_demo_id
from dev.demo.users import CITY_TIME_ZONES, DEMO_USERS, HISTORY_DAY_COUNT
from mateada.catalog.reference_data import derive_variant_id
from mateada.posts.models import IS_CHECKIN, Post
from mateada.stores.models import Store, StoreBrand, StoreStatus, StoreType
from mateada.stores.schemas import WeeklyHours
from mateada.stores.websites import derive_website_key

CITY_IDS = {
    "Barcelona": 3128760,
    "Berlin": 2950159,
    "Buenos Aires": 3435910,
    "Montevideo": 3441575,
    "New York": 5128581,
    "Porto Alegre": 3452925,
}
STOCKED_SLUGS = sorted({user.favorite_variant_slug for user in DEMO_USERS})
STAPLE_SLUGS = ["canarias-serena", "canarias-tradicional", "playadito-tradicional"]


def build_hours(weekday: str, saturday: str, sunday: str = "") -> dict[str, Any]:
    """Each argument lists a day's intervals, such as "09:30-14:00 17:00-20:00"."""
    schedules = [*[weekday] * 5, saturday, sunday]
    return {
        day: [{"open": interval[:5], "close": interval[6:]} for interval in schedule.split()]
        for day, schedule in zip(WeeklyHours.model_fields, schedules, strict=True)
    }


HOURS_BY_TYPE = {
    StoreType.TEA_SHOP: build_hours("09:30-14:00 17:00-20:00", "10:00-14:00"),
    StoreType.LATIN_GROCERY: build_hours("06:30-22:00", "06:30-22:00", "09:00-14:00"),
    StoreType.HEALTH_FOOD: build_hours("10:00-19:00", "10:00-15:00"),
    StoreType.CAFE: build_hours("08:00-23:00", "09:00-02:00", "10:00-20:00"),
}


def build_store(row: dict[str, str], random: Random, now: datetime) -> Store:
    store = Store(
        id=derive_demo_id(row["name"]),
        name=row["name"],
        type=StoreType(row["type"]),
        status=StoreStatus(row["status"]),
        website=row["website"] or None,
        website_key=derive_website_key(row["website"]),
        created_at=now - timedelta(days=HISTORY_DAY_COUNT),
        last_confirmed_at=now - timedelta(days=random.randint(1, 20)),
    )
    if store.status is not StoreStatus.PENDING:
        store.hours = HOURS_BY_TYPE.get(store.type)
    if city := row["city"]:
        store.address = f"{row['address']}, {city}"
        store.lat, store.lng = float(row["lat"]), float(row["lng"])
        store.city_id, store.city_name = CITY_IDS[city], city
        store.time_zone = CITY_TIME_ZONES[city].key
    return store


def build_stock(store: Store, random: Random, now: datetime) -> list[StoreBrand]:
    variant_count = 20 if store.type is StoreType.ONLINE else random.randint(3, 9)
    slugs = random.sample(STOCKED_SLUGS, variant_count)
    if store.type is StoreType.TEA_SHOP:
        slugs = sorted({*slugs, *STAPLE_SLUGS})
    return [
        StoreBrand(
            store_id=store.id,
            variant_id=derive_variant_id(slug),
            confirmed_at=now - timedelta(days=random.randint(1, 28)),
        )
        for slug in slugs
    ]


async def assign_checkin_stores(context: DemoContext, stores: list[Store]) -> None:
    """Each city's drinkers buy what it carries from that city's first store."""
    for city in CITY_IDS:
        store = next(store for store in stores if store.city_name == city)
        await context.db_session.execute(
            update(Post)
            .where(
                IS_CHECKIN,
                Post.author_id.in_(user.id for user in DEMO_USERS if user.city == city),
                Post.variant_id == StoreBrand.variant_id,
                StoreBrand.store_id == store.id,
            )
            .values(store_id=store.id)
        )


async def create_demo_stores(context: DemoContext) -> None:
    random = Random("stores")
    with Path(__file__).with_name("stores.csv").open(encoding="utf-8", newline="") as file:
        stores = [build_store(row, random, context.now) for row in csv.DictReader(file)]
    context.db_session.add_all(stores)
    await context.db_session.flush()
    for store in stores:
        context.db_session.add_all(build_stock(store, random, context.now))
    await assign_checkin_stores(context, stores)
