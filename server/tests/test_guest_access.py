"""Every route of the OpenAPI file refuses a guest, unless `PUBLIC_ROUTES` lists it."""

import json
import re
from pathlib import Path
from uuid import uuid4

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"
ROUTES = [
    f"{method.upper()} {path}"
    for path, operations in json.loads(OPENAPI_PATH.read_text())["paths"].items()
    for method in operations
]
PUBLIC_ROUTES = {
    "GET /health",
    "GET /operator",
    "POST /auth/signup",
    "POST /auth/login",
    "POST /auth/reset-codes",
    "POST /auth/password-reset",
    "GET /brands",
    "GET /brands/{brand_id}",
    "GET /variants/{variant_id}",
    "GET /variants/{variant_id}/axes",
    "GET /variants/{variant_id}/reviews",
    "GET /variants/{variant_id}/similar",
    "GET /quiz/suggestions",
    "GET /posts/{post_id}",
    "GET /posts/{post_id}/comments",
    "GET /posts/{post_id}/reactions",
    "GET /media/{media_id}",
    "GET /users/{user_id}",
    "GET /users/{user_id}/badges",
    "GET /users/{user_id}/calendar",
    "GET /users/{user_id}/checkins",
    "GET /users/{user_id}/reviews",
    "GET /cities",
    "GET /cities/suggestions",
    "GET /stores",
    "GET /stores/duplicates",
    "GET /stores/nearest",
    "GET /stores/{store_id}",
    "GET /invite/ronda",
    "GET /rondas",
    "GET /rondas/{ronda_id}",
}


async def is_guest_refused(client, route):
    method, path = route.split()
    response = await client.request(method, re.sub(r"{\w+}", str(uuid4()), path))
    return response.status_code == 401 and response.json()["code"] == "authentication_required"


async def test_only_public_routes_accept_guest(client):
    open_routes = {route for route in ROUTES if not await is_guest_refused(client, route)}

    assert open_routes == PUBLIC_ROUTES
