from typing import Any

from flask_smorest import Blueprint

from nowtleft.auth.guards import get_current_vendor, vendor_required
from nowtleft.database import transaction
from nowtleft.live_sessions import service
from nowtleft.live_sessions.schemas import (
    FeaturedListingsRequestSchema,
    LiveModeSchema,
    LiveSessionSchema,
)
from nowtleft.live_sessions.service import LiveSessionState

blueprint = Blueprint("live", __name__, url_prefix="/live")


@blueprint.get("")
@vendor_required
@blueprint.response(200, LiveModeSchema)
def get_live_mode() -> dict[str, LiveSessionState | None]:
    """Get the open live session, which is null while Live mode is off"""
    return {"session": service.find_open_session(get_current_vendor().id)}


@blueprint.post("")
@vendor_required
@blueprint.arguments(FeaturedListingsRequestSchema())
@blueprint.response(201, LiveSessionSchema)
@transaction()
def open_session(body: dict[str, Any]) -> LiveSessionState:
    """Turn Live mode on. If it is already on, the link stays the same"""
    return service.open_session(get_current_vendor().id, **body)


@blueprint.patch("/<token>")
@vendor_required
@blueprint.arguments(FeaturedListingsRequestSchema())
@blueprint.response(200, LiveSessionSchema)
@transaction()
def change_featured_listings(body: dict[str, Any], token: str) -> LiveSessionState:
    """Replace the featured listings"""
    return service.change_featured_listings(get_current_vendor().id, token, **body)


@blueprint.delete("/<token>")
@vendor_required
@blueprint.response(204)
@transaction()
def close_session(token: str) -> None:
    """Turn Live mode off and revoke its link"""
    service.close_session(get_current_vendor().id, token)
