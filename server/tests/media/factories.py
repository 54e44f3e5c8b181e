from io import BytesIO

import av
from PIL import Image

FRAME_RATE = 10
SAMPLE_RATE = 8000


def draw_image(size):
    """Red on the left and blue on the right, so that a rotation is detectable."""
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, size[0] // 2, size[1]))
    return image


def encode_image(image, image_format, **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def build_photo(size=(64, 48), image_format="JPEG", **options):
    return encode_image(draw_image(size), image_format, **options)


def build_video(
    seconds=1,
    *,
    container_format="mp4",
    codec="h264",
    rotation=0,
    metadata=None,
    has_audio=False,
    options=None,
):
    buffer = BytesIO()
    with av.open(buffer, "w", container_format, options) as output:
        output.metadata.update(metadata or {})
        stream = output.add_stream(codec, FRAME_RATE, width=64, height=48)
        stream.set_display_rotation(rotation)
        if has_audio:
            add_silence(output, seconds)
        for _ in range(round(seconds * FRAME_RATE)):
            output.mux(stream.encode(av.VideoFrame.from_image(draw_image((64, 48)))))
        output.mux(stream.encode())
    return buffer.getvalue()


def add_silence(output, seconds):
    stream = output.add_stream("aac", SAMPLE_RATE, layout="mono")
    frame = av.AudioFrame("fltp", "mono", seconds * SAMPLE_RATE)
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0
    output.mux([*stream.encode(frame), *stream.encode()])


async def post_media(client, user, content):
    """The declared name and type are always those of a JPEG: the server must ignore them."""
    files = {"file": ("upload.jpg", content, "image/jpeg")}
    return await client.post("/media", files=files, headers=user.headers)


async def create_media(client, user, content=None):
    response = await post_media(client, user, content or build_photo())
    return response.raise_for_status().json()


async def convert_media(client, user, content, size="full"):
    """Uploads `content`, and returns the response that downloads it."""
    media = await create_media(client, user, content)
    return await client.get(media["url"], params={"size": size}, headers=user.headers)


def decode_image(response):
    return Image.open(BytesIO(response.raise_for_status().content))


def list_stored_files(settings, user):
    """The names of the user's files, and of every unpublished file."""
    directories = [settings.media_directory / name for name in (str(user.id), "staging")]
    return sorted(path.name for directory in directories for path in directory.glob("*/*"))
