from flask_smorest import Blueprint

from nowtleft.api.pagination import Page
from nowtleft.vendors.cities import CITIES, City
from nowtleft.vendors.schemas import CityPageSchema

blueprint = Blueprint("vendors", __name__)


@blueprint.get("/cities")
@blueprint.response(200, CityPageSchema)
def list_cities() -> Page[City]:
    """List the launch cities"""
    return Page(list(CITIES.values()))
