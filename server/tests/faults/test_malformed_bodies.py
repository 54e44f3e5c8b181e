"""Bodies that no OpenAPI schema describes."""

import pytest
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from tests.media.factories import build_photo, build_video, post_media

MULTIPART_TYPE = "multipart/form-data; boundary=x"
FILES = {
    "jpeg": build_photo(),
    "png": build_photo(image_format="PNG"),
    "webp": build_photo(image_format="WEBP"),
    "mp4": build_video(has_audio=True),
    "webm": build_video(container_format="webm", codec="libvpx"),
}


@pytest.mark.parametrize("file_type", FILES)
@hypothesis_settings(
    max_examples=40,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(generator=st.randoms(use_true_random=True))
async def test_corrupted_file_causes_no_server_error(client, user, file_type, generator):
    content = bytearray(FILES[file_type])
    for index in generator.sample(range(len(content)), generator.randint(1, 8)):
        content[index] = generator.randrange(256)

    response = await post_media(client, user, bytes(content))

    assert response.status_code in (201, 413, 415, 422)


@pytest.mark.parametrize(
    ("path", "content_type", "content"),
    [
        pytest.param("/reviews", "application/json", b"\xff\xfe{", id="invalid encoding"),
        pytest.param("/reviews", "application/json", b"[" * 20_000, id="deep nesting"),
        pytest.param("/reviews", "application/json", b"9" * 20_000, id="long integer"),
        pytest.param("/reviews", "text/plain", b"\xff", id="wrong content type"),
        pytest.param("/media", "multipart/form-data", b"--x--", id="no boundary"),
        pytest.param("/media", MULTIPART_TYPE, b"--x\r\n\x00\r\n", id="invalid part header"),
        pytest.param("/media", MULTIPART_TYPE, b"--x\r\n", id="truncated part"),
    ],
)
async def test_malformed_body_is_refused(client, user, path, content_type, content):
    headers = user.headers | {"Content-Type": content_type}

    response = await client.post(path, content=content, headers=headers)

    assert response.status_code in (400, 422)
