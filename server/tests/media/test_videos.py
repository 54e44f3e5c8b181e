from io import BytesIO

import av
import pytest

from tests.media.factories import build_video, convert_media, create_media, decode_image, post_media


def open_video(response):
    return av.open(BytesIO(response.raise_for_status().content))


@pytest.mark.parametrize(
    ("container_format", "codec", "expected_content_type"),
    [("mp4", "h264", "video/mp4"), ("mov", "h264", "video/mp4"), ("webm", "vp8", "video/webm")],
)
async def test_type_comes_from_content(
    client, user, container_format, codec, expected_content_type
):
    video = build_video(container_format=container_format, codec=codec)

    response = await convert_media(client, user, video)

    assert response.headers["Content-Type"] == expected_content_type


async def test_video_within_duration_tolerance_is_accepted(client, user):
    media = await create_media(client, user, build_video(30.4))

    assert (media["type"], media["durationSeconds"]) == ("video", 30.4)


async def test_video_above_duration_tolerance_returns_422(client, user):
    response = await post_media(client, user, build_video(30.6))

    assert (response.status_code, response.json()["code"]) == (422, "video_too_long")


async def test_duration_is_measured_when_header_has_none(client, user):
    video = build_video(31, container_format="webm", codec="vp8", options={"live": "1"})

    response = await post_media(client, user, video)

    assert (response.status_code, response.json()["code"]) == (422, "video_too_long")


async def test_video_has_no_metadata(client, user):
    source = build_video(metadata={"location": "+41.3870+002.1700/", "title": "At home"})

    with open_video(await convert_media(client, user, source)) as video:
        assert set(video.metadata) == {
            "major_brand",
            "minor_version",
            "compatible_brands",
            "encoder",
        }


async def test_video_keeps_rotation(client, user):
    with open_video(await convert_media(client, user, build_video(rotation=-90))) as video:
        assert next(video.decode(video=0)).rotation == -90


async def test_video_keeps_audio(client, user):
    with open_video(await convert_media(client, user, build_video(has_audio=True))) as video:
        assert [stream.type for stream in video.streams] == ["video", "audio"]


async def test_hevc_video_has_codec_tag_for_apple_players(client, user):
    with open_video(await convert_media(client, user, build_video(codec="hevc"))) as video:
        assert video.streams.video[0].codec_tag == "hvc1"


async def test_index_precedes_packets(client, user):
    content = (await convert_media(client, user, build_video())).content

    assert content.index(b"moov") < content.index(b"mdat")


async def test_poster_is_upright(client, user):
    response = await convert_media(client, user, build_video(rotation=-90), "thumbnail")

    poster = decode_image(response)
    assert response.headers["Content-Type"] == "image/jpeg"
    assert poster.size == (48, 64)
    assert poster.getpixel((40, 8)) == pytest.approx((255, 0, 0), abs=8)


async def test_video_truncated_after_its_index_returns_422(client, user):
    content = (await convert_media(client, user, build_video(10))).content

    response = await post_media(client, user, content[:-500])

    assert (response.status_code, response.json()["code"]) == (422, "file_corrupt")
