from io import BytesIO

import pytest
from PIL import ExifTags, Image
from werkzeug.datastructures import FileStorage

from nowtleft.errors import FieldError
from nowtleft.photos.processing import process_photo
from tests.images import create_image_bytes


def process_bytes(content):
    upload = FileStorage(BytesIO(content), "photo.jpg", content_type="image/jpg")
    return Image.open(BytesIO(process_photo(upload, "photo")))


def create_rotated_photo():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    return create_image_bytes(size=(4000, 3000), exif=exif, comment="private")


def test_rotated_photo_is_upright_and_resized():
    assert process_bytes(create_rotated_photo()).size == (960, 1280)


def test_metadata_is_removed():
    photo = process_bytes(create_rotated_photo())

    assert not photo.getexif()
    assert "comment" not in photo.info


@pytest.mark.parametrize("image_format", ["PNG", "WEBP", "HEIF"])
def test_mislabelled_photo_is_converted_to_jpeg(image_format):
    assert process_bytes(create_image_bytes(image_format)).format == "JPEG"


def test_transparent_pixels_become_white():
    content = create_image_bytes("PNG", mode="RGBA", color=(0, 0, 0, 0))

    assert process_bytes(content).getpixel((0, 0)) == (255, 255, 255)


def test_50_megapixel_photo_is_accepted():
    assert process_bytes(create_image_bytes(size=(8192, 6144))).size == (1280, 960)


def test_text_file_is_refused():
    with pytest.raises(FieldError, match="isn't a photo"):
        process_bytes(b"Leek soup")


def test_truncated_jpeg_is_refused():
    with pytest.raises(FieldError, match="damaged"):
        process_bytes(create_image_bytes(size=(800, 600))[:2000])


@pytest.mark.parametrize("size", [(9000, 8000), (20_000, 10_000)])
def test_photo_over_the_pixel_limit_is_refused(size):
    with pytest.raises(FieldError, match="64 megapixels"):
        process_bytes(create_image_bytes("PNG", size, mode="1", color=0))


def test_photo_over_the_byte_limit_is_refused():
    with pytest.raises(FieldError, match="20 MB"):
        process_bytes(create_image_bytes() + bytes(20 * 1024 * 1024))
