import logging


async def test_health_returns_ok(client):
    response = await client.get("/health")

    assert response.json() == {"status": "ok"}


async def test_unknown_route_returns_error_body(client):
    response = await client.get("/unknown")

    assert response.json() == {"code": "not_found", "detail": "Not Found", "fields": []}


async def test_oversized_body_returns_413(client):
    response = await client.post("/auth/login", json={"email": "a" * 70_000})

    assert response.status_code == 413


async def test_validation_error_omits_rejected_value(client):
    body = {"email": "ana@example.com", "password": "secret", "displayName": "Ana"}

    response = await client.post("/auth/signup", json=body)

    assert response.status_code == 422
    assert "secret" not in response.text


def test_access_log_omits_query_string(app, caplog):
    logging.getLogger("uvicorn.access").warning("%s %s", "GET", "/brands?query=taragui")

    assert caplog.messages == ["GET /brands"]
