"""Creates vendors without going through sign-up and review."""

from typing import Any
from uuid import UUID, uuid4

from nowtleft.auth.passwords import hash_password
from nowtleft.clock import get_now
from nowtleft.database import db
from nowtleft.vendors.cities import CITIES, CityName
from nowtleft.vendors.models import PayoutStatus, Vendor, VerificationStatus

CITY_ADDRESSES = {
    CityName.LEEDS: {"address": "14 Kirkgate", "postcode": "LS1 6BY", "phone": "+441134960000"},
    CityName.HULL: {"address": "8 Humber Street", "postcode": "HU1 1TG", "phone": "+441632960000"},
}


def get_account_id(vendor_id: UUID) -> str:
    """Return the id that the payout stand-in gives the vendor's account."""
    return f"account_{vendor_id.hex}"


def create_trading_vendor(
    city: CityName = CityName.LEEDS,
    password: str | None = None,
    payout_status: PayoutStatus = PayoutStatus.ACTIVE,
    **overrides: Any,
) -> Vendor:
    """Create an approved vendor with active payouts. overrides are Vendor attributes."""
    vendor_id = uuid4()
    now = get_now()
    has_payout_account = payout_status != PayoutStatus.NONE
    defaults = {
        "id": vendor_id,
        "email": f"vendor-{vendor_id.hex[:12]}@example.com",
        "password_hash": hash_password(password) if password else None,
        "business_name": "Kirkgate Kitchen",
        "city": city,
        **CITY_ADDRESSES[city],
        **CITIES[city].centre._asdict(),
        "cuisine": "Japanese",
        "hygiene_rating": 5,
        "hygiene_register_id": "1234567",
        "verification_status": VerificationStatus.APPROVED,
        "submitted_at": now,
        "reviewed_at": now,
        "payout_account_id": get_account_id(vendor_id) if has_payout_account else None,
        "payout_status": payout_status,
        "has_activated_payouts": payout_status == PayoutStatus.ACTIVE,
        "created_at": now,
    }
    vendor = Vendor(**defaults | overrides)
    db.session.add(vendor)
    db.session.flush()
    return vendor
