import struct
from io import BytesIO

from fastapi import status
from PIL import ExifTags, Image, ImageOps

from app.core.errors import ApiError, ErrorCode

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
# A small file can declare a huge image, and decoding takes 4 bytes a pixel.
MAX_PIXEL_COUNT = 52_000_000
MAX_STORED_SIZE = (2560, 2560)
JPEG_QUALITY = 88
UPRIGHT_ORIENTATION = 1


class InvalidImageError(ApiError):
    def __init__(self, detail: str) -> None:
        super().__init__(status.HTTP_422_UNPROCESSABLE_CONTENT, ErrorCode.INVALID_IMAGE, detail)


def read_orientation(image: Image.Image) -> int:
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation)
    except (IndexError, SyntaxError, ValueError, struct.error):  # The EXIF data is malformed.
        return UPRIGHT_ORIENTATION
    return orientation if isinstance(orientation, int) else UPRIGHT_ORIENTATION


def copy_upright_pixels(image: Image.Image) -> Image.Image:
    # A new image inherits no EXIF, XMP or comment. White replaces transparency, which JPEG lacks.
    pixels = image.convert("RGBA")
    copy = Image.new("RGB", image.size, "white")
    copy.paste(pixels, mask=pixels)
    # Transposing `image` itself would rewrite all of its EXIF, and raise on one malformed tag.
    copy.getexif()[ExifTags.Base.Orientation] = read_orientation(image)
    return ImageOps.exif_transpose(copy)


def encode_without_metadata(image: Image.Image) -> bytes:
    # The colour profile stays, because cardamom is graded by its colour.
    icc_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    output = BytesIO()
    copy_upright_pixels(image).save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)
    return output.getvalue()


def sanitize_image(content: bytes) -> bytes:
    """Return `content` as an upright JPEG without metadata, or raise `InvalidImageError`."""
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            image.thumbnail(MAX_STORED_SIZE)
            return encode_without_metadata(image)
    except Image.DecompressionBombError as error:
        raise InvalidImageError(f"file has more than {MAX_PIXEL_COUNT} pixels") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError("file is not a complete JPEG, PNG or WebP image") from error
