from io import BytesIO

from PIL import Image


def create_image_bytes(image_format="JPEG", size=(64, 48), mode="RGB", color="red", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()
