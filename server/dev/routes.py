"""The /dev routes that tests and the simulator call. They are not in the OpenAPI document."""

from typing import Any
from uuid import UUID

from flask_smorest import Blueprint
from marshmallow import fields, validate

from dev.clock import set_clock
from dev.inbox import list_inbox
from dev.releases import set_latest_version
from dev.tasks import run_periodic_jobs
from dev.vendors import create_trading_vendor
from nowtleft.api.fields import EmailAddress, Latitude, Longitude, Text, Timestamp
from nowtleft.api.pagination import ShortListQuerySchema, slice_page
from nowtleft.api.schemas import RequestSchema
from nowtleft.auth.schemas import AuthenticationSchema
from nowtleft.auth.sessions import Authentication, start_session
from nowtleft.clock import get_now
from nowtleft.config import APP_VERSION_PATTERN
from nowtleft.database import db, transaction
from nowtleft.vendors.cities import CityName
from nowtleft.vendors.models import PayoutStatus, Vendor, VerificationStatus
from nowtleft.vendors.schemas import VendorSchema

blueprint = Blueprint("dev", __name__, url_prefix="/dev")


class VendorRequestSchema(RequestSchema):
    city = fields.Enum(CityName, by_value=True)
    lat = Latitude()
    lng = Longitude()
    business_name = Text(max_length=80)
    email = EmailAddress()
    password = Text(max_length=128)
    verification_status = fields.Enum(VerificationStatus, by_value=True)
    payout_status = fields.Enum(PayoutStatus, by_value=True)


class MailQuerySchema(ShortListQuerySchema):
    to = EmailAddress(load_default=None)


class ClockRequestSchema(RequestSchema):
    now = Timestamp(required=True, allow_none=True)


class VersionRequestSchema(RequestSchema):
    latest_version = Text(
        max_length=20,
        required=True,
        allow_none=True,
        validate=validate.Regexp(APP_VERSION_PATTERN, error="Enter a version like 1.10.0."),
    )


@blueprint.post("/vendors")
@blueprint.arguments(VendorRequestSchema)
@blueprint.response(201, AuthenticationSchema)
@transaction()
def create_vendor(body: dict[str, Any]) -> Authentication:
    return start_session(create_trading_vendor(**body))


@blueprint.get("/vendors/<uuid:vendor_id>")
@blueprint.response(200, VendorSchema)
def get_vendor(vendor_id: UUID) -> Vendor:
    return db.get_or_404(Vendor, vendor_id)


@blueprint.get("/mail")
@blueprint.arguments(MailQuerySchema, location="query")
def list_mail(query: dict[str, Any]) -> dict[str, Any]:
    page = slice_page(list_inbox(query["to"]), query["limit"], query["cursor"])
    return {"items": page.items, "nextCursor": page.next_cursor}


@blueprint.post("/clock")
@blueprint.arguments(ClockRequestSchema)
def update_clock(body: dict[str, Any]) -> dict[str, str]:
    set_clock(body["now"])
    return {"now": get_now().isoformat()}


@blueprint.post("/jobs/run")
def run_jobs() -> dict[str, str]:
    run_periodic_jobs()
    return {"status": "ok"}


@blueprint.post("/version")
@blueprint.arguments(VersionRequestSchema)
def update_version(body: dict[str, Any]) -> dict[str, str]:
    set_latest_version(body["latest_version"])
    return {"status": "ok"}
