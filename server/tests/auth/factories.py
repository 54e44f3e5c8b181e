import re

NEW_PASSWORD = "yerba sin palo"


async def post_login(client, email, password):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def put_password(client, user, **overrides):
    body = {"password": user.password, "newPassword": NEW_PASSWORD, **overrides}
    return await client.put("/me/password", json=body, headers=user.headers)


async def post_code_request(client, email):
    return await client.post("/auth/reset-codes", json={"email": email})


async def request_reset_code(client, sent_emails, user):
    (await post_code_request(client, user.email)).raise_for_status()
    return re.search(r"^\d{8}$", sent_emails[-1].body, re.MULTILINE).group()


async def post_reset(client, user, code, **overrides):
    body = {"email": user.email, "code": code, "newPassword": NEW_PASSWORD, **overrides}
    return await client.post("/auth/password-reset", json=body)


def get_session_headers(response):
    return {"Authorization": f"Bearer {response.raise_for_status().json()['token']}"}
