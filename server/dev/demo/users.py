import csv
from datetime import timedelta
from pathlib import Path
from uuid import UUID
from zoneinfo import ZoneInfo

import bcrypt
from pydantic import BaseModel

from dev.demo.context import DemoContext, derive_demo_id
from mateada.auth.passwords import digest_password
from mateada.users.models import Language, User

DEMO_PASSWORD = "mateada-demo"
# The minimum cost keeps demo logins fast in tests.
DEMO_PASSWORD_HASH = bcrypt.hashpw(digest_password(DEMO_PASSWORD), bcrypt.gensalt(4)).decode()
DEMO_LOGINS = {"drinker": "lucia@example.com", "moderator": "marta@example.com"}
HISTORY_DAY_COUNT = 120
CITY_TIME_ZONES = {
    "Barcelona": ZoneInfo("Europe/Madrid"),
    "Berlin": ZoneInfo("Europe/Berlin"),
    "Buenos Aires": ZoneInfo("America/Argentina/Buenos_Aires"),
    "Montevideo": ZoneInfo("America/Montevideo"),
    "New York": ZoneInfo("America/New_York"),
    "Porto Alegre": ZoneInfo("America/Sao_Paulo"),
}


class DemoUser(BaseModel):
    key: str
    display_name: str
    language: Language
    city: str
    favorite_variant_slug: str
    bio: str

    @property
    def id(self) -> UUID:
        return derive_demo_id(self.key)

    @property
    def email(self) -> str:
        return f"{self.key}@example.com"


def read_demo_users() -> list[DemoUser]:
    with Path(__file__).with_name("users.csv").open(encoding="utf-8", newline="") as file:
        return [DemoUser.model_validate(row) for row in csv.DictReader(file)]


DEMO_USERS = read_demo_users()


async def create_demo_users(context: DemoContext) -> None:
    context.db_session.add_all(
        User(
            id=user.id,
            email=user.email,
            password_hash=DEMO_PASSWORD_HASH,
            display_name=user.display_name,
            bio=user.bio,
            language=user.language,
            is_moderator=user.email == DEMO_LOGINS["moderator"],
            created_at=context.now - timedelta(days=HISTORY_DAY_COUNT + 1 + index),
        )
        for index, user in enumerate(DEMO_USERS)
    )
    await context.db_session.flush()
