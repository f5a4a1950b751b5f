"""The invented kitchens, and the test logins that open the first of them."""

import json
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from typing import Any

from dev.seed import menus
from dev.vendors import create_trading_vendor
from nowtleft.clock import get_now
from nowtleft.dishes.models import Dish
from nowtleft.dishes.service import create_dish
from nowtleft.vendors.cities import CityName
from nowtleft.vendors.models import PayoutStatus, Vendor
from nowtleft.vendors.service import find_vendor_by_email

TEST_LOGINS_PATH = Path(__file__).parents[3] / "dev" / "test-logins.json"
ACCOUNT_AGE = timedelta(weeks=12)

LEEDS, HULL = CityName.LEEDS, CityName.HULL
PROFILE_FIELDS = ("business_name", "cuisine", "city", "address", "postcode", "lat", "lng")


@dataclass(frozen=True)
class Kitchen:
    vendor: Vendor
    dishes: list[Dish]
    """The seeded dishes that are still on the menu, best sellers first."""


def define_kitchen(menu: list[menus.DishValues], *profile: Any, **extra: Any) -> dict[str, Any]:
    return {"menu": menu, **dict(zip(PROFILE_FIELDS, profile, strict=True)), **extra}


# fmt: off
LOGIN_KITCHENS = [
    define_kitchen(menus.JAPANESE_MENU, "Kirkgate Kitchen", "Japanese",
                   LEEDS, "14 Kirkgate", "LS1 6BY", 53.7962, -1.5398),
    define_kitchen(menus.BAKERY_MENU, "Humber Crust", "Bakery",
                   HULL, "8 Humber Street", "HU1 1TG", 53.7386, -0.3346),
    define_kitchen(menus.CAFE_MENU, "Headingley Pantry", "Café",
                   LEEDS, "31 North Lane", "LS6 3HW", 53.8201, -1.5783,
                   payout_status=PayoutStatus.INCOMPLETE),
]
"""The kitchen of each entry of TEST_LOGINS_PATH, in the same order."""

OTHER_KITCHENS = [
    define_kitchen(menus.INDIAN_MENU, "Tiffin & Tarka", "Indian",
                   LEEDS, "52 North Street", "LS2 7PN", 53.8031, -1.5372,
                   email="tiffin@example.com"),
    define_kitchen(menus.DELI_MENU, "Dill & Bay", "Deli",
                   LEEDS, "9 Water Lane", "LS11 5PS", 53.7915, -1.5503,
                   email="dill@example.com", hygiene_rating=4),
    define_kitchen(menus.SEAFOOD_MENU, "The Trawlerman’s Table", "Seafood",
                   HULL, "27 Scale Lane", "HU1 1LF", 53.7432, -0.3318,
                   email="trawlerman@example.com"),
    define_kitchen(menus.ITALIAN_MENU, "Nonna Pearson’s", "Italian",
                   HULL, "64 Princes Avenue", "HU5 3QJ", 53.7549, -0.3601,
                   email="nonna@example.com"),
]
# fmt: on


def seed_kitchen(email: str, menu: list[menus.DishValues], **profile: Any) -> Kitchen:
    joined_at = get_now() - ACCOUNT_AGE
    vendor = find_vendor_by_email(email) or create_trading_vendor(
        email=email, created_at=joined_at, submitted_at=joined_at, reviewed_at=joined_at, **profile
    )
    dishes = [create_dish(vendor.id, values, f"seed:{values['name']}") for values in menu]
    return Kitchen(vendor, [dish for dish in dishes if not dish.archived])


def seed_kitchens() -> list[Kitchen]:
    logins = json.loads(TEST_LOGINS_PATH.read_text())
    login_kitchens = [
        seed_kitchen(login["email"], password=login["password"], **kitchen)
        for login, kitchen in zip(logins, LOGIN_KITCHENS, strict=True)
    ]
    return login_kitchens + [seed_kitchen(**kitchen) for kitchen in OTHER_KITCHENS]
