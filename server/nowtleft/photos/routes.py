from uuid import UUID

from flask import Response
from flask_smorest import Blueprint

from nowtleft.photos.storage import PhotoKind, create_photo_response

JPEG_SCHEMA = {"type": "string", "format": "binary"}

blueprint = Blueprint("photos", __name__, url_prefix="/photos")


@blueprint.get("/dishes/<uuid:photo_id>.jpg")
@blueprint.response(200, JPEG_SCHEMA, content_type="image/jpeg")
def get_dish_photo(photo_id: UUID) -> Response:
    """Get a dish's photo. A replacement has a new URL."""
    response = create_photo_response(PhotoKind.DISH, photo_id)
    response.headers["Cache-Control"] = "public, max-age=604800, immutable"
    return response
