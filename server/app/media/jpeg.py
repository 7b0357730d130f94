from io import BytesIO
from threading import Lock

from PIL.JpegImagePlugin import JpegImageFile

from app.errors import ApiError, ErrorCode

MAX_JPEG_BYTES = 5 * 1024**2
# Bounds the decoder's memory. The app limits width and height to 1600 pixels.
MAX_EDGE_PIXELS = 4096

# A small progressive JPEG can take 130 MB to decode, so a worker decodes one file at a time.
decoder_lock = Lock()


def validate_jpeg(content: bytes) -> None:
    """Raise unless `content` is a complete JPEG."""
    try:
        with decoder_lock, JpegImageFile(BytesIO(content)) as image:
            if max(image.size) > MAX_EDGE_PIXELS:
                message = f"image width or height exceeds {MAX_EDGE_PIXELS} pixels"
                raise ApiError(ErrorCode.MEDIA_INVALID, message)
            # Decoding at the smallest scale still reads all data, so it detects truncation.
            image.draft("L", (1, 1))
            image.load()
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(ErrorCode.MEDIA_INVALID, "request body is not a complete JPEG") from error


def is_valid_jpeg(content: bytes) -> bool:
    try:
        validate_jpeg(content)
    except ApiError:
        return False
    return True
