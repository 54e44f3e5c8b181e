"""Copies a video's picture and sound, without re-encoding, into a file without metadata."""

import errno
from dataclasses import dataclass
from pathlib import Path

import av
from av.container import InputContainer, OutputContainer
from av.stream import Stream

from mateada.core.errors import InvalidInputError, UnsupportedMediaTypeError
from mateada.media.models import MediaSize
from mateada.media.photos import save_jpeg
from mateada.media.validation import CorruptFileError, validate_resolution

MAX_DURATION_SECONDS = 30
DURATION_TOLERANCE_SECONDS = 0.5
# Other demuxers, such as those for playlists, open the files and URLs that an upload names.
INPUT_OPTIONS = {"format_whitelist": "mov,matroska,webm"}
OUTPUT_FORMATS = {"h264": "mp4", "hevc": "mp4", "mpeg4": "mp4", "vp8": "webm", "vp9": "webm"}
# faststart puts the index first, so that playback starts before the download ends.
OUTPUT_OPTIONS = {"mp4": {"movflags": "+faststart"}, "webm": {}}
# FFmpeg reports corrupt input with other error numbers, such as EIO.
STORAGE_ERROR_NUMBERS = {errno.ENOSPC, errno.EDQUOT, errno.EROFS}


@dataclass(frozen=True)
class VideoProperties:
    content_type: str
    duration_seconds: float


def convert_video(source_path: Path, output_directory: Path) -> VideoProperties:
    output_path = output_directory / MediaSize.FULL
    try:
        with open_video(source_path) as source:
            output_format = select_output_format(source)
            options = OUTPUT_OPTIONS[output_format]
            with av.open(output_path, "w", output_format, options) as output:
                duration_seconds = copy_packets(source, output)
        save_poster(output_path, output_directory)
    except av.FFmpegError as error:
        if error.errno in STORAGE_ERROR_NUMBERS:
            raise OSError(error.errno, error.strerror) from error
        raise CorruptFileError("the video cannot be decoded") from error
    return VideoProperties(f"video/{output_format}", round(duration_seconds, 2))


def open_video(path: Path) -> InputContainer:
    return av.open(path, "r", container_options=INPUT_OPTIONS, metadata_errors="ignore")


def select_output_format(source: InputContainer) -> str:
    codec_context = source.streams.video[0].codec_context if source.streams.video else None
    if codec_context is None or codec_context.name not in OUTPUT_FORMATS:
        raise UnsupportedMediaTypeError(
            "unsupported_file_type", f"file has no video stream in {', '.join(OUTPUT_FORMATS)}"
        )
    validate_resolution(codec_context.width, codec_context.height)
    return OUTPUT_FORMATS[codec_context.name]


def add_output_stream(output: OutputContainer, template: Stream) -> Stream:
    try:
        stream = output.add_stream_from_template(template)
    except ValueError as error:
        raise UnsupportedMediaTypeError("unsupported_file_type", str(error)) from error
    if template.codec_context.name == "hevc":
        # Apple's players refuse FFmpeg's default tag, hev1.
        stream.codec_tag = "hvc1"
    return stream


def copy_packets(source: InputContainer, output: OutputContainer) -> float:
    """Returns the duration, measured from the packets because a header can omit or misstate it."""
    # Further streams are dropped: phones record location and motion in them.
    streams: list[Stream] = [source.streams.video[0], *source.streams.audio[:1]]
    output_streams = {stream.index: add_output_stream(output, stream) for stream in streams}
    start_seconds = (source.start_time or 0) / av.time_base
    duration_seconds = 0.0
    for packet in source.demux(streams):
        if packet.is_corrupt:
            raise CorruptFileError(f"the packet after {duration_seconds:.1f} s is incomplete")
        if packet.pts is None:
            continue
        # A trimmed video keeps packets outside its playback range, flagged as discarded.
        if not packet.is_discard:
            end_seconds = float((packet.pts + (packet.duration or 0)) * packet.time_base)
            duration_seconds = max(duration_seconds, end_seconds - start_seconds)
        if duration_seconds > MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS:
            raise InvalidInputError(
                "video_too_long", f"video is longer than {MAX_DURATION_SECONDS} s"
            )
        packet.stream = output_streams[packet.stream.index]
        output.mux(packet)
    if duration_seconds < (source.duration or 0) / av.time_base - DURATION_TOLERANCE_SECONDS:
        raise CorruptFileError(f"the packets end early, at {duration_seconds:.1f} s")
    return duration_seconds


def save_poster(video_path: Path, output_directory: Path) -> None:
    with open_video(video_path) as video:
        frame = next(video.decode(video=0), None) if video.streams.video else None
    if frame is None:
        raise CorruptFileError("the video has no frame")
    poster = frame.to_image().rotate(frame.rotation, expand=True)  # type: ignore[no-untyped-call]
    save_jpeg(poster, output_directory, MediaSize.THUMBNAIL)
