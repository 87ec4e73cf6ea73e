import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms, TiffTags

from app.photos.images import InvalidImageError, sanitize_image
from tests.photos.builders import build_image


def open_sanitized_image(content):
    return Image.open(BytesIO(sanitize_image(content)))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_gps_position_is_removed(image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (9.0, 43.0, 0.0)}

    image = open_sanitized_image(build_image(image_format, exif=exif))

    assert (image.format, dict(image.getexif())) == ("JPEG", {})


def test_comment_xmp_and_trailing_bytes_are_removed():
    content = build_image(comment="private", xmp=b"<x>private</x>") + b"private"

    assert b"private" not in sanitize_image(content)


def test_orientation_is_applied_to_the_pixels():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert open_sanitized_image(build_image(size=(40, 20), exif=exif)).size == (20, 40)


@pytest.mark.parametrize(
    ("empty_tag", "expected_size"),
    [(ExifTags.Base.ResolutionUnit, (20, 40)), (ExifTags.Base.Orientation, (40, 20))],
)
def test_photo_with_an_empty_exif_tag_is_accepted(empty_tag, expected_size):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.ResolutionUnit: 2})
    entry_with_one_value = struct.pack(">HHL", empty_tag, TiffTags.SHORT, 1)
    entry_without_values = struct.pack(">HHL", empty_tag, TiffTags.SHORT, 0)
    malformed_exif = exif.tobytes().replace(entry_with_one_value, entry_without_values)

    image = open_sanitized_image(build_image(size=(40, 20), exif=malformed_exif))

    assert image.size == expected_size


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize("tiff_header", [b"II*\0", b"not TIFF"], ids=["truncated", "invalid"])
def test_photo_with_a_malformed_exif_header_is_accepted(image_format, tiff_header):
    content = build_image(image_format, size=(40, 20), exif=b"Exif\0\0" + tiff_header)

    assert open_sanitized_image(content).size == (40, 20)


def test_colour_profile_is_kept():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    assert open_sanitized_image(build_image(icc_profile=profile)).info["icc_profile"] == profile


def test_transparency_becomes_white():
    content = build_image("PNG", mode="RGBA", colour=(0, 0, 0, 0))

    assert open_sanitized_image(content).getpixel((0, 0)) == (255, 255, 255)


def test_large_photo_is_reduced():
    assert open_sanitized_image(build_image(size=(4000, 3000))).size == (2560, 1920)


def test_small_file_with_too_many_pixels_is_refused():
    with pytest.raises(InvalidImageError, match="pixels"):
        sanitize_image(build_image("PNG", mode="1", size=(8000, 8000)))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg></svg>", id="SVG"),
        pytest.param(build_image("TIFF"), id="TIFF"),
        pytest.param(build_image(size=(400, 400))[:-500], id="truncated JPEG"),
        pytest.param(build_image("PNG", size=(400, 400))[:-500], id="truncated PNG"),
    ],
)
def test_other_content_is_refused(content):
    with pytest.raises(InvalidImageError, match="not a complete"):
        sanitize_image(content)
