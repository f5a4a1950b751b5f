from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from nowtleft.api.idempotency import IdempotencyHeaderSchema
from nowtleft.api.pagination import Page, PageQuerySchema
from nowtleft.auth.guards import get_current_vendor, vendor_required
from nowtleft.database import transaction
from nowtleft.listings import lifecycle, listed_dishes, posting, service
from nowtleft.listings.models import Listing
from nowtleft.listings.schemas import (
    ListingBatchRequestSchema,
    ListingPageSchema,
    ListingQuerySchema,
    ListingRequestSchema,
    ListingSchema,
    ListingUpdateRequestSchema,
)

blueprint = Blueprint("listings", __name__)


@blueprint.get("/listings")
@vendor_required
@blueprint.arguments(ListingQuerySchema(), location="query")
@blueprint.response(200, ListingPageSchema)
def list_day_listings(query: dict[str, Any]) -> Page[Listing]:
    """List one day's listings, latest window first"""
    return service.list_day_listings(get_current_vendor().id, **query)


@blueprint.get("/listings/past")
@vendor_required
@blueprint.arguments(PageQuerySchema(), location="query")
@blueprint.response(200, ListingPageSchema)
def list_past_listings(query: dict[str, Any]) -> Page[Listing]:
    """List the listings from before today, latest window first"""
    return service.list_past_listings(get_current_vendor().id, **query)


@blueprint.post("/listings")
@vendor_required
@blueprint.arguments(ListingRequestSchema())
@blueprint.arguments(IdempotencyHeaderSchema(), location="headers")
@blueprint.response(201, ListingSchema)
@transaction()
def post_listing(body: dict[str, Any], headers: dict[str, Any]) -> Listing:
    """Post a listing"""
    client_id = body.pop("client_id", None)
    idempotency_key = headers["idempotency_key"] or client_id
    return posting.post_listing(get_current_vendor().id, body, idempotency_key)


@blueprint.post("/listings/batch")
@vendor_required
@blueprint.arguments(ListingBatchRequestSchema())
@blueprint.arguments(IdempotencyHeaderSchema(), location="headers")
@blueprint.response(201, ListingPageSchema)
@transaction()
def post_batch(body: dict[str, Any], headers: dict[str, Any]) -> Page[Listing]:
    """Post several listings, all or none"""
    idempotency_key = headers["idempotency_key"] or body.get("client_id")
    return Page(posting.post_batch(get_current_vendor().id, body["items"], idempotency_key))


@blueprint.get("/listings/<uuid:listing_id>")
@vendor_required
@blueprint.response(200, ListingSchema)
def get_listing(listing_id: UUID) -> Listing:
    """Get a listing"""
    return service.get_listing(get_current_vendor().id, listing_id)


@blueprint.patch("/listings/<uuid:listing_id>")
@vendor_required
@blueprint.arguments(ListingUpdateRequestSchema())
@blueprint.arguments(IdempotencyHeaderSchema(), location="headers")
@blueprint.response(200, ListingSchema)
@transaction()
def update_listing(body: dict[str, Any], headers: dict[str, Any], listing_id: UUID) -> Listing:
    """Change a listing's quantity, price or description

    Send an Idempotency-Key with quantityChange, so that a retry is applied once.
    """
    return service.update_listing(get_current_vendor().id, listing_id, body, **headers)


@blueprint.delete("/listings/<uuid:listing_id>")
@vendor_required
@blueprint.response(200, ListingSchema)
@transaction()
def end_listing(listing_id: UUID) -> Listing:
    """End a listing early, keeping its orders"""
    listing = lifecycle.lock_listing(listing_id, get_current_vendor().id)
    lifecycle.end_listing(listing)
    return listing


@blueprint.delete("/dishes/<uuid:dish_id>")
@vendor_required
@blueprint.response(204)
@blueprint.doc(tags=["dishes"])
@transaction()
def delete_dish(dish_id: UUID) -> None:
    """Delete a dish

    It is refused while the dish is listed. A dish that has ever been listed is archived.
    """
    listed_dishes.delete_dish(get_current_vendor().id, dish_id)
