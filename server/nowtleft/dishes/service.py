from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select

from nowtleft.api.pagination import Page, fetch_page
from nowtleft.clock import get_now
from nowtleft.database import db
from nowtleft.dishes.allergens import validate_dietary_tags
from nowtleft.dishes.models import Allergen, DietaryTag, Dish
from nowtleft.dishes.schemas import DishSchema
from nowtleft.dishes.signals import dish_changed
from nowtleft.errors import NotFoundError
from nowtleft.photos.storage import PhotoKind, delete_photo
from nowtleft.realtime.events import publish_to_vendor
from nowtleft.vendors.service import lock_existing_vendor

dish_schema = DishSchema()


def select_menu(vendor_id: UUID) -> Select[Dish]:
    return select(Dish).where(Dish.vendor_id == vendor_id, ~Dish.archived)


def list_dishes(vendor_id: UUID, limit: int, cursor: str | None) -> Page[Dish]:
    sort_columns = [Dish.listing_count, Dish.created_at, Dish.id]
    return fetch_page(select_menu(vendor_id), sort_columns, limit, cursor, is_descending=True)


def get_dish(vendor_id: UUID, dish_id: UUID) -> Dish:
    """Return the dish even if it is archived."""
    dish = db.session.get(Dish, dish_id)
    if dish is None or dish.vendor_id != vendor_id:
        raise NotFoundError("dish")
    return dish


def lock_dishes(vendor_id: UUID, dish_ids: Iterable[UUID]) -> dict[UUID, Dish]:
    """Lock and reload those of dish_ids that are on the vendor's menu."""
    statement = (
        select_menu(vendor_id)
        .where(Dish.id.in_(dish_ids))
        .order_by(Dish.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {dish.id: dish for dish in db.session.scalars(statement)}


def lock_dish(vendor_id: UUID, dish_id: UUID) -> Dish:
    dish = lock_dishes(vendor_id, [dish_id]).get(dish_id)
    if dish is None:
        raise NotFoundError("dish")
    return dish


def publish_dish(dish: Dish) -> None:
    publish_to_vendor(dish.vendor_id, "dish:update", dish_schema.dump(dish))


def record_dish_change(dish: Dish) -> None:
    dish.version += 1
    publish_dish(dish)


def assign_values(dish: Dish, values: dict[str, Any]) -> None:
    """Set the attributes in values, then deduplicate, order and check the tags and allergens."""
    for name, value in values.items():
        setattr(dish, name, value)
    dish.dietary_tags = [tag for tag in DietaryTag if tag in dish.dietary_tags]
    dish.allergens = [allergen for allergen in Allergen if allergen in dish.allergens]
    validate_dietary_tags(dish.dietary_tags, dish.allergens)


def create_dish(vendor_id: UUID, values: dict[str, Any], idempotency_key: str | None) -> Dish:
    lock_existing_vendor(vendor_id)
    if idempotency_key:
        statement = select(Dish).filter_by(vendor_id=vendor_id, idempotency_key=idempotency_key)
        if existing_dish := db.session.scalar(statement):
            return existing_dish
    dish = Dish(
        vendor_id=vendor_id, dietary_tags=[], idempotency_key=idempotency_key, created_at=get_now()
    )
    assign_values(dish, values)
    db.session.add(dish)
    db.session.flush()
    publish_dish(dish)
    return dish


def update_dish(dish: Dish, values: dict[str, Any]) -> Dish:
    """Edit a locked dish."""
    assign_values(dish, values)
    record_dish_change(dish)
    dish_changed.send(dish)
    return dish


def replace_dish_photo(dish: Dish, photo_id: UUID | None) -> Dish:
    """Give a locked dish the saved photo photo_id, or no photo, and delete its previous one."""
    if dish.photo_id:
        delete_photo(PhotoKind.DISH, dish.photo_id)
    return update_dish(dish, {"photo_id": photo_id})


def remove_dish(dish: Dish, *, is_referenced: bool) -> None:
    """Take a locked dish off the menu. Its row and photo remain only if is_referenced."""
    dish.archived = True
    record_dish_change(dish)
    if not is_referenced:
        if dish.photo_id:
            delete_photo(PhotoKind.DISH, dish.photo_id)
        db.session.delete(dish)
