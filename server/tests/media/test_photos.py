import pytest
from PIL import ExifTags, Image, ImageCms

from tests.media.factories import build_photo, convert_media, decode_image, encode_image


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_photo_is_stored_as_jpeg(client, user, image_format):
    response = await convert_media(client, user, build_photo(image_format=image_format))

    assert response.headers["Content-Type"] == "image/jpeg"
    assert decode_image(response).format == "JPEG"


@pytest.mark.parametrize(
    ("source_dimensions", "size", "expected_dimensions"),
    [
        ((4000, 3000), "full", (1600, 1200)),
        ((1000, 2000), "full", (800, 1600)),
        ((4000, 3000), "thumbnail", (800, 600)),
        ((640, 480), "full", (640, 480)),
        ((8000, 1), "full", (1600, 1)),
    ],
)
async def test_photo_is_only_scaled_down(
    client, user, source_dimensions, size, expected_dimensions
):
    response = await convert_media(client, user, build_photo(source_dimensions), size)

    assert decode_image(response).size == expected_dimensions


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_photo_is_rotated_by_exif_orientation(client, user, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    photo = build_photo((64, 48), image_format, exif=exif)

    image = decode_image(await convert_media(client, user, photo))

    assert image.size == (48, 64)
    assert image.getpixel((40, 8)) == pytest.approx((255, 0, 0), abs=8)


async def test_mistyped_exif_tag_does_not_prevent_rotation(client, user):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera"})
    # Renames the text tag Make to XResolution, which must be a number.
    mistyped_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")

    response = await convert_media(client, user, build_photo((64, 48), exif=mistyped_exif))

    assert decode_image(response).size == (48, 64)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_photo_has_no_metadata(client, user, size):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (41.0, 23.0, 0.0)}
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    photo = build_photo(exif=exif, comment="At home", xmp=b"<x:xmpmeta/>", icc_profile=profile)

    image = decode_image(await convert_media(client, user, photo, size))

    assert [key for key in image.info if not key.startswith("jfif")] == []


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_color"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", (255, 255, 255)),
        ("P", (255, 0, 0), "PNG", (255, 0, 0)),
        ("I;16", 32768, "PNG", (128, 128, 128)),
        ("CMYK", (0, 255, 255, 0), "JPEG", (255, 0, 0)),
    ],
)
async def test_color_mode_is_converted(client, user, mode, color, image_format, expected_color):
    photo = encode_image(Image.new(mode, (16, 16), color), image_format)

    image = decode_image(await convert_media(client, user, photo))

    assert image.getpixel((8, 8)) == pytest.approx(expected_color, abs=3)


async def test_invalid_color_profile_is_ignored(client, user):
    response = await convert_media(client, user, build_photo(icc_profile=b"invalid"))

    assert decode_image(response).getpixel((8, 8)) == pytest.approx((255, 0, 0), abs=8)
