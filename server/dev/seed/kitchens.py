"""The invented kitchens, and the test logins that open them."""

import json
from pathlib import Path
from typing import Any

from dev.vendors import create_trading_vendor
from nowtleft.vendors.cities import CityName
from nowtleft.vendors.models import PayoutStatus, Vendor
from nowtleft.vendors.service import find_vendor_by_email

TEST_LOGINS_PATH = Path(__file__).parents[3] / "dev" / "test-logins.json"

LOGIN_KITCHENS: list[dict[str, Any]] = [
    {"business_name": "Kirkgate Kitchen", "lat": 53.7962, "lng": -1.5398},
    {"business_name": "Humber Crust", "city": CityName.HULL, "cuisine": "Bakery"},
    {"business_name": "Headingley Pantry", "payout_status": PayoutStatus.INCOMPLETE},
]
"""The kitchen of each entry of TEST_LOGINS_PATH, in the same order."""


def seed_kitchens() -> list[Vendor]:
    logins = json.loads(TEST_LOGINS_PATH.read_text())
    return [
        find_vendor_by_email(login["email"])
        or create_trading_vendor(email=login["email"], password=login["password"], **kitchen)
        for login, kitchen in zip(logins, LOGIN_KITCHENS, strict=True)
    ]
