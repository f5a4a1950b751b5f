"""The public page behind a live link. It is HTML, so it is not in the OpenAPI document."""

from collections.abc import Sequence
from urllib.parse import urlencode, urlsplit

from flask import Blueprint, Response, make_response, render_template, request
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from nowtleft.clock import format_london_time, get_now
from nowtleft.config import get_config
from nowtleft.database import db
from nowtleft.listings.models import Listing
from nowtleft.live_sessions.models import LiveSession
from nowtleft.live_sessions.service import build_featured_condition, find_session
from nowtleft.money import format_pence
from nowtleft.vendors.models import IS_APPROVED

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; "
    "connect-src 'self'; img-src 'self' {public_url}; "
    "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
)

blueprint = Blueprint("live_page", __name__)


def build_checkout_url(session: LiveSession, listing: Listing) -> str:
    url = urlsplit(get_config().checkout_url)
    parameters = urlencode({"listingId": listing.id, "liveToken": session.token})
    return url._replace(query=f"{url.query}&{parameters}".lstrip("&")).geturl()


def list_page_listings(session: LiveSession | None) -> Sequence[Listing]:
    """Return the featured listings, sold-out ones last. A closed link has none."""
    if session is None or session.ended_at:
        return []
    return db.session.scalars(
        select(Listing)
        .options(joinedload(Listing.vendor))
        .where(
            build_featured_condition(session.vendor_id),
            Listing.vendor.has(IS_APPROVED),
        )
        .order_by(Listing.sold_count == Listing.quantity, Listing.created_at, Listing.id)
    ).all()


@blueprint.context_processor
def get_template_context() -> dict[str, object]:
    return {
        "public_url": get_config().public_url,
        "build_checkout_url": build_checkout_url,
        "format_pence": format_pence,
        "format_time": format_london_time,
    }


@blueprint.after_request
def add_page_headers(response: Response) -> Response:
    policy = CONTENT_SECURITY_POLICY.format(public_url=get_config().public_url)
    response.headers["Content-Security-Policy"] = policy
    response.headers["Referrer-Policy"] = "no-referrer"
    response.cache_control.no_cache = True
    return response


@blueprint.get("/l/<token>")
def show_live_page(token: str) -> Response:
    session = find_session(token)
    listings = list_page_listings(session)
    if not listings:
        return make_response(render_template("live/closed.html"), 410 if session else 404)
    response = make_response(
        render_template(
            "live/open.html",
            live_session=session,
            listings=listings,
            vendor=listings[0].vendor,
            now=get_now(),
        )
    )
    response.add_etag()
    response.make_conditional(request)
    return response
