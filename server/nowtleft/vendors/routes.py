from flask_smorest import Blueprint

from nowtleft.api.pagination import Page
from nowtleft.auth.guards import get_current_vendor, vendor_required
from nowtleft.vendors.cities import CITIES, City
from nowtleft.vendors.models import Vendor
from nowtleft.vendors.schemas import CityPageSchema, VendorSchema

blueprint = Blueprint("vendors", __name__)


@blueprint.get("/me")
@vendor_required
@blueprint.response(200, VendorSchema)
def get_me() -> Vendor:
    """Get the signed-in vendor"""
    return get_current_vendor()


@blueprint.get("/cities")
@blueprint.response(200, CityPageSchema)
def list_cities() -> Page[City]:
    """List the launch cities"""
    return Page(list(CITIES.values()))
