"""The accepted file types and their limits."""

import re
from pathlib import Path

from mateada.core.errors import ContentTooLargeError, InvalidInputError, UnsupportedMediaTypeError
from mateada.media.models import MediaType

MEGABYTE = 1024 * 1024
MAX_BYTE_COUNTS = {MediaType.PHOTO: 10 * MEGABYTE, MediaType.VIDEO: 50 * MEGABYTE}
# A small file can decode to gigabytes.
MAX_PIXEL_COUNT = 65_000_000

SIGNATURE_LENGTH = 12
SIGNATURE_PATTERNS = {
    MediaType.PHOTO: rb"\xff\xd8\xff|\x89PNG|RIFF....WEBP",
    # HEIF and AVIF photos share the container format of MP4.
    MediaType.VIDEO: rb"....(ftyp(?!hei|hev|mif1|msf1|avi)|moov|mdat|wide)|\x1a\x45\xdf\xa3",
}


def detect_media_type(path: Path) -> MediaType:
    with path.open("rb") as file:
        signature = file.read(SIGNATURE_LENGTH)
    if not signature:
        raise InvalidInputError("file_empty", "file has 0 bytes")
    for media_type, pattern in SIGNATURE_PATTERNS.items():
        if re.match(pattern, signature, re.DOTALL):
            return media_type
    raise UnsupportedMediaTypeError(
        "unsupported_file_type", "file is not JPEG, PNG, WebP, MP4, QuickTime or WebM"
    )


def validate_file_size(path: Path, media_type: MediaType) -> None:
    byte_count = path.stat().st_size
    if byte_count > MAX_BYTE_COUNTS[media_type]:
        raise ContentTooLargeError(
            "photo_too_large" if media_type is MediaType.PHOTO else "video_too_large",
            f"{media_type} has {byte_count} bytes; the limit is {MAX_BYTE_COUNTS[media_type]}",
        )


class ResolutionError(ContentTooLargeError):
    def __init__(self) -> None:
        super().__init__("resolution_too_high", f"file has more than {MAX_PIXEL_COUNT} pixels")


class CorruptFileError(InvalidInputError):
    def __init__(self, cause: str) -> None:
        super().__init__("file_corrupt", f"file is truncated or corrupt: {cause}")


def validate_resolution(width: int, height: int) -> None:
    if width * height > MAX_PIXEL_COUNT:
        raise ResolutionError
