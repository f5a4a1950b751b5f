"""Turns an uploaded photo into an upright, resized JPEG without metadata."""

import os
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener
from werkzeug.datastructures import FileStorage

from nowtleft.errors import FieldError
from nowtleft.thread_pool import run_in_thread_pool

MAXIMUM_PHOTO_MEGABYTES = 20
MAXIMUM_PHOTO_BYTES = MAXIMUM_PHOTO_MEGABYTES * 1024 * 1024
MAXIMUM_MEGAPIXELS = 64
OUTPUT_SIZE_PIXELS = 1280
OUTPUT_QUALITY = 82
REDUCING_GAP = 1.5
"""With this value a 12-megapixel JPEG is decoded at half size. With the default of 2 it is not."""
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]

register_heif_opener()


def process_photo(upload: FileStorage, field_name: str) -> bytes:
    if upload.stream.seek(0, os.SEEK_END) > MAXIMUM_PHOTO_BYTES:
        raise FieldError(field_name, f"Choose a photo under {MAXIMUM_PHOTO_MEGABYTES} MB.")
    try:
        return run_in_thread_pool(lambda: convert_to_jpeg(upload.stream))
    except Image.DecompressionBombError:
        message = f"Choose a photo under {MAXIMUM_MEGAPIXELS} megapixels."
    except UnidentifiedImageError:
        message = "That file isn't a photo we can use. Choose a JPEG, PNG, WebP or HEIC."
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError):
        message = "That photo is damaged. Please choose another."
    raise FieldError(field_name, message)


def convert_to_jpeg(stream: IO[bytes]) -> bytes:
    with Image.open(stream, formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > MAXIMUM_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError(f"size={source.size} exceeds MAXIMUM_MEGAPIXELS")
        source.thumbnail((OUTPUT_SIZE_PIXELS, OUTPUT_SIZE_PIXELS), reducing_gap=REDUCING_GAP)
        upright = ImageOps.exif_transpose(source).convert("RGBA")
        # The colour profile is kept, since wide-gamut phone photos look washed out without it.
        color_profile = source.info.get("icc_profile") if source.mode == "RGB" else None
    # A new image carries no metadata, and gives transparent pixels a white background.
    flattened = Image.new("RGB", upright.size, "white")
    flattened.paste(upright, mask=upright)
    output = BytesIO()
    flattened.save(output, "JPEG", quality=OUTPUT_QUALITY, icc_profile=color_profile)
    return output.getvalue()
