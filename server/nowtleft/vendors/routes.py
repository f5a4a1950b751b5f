from typing import Any

from flask_smorest import Blueprint

from nowtleft.api.pagination import Page, ShortListQuerySchema, slice_page
from nowtleft.vendors.cities import CITIES, City
from nowtleft.vendors.schemas import CityPageSchema

blueprint = Blueprint("vendors", __name__)


@blueprint.get("/cities")
@blueprint.arguments(ShortListQuerySchema(), location="query")
@blueprint.response(200, CityPageSchema)
def list_cities(query: dict[str, Any]) -> Page[City]:
    """List the launch cities"""
    return slice_page(list(CITIES.values()), **query)
