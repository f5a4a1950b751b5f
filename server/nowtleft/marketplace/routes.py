from typing import Any
from uuid import UUID

from flask_smorest import Blueprint
from marshmallow import RAISE

from nowtleft.api.pagination import Page
from nowtleft.listings.models import Listing
from nowtleft.marketplace import search
from nowtleft.marketplace.schemas import (
    NearbyListingPageSchema,
    NearbyQuerySchema,
    PublicListingSchema,
)
from nowtleft.marketplace.search import NearbyListing, NearbyQuery

blueprint = Blueprint("marketplace", __name__, url_prefix="/marketplace")


@blueprint.get("/listings")
# Unknown parameters are refused, so that a misspelt allergen filter cannot pass unnoticed.
@blueprint.arguments(NearbyQuerySchema(), location="query", unknown=RAISE)
@blueprint.response(200, NearbyListingPageSchema)
def list_nearby_listings(query: dict[str, Any]) -> Page[NearbyListing]:
    """List orderable listings, nearest first"""
    return search.search_nearby(NearbyQuery(**query))


@blueprint.get("/listings/<uuid:listing_id>")
@blueprint.response(200, PublicListingSchema)
def get_public_listing(listing_id: UUID) -> Listing:
    """Get a live or sold-out listing"""
    return search.get_public_listing(listing_id)
