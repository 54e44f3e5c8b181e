import pytest
from httpx import Request
from PIL import Image

from mateada.media.uploads import UPLOAD_LIMIT
from tests.media.factories import (
    build_photo,
    build_video,
    create_media,
    encode_image,
    list_stored_files,
    post_media,
)

MEGABYTE = 1024 * 1024
INVALID_FILES = {
    "empty": (lambda: b"", 422, "file_empty"),
    "text": (lambda: b"not a photo", 415, "unsupported_file_type"),
    "gif": (lambda: build_photo(image_format="GIF"), 415, "unsupported_file_type"),
    "heic": (lambda: b"\0\0\0\x18ftypheic" + bytes(64), 415, "unsupported_file_type"),
    "mjpeg": (lambda: build_video().replace(b"avc1", b"jpeg"), 415, "unsupported_file_type"),
    "truncated jpeg": (lambda: build_photo((640, 480))[:-2000], 422, "file_corrupt"),
    "truncated png": (lambda: build_photo(image_format="PNG")[:-60], 422, "file_corrupt"),
    "truncated webp": (lambda: build_photo(image_format="WEBP")[:-30], 422, "file_corrupt"),
    "truncated video": (lambda: build_video()[:600], 422, "file_corrupt"),
    "large photo": (lambda: build_photo().ljust(10 * MEGABYTE + 1), 413, "photo_too_large"),
    "large video": (lambda: build_video().ljust(50 * MEGABYTE + 1), 413, "video_too_large"),
    "81 megapixels": (
        lambda: encode_image(Image.new("1", (9000, 9000)), "PNG"),
        413,
        "resolution_too_high",
    ),
}


async def test_upload_returns_id_and_url(client, user):
    response = await post_media(client, user, build_photo())

    media = response.json()
    assert response.status_code == 201
    assert (media["url"], media["type"]) == (f"/media/{media['id']}", "photo")


async def test_original_file_is_not_kept(client, user, settings):
    await create_media(client, user)

    assert list_stored_files(settings, user) == ["full", "thumbnail"]


async def test_photo_of_exactly_10_mb_is_accepted(client, user):
    response = await post_media(client, user, build_photo().ljust(10 * MEGABYTE))

    assert response.status_code == 201


@pytest.mark.parametrize("case_name", INVALID_FILES)
async def test_invalid_file_is_refused_and_not_stored(client, user, settings, case_name):
    build_content, expected_status, expected_code = INVALID_FILES[case_name]

    response = await post_media(client, user, build_content())

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert list_stored_files(settings, user) == []


async def test_body_without_file_returns_422(client, user):
    response = await client.post("/media", data={"file": "text"}, headers=user.headers)

    assert (response.status_code, response.json()["fields"]) == (422, ["file"])


async def stream_photo(client, headers, on_read):
    """Calls `on_read` when the server starts to read the body."""
    request = Request("POST", "/media", files={"file": build_photo()})

    async def generate_body():
        on_read()
        yield request.read()

    headers = {"Content-Type": request.headers["Content-Type"], **headers}
    return await client.post("/media", content=generate_body(), headers=headers)


async def test_guest_is_refused_before_body_is_read(client):
    response = await stream_photo(client, {}, on_read=pytest.fail)

    assert response.status_code == 401


async def test_oversized_body_is_refused_before_it_is_read(client, user):
    headers = user.headers | {"Content-Length": str(60 * MEGABYTE)}

    response = await stream_photo(client, headers, on_read=pytest.fail)

    assert response.status_code == 413


async def test_upload_holds_no_database_connection_while_streaming(client, user, session_factory):
    pool = session_factory.kw["bind"].pool
    connection_counts = []

    await stream_photo(client, user.headers, lambda: connection_counts.append(pool.checkedout()))

    assert connection_counts == [0]


async def test_upload_101_in_an_hour_returns_429(app, client, user):
    for _ in range(100):
        await app.state.rate_limiter.count_attempt(UPLOAD_LIMIT, user.id)

    response = await post_media(client, user, build_photo())

    assert (response.status_code, response.headers["Retry-After"]) == (429, "3600")
