from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Numeric, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from nowtleft.database import Model, create_enum_type
from nowtleft.photos.storage import get_dish_photo_url


class Category(StrEnum):
    MAIN = "main"
    SMALL_PLATE = "small_plate"
    BAKERY = "bakery"
    PASTRY = "pastry"
    SUSHI = "sushi"
    SALAD = "salad"
    SANDWICH = "sandwich"
    DELI = "deli"
    SOUP = "soup"
    CATERING = "catering"


class DietaryTag(StrEnum):
    VEGAN = "vegan"
    VEGETARIAN = "vegetarian"
    GLUTEN_FREE = "gluten_free"


class Allergen(StrEnum):
    """The 14 allergens that UK law requires a food business to declare."""

    CELERY = "celery"
    GLUTEN = "gluten"
    CRUSTACEANS = "crustaceans"
    EGGS = "eggs"
    FISH = "fish"
    LUPIN = "lupin"
    MILK = "milk"
    MOLLUSCS = "molluscs"
    MUSTARD = "mustard"
    TREE_NUTS = "tree_nuts"
    PEANUTS = "peanuts"
    SESAME = "sesame"
    SOYA = "soya"
    SULPHITES = "sulphites"


class ListingFulfilment(StrEnum):
    COLLECT = "collect"
    DELIVERY = "delivery"
    BOTH = "both"


DEFAULT_CO2_PER_PORTION_KG = {
    Category.MAIN: Decimal("1.3"),
    Category.SMALL_PLATE: Decimal("0.6"),
    Category.BAKERY: Decimal("0.6"),
    Category.PASTRY: Decimal("0.2"),
    Category.SUSHI: Decimal("0.6"),
    Category.SALAD: Decimal("0.7"),
    Category.SANDWICH: Decimal("0.7"),
    Category.DELI: Decimal("0.9"),
    Category.SOUP: Decimal("0.2"),
    Category.CATERING: Decimal("1.3"),
}


class Dish(Model):
    __tablename__ = "dishes"
    __table_args__ = (UniqueConstraint("vendor_id", "idempotency_key"),)

    vendor_id: Mapped[UUID] = mapped_column(ForeignKey("vendors.id"))
    name: Mapped[str]
    category: Mapped[Category]
    dietary_tags: Mapped[list[DietaryTag]] = mapped_column(ARRAY(create_enum_type(DietaryTag)))
    allergens: Mapped[list[Allergen]] = mapped_column(ARRAY(create_enum_type(Allergen)))
    menu_price_pence: Mapped[int]
    photo_id: Mapped[UUID | None]
    default_description: Mapped[str] = mapped_column(default="")
    custom_co2_per_portion_kg: Mapped[Decimal | None] = mapped_column(Numeric(5, 2))
    archived: Mapped[bool] = mapped_column(default=False)
    version: Mapped[int] = mapped_column(default=1)
    idempotency_key: Mapped[str | None]
    created_at: Mapped[datetime]

    # Usage is stored at each post, so that reading it does not slow as history grows.
    listing_count: Mapped[int] = mapped_column(default=0)
    last_quantity: Mapped[int | None]
    last_price_pence: Mapped[int | None]
    last_fulfilment: Mapped[ListingFulfilment | None]
    last_duration_minutes: Mapped[int | None]

    @property
    def photo_url(self) -> str | None:
        return get_dish_photo_url(self.photo_id) if self.photo_id else None

    @property
    def co2_per_portion_kg(self) -> Decimal:
        if self.custom_co2_per_portion_kg is None:
            return DEFAULT_CO2_PER_PORTION_KG[self.category]
        return self.custom_co2_per_portion_kg
