"""Re-encodes photos as upright sRGB JPEG files without metadata."""

from contextlib import suppress
from io import BytesIO
from pathlib import Path

from PIL import ExifTags, Image, ImageCms, ImageOps

from mateada.media.models import MediaSize
from mateada.media.validation import CorruptFileError, ResolutionError, validate_resolution

MAX_HEIGHT = 1600
# Lists crop a photo to their width, so only the width of a thumbnail is smaller.
MAX_WIDTHS = {MediaSize.FULL: 1600, MediaSize.THUMBNAIL: 800}
JPEG_QUALITY = 82


def convert_photo(source_path: Path, output_directory: Path) -> None:
    try:
        image = decode_photo(source_path)
    except Image.DecompressionBombError as error:
        raise ResolutionError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise CorruptFileError("the photo cannot be decoded") from error
    for size in MediaSize:
        save_jpeg(image, output_directory, size)


def decode_photo(source_path: Path) -> Image.Image:
    max_width = MAX_WIDTHS[MediaSize.FULL]
    with Image.open(source_path, formats=["JPEG", "PNG", "WEBP"]) as source:
        validate_resolution(*source.size)
        # Lets the JPEG decoder skip the detail that resizing discards.
        scale = min(max_width / source.width, MAX_HEIGHT / source.height)
        source.draft(None, (int(source.width * scale) + 1, int(source.height * scale) + 1))
        apply_orientation(source)
        image = convert_to_rgb(source)
    image.thumbnail((max_width, MAX_HEIGHT))
    if profile := source.info.get("icc_profile"):
        # An invalid or non-RGB profile is ignored, and the pixels are read as sRGB.
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            ImageCms.profileToProfile(image, BytesIO(profile), srgb_profile, inPlace=True)
    return image


def apply_orientation(image: Image.Image) -> None:
    # `exif_transpose` serializes the other tags again, and raises on one with a wrong type.
    exif = image.getexif()
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    ImageOps.exif_transpose(image, in_place=True)


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` clips 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256)
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return image.convert("RGB")


def save_jpeg(image: Image.Image, output_directory: Path, size: MediaSize) -> None:
    output = image.copy()
    output.thumbnail((MAX_WIDTHS[size], MAX_HEIGHT))
    output.info.clear()
    output.save(output_directory / size, "JPEG", quality=JPEG_QUALITY)
