from typing import Any

from flask_smorest import Blueprint

from nowtleft.api.pagination import Page
from nowtleft.auth.guards import get_current_vendor, vendor_required
from nowtleft.database import transaction
from nowtleft.vendors import service
from nowtleft.vendors.cities import CITIES, City
from nowtleft.vendors.models import Vendor
from nowtleft.vendors.schemas import CityPageSchema, VendorSchema, VendorUpdateSchema

blueprint = Blueprint("vendors", __name__)


@blueprint.get("/me")
@vendor_required
@blueprint.response(200, VendorSchema)
def get_me() -> Vendor:
    """Get the signed-in vendor"""
    return get_current_vendor()


@blueprint.patch("/me")
@vendor_required
@blueprint.arguments(VendorUpdateSchema)
@blueprint.response(200, VendorSchema)
@transaction()
def update_me(body: dict[str, Any]) -> Vendor:
    """Change the profile or the notification switches"""
    vendor = service.lock_vendor(get_current_vendor().id)
    service.update_vendor(vendor, **body)
    return vendor


@blueprint.get("/cities")
@blueprint.response(200, CityPageSchema)
def list_cities() -> Page[City]:
    """List the launch cities"""
    return Page(list(CITIES.values()))
