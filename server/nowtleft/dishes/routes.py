from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from nowtleft.api.idempotency import IdempotencyHeaderSchema
from nowtleft.api.pagination import Page, PageQuerySchema
from nowtleft.auth.guards import get_current_vendor, vendor_required
from nowtleft.database import transaction
from nowtleft.dishes import service
from nowtleft.dishes.models import Dish
from nowtleft.dishes.schemas import (
    DishPageSchema,
    DishPhotoRequestSchema,
    DishRequestSchema,
    DishSchema,
    DishUpdateRequestSchema,
)
from nowtleft.photos.processing import process_photo
from nowtleft.photos.storage import PhotoKind, save_photo
from nowtleft.photos.uploads import accept_photos

blueprint = Blueprint("dishes", __name__, url_prefix="/dishes")


@blueprint.get("")
@vendor_required
@blueprint.arguments(PageQuerySchema(), location="query")
@blueprint.response(200, DishPageSchema)
def list_dishes(query: dict[str, Any]) -> Page[Dish]:
    """List the menu, most-listed dish first"""
    return service.list_dishes(get_current_vendor().id, **query)


@blueprint.post("")
@vendor_required
@blueprint.arguments(DishRequestSchema())
@blueprint.arguments(IdempotencyHeaderSchema(), location="headers")
@blueprint.response(201, DishSchema)
@transaction()
def create_dish(body: dict[str, Any], headers: dict[str, Any]) -> Dish:
    """Add a dish"""
    return service.create_dish(get_current_vendor().id, body, **headers)


@blueprint.get("/<uuid:dish_id>")
@vendor_required
@blueprint.response(200, DishSchema)
def get_dish(dish_id: UUID) -> Dish:
    """Get a dish, even an archived one"""
    return service.get_dish(get_current_vendor().id, dish_id)


@blueprint.patch("/<uuid:dish_id>")
@vendor_required
@blueprint.arguments(DishUpdateRequestSchema(partial=True))
@blueprint.response(200, DishSchema)
@transaction()
def update_dish(body: dict[str, Any], dish_id: UUID) -> Dish:
    """Edit a dish

    The edit reaches its unended listings at once, except that they keep their price, menu price
    and description.
    """
    return service.update_dish(service.lock_dish(get_current_vendor().id, dish_id), body)


@blueprint.put("/<uuid:dish_id>/photo")
@vendor_required
@accept_photos(1)
@blueprint.arguments(DishPhotoRequestSchema(), location="files")
@blueprint.response(200, DishSchema)
@transaction()
def set_dish_photo(files: dict[str, Any], dish_id: UUID) -> Dish:
    """Set or replace a dish's photo"""
    photo_id = save_photo(PhotoKind.DISH, process_photo(files["photo"], "photo"))
    return service.replace_dish_photo(service.lock_dish(get_current_vendor().id, dish_id), photo_id)


@blueprint.delete("/<uuid:dish_id>/photo")
@vendor_required
@blueprint.response(200, DishSchema)
@transaction()
def remove_dish_photo(dish_id: UUID) -> Dish:
    """Remove a dish's photo"""
    return service.replace_dish_photo(service.lock_dish(get_current_vendor().id, dish_id), None)
