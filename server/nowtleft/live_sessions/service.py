"""Opening, changing and closing a vendor's live session, and counting its orders."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from secrets import token_urlsafe
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from nowtleft.clock import get_now
from nowtleft.database import db
from nowtleft.errors import ConflictError, NotFoundError
from nowtleft.listings.lifecycle import lock_unended_listings, record_listing_change
from nowtleft.listings.models import IS_UNENDED, Listing, ListingStatus
from nowtleft.listings.signals import listing_changed
from nowtleft.live_sessions.models import LiveSession
from nowtleft.live_sessions.schemas import LiveSessionSchema
from nowtleft.realtime.events import publish_to_vendor
from nowtleft.vendors.service import lock_vendor

TOKEN_BYTES = 16

live_session_schema = LiveSessionSchema()


@dataclass(frozen=True)
class LiveSessionState:
    session: LiveSession
    listing_ids: Sequence[UUID]


def build_featured_condition(vendor_id: UUID) -> ColumnElement[bool]:
    """Match the vendor's featured listings that have not ended, even if the expiry job is late."""
    return and_(
        Listing.vendor_id == vendor_id,
        Listing.window_end > get_now(),
        Listing.live_mode_featured,
        IS_UNENDED,
    )


def list_featured_ids(vendor_id: UUID) -> Sequence[UUID]:
    return db.session.scalars(
        select(Listing.id).where(build_featured_condition(vendor_id)).order_by(Listing.id)
    ).all()


def find_unended_session(vendor_id: UUID, *, with_lock: bool) -> LiveSession | None:
    statement = select(LiveSession).filter_by(vendor_id=vendor_id, ended_at=None)
    if with_lock:
        statement = statement.with_for_update().execution_options(populate_existing=True)
    return db.session.scalar(statement)


def find_open_session(vendor_id: UUID) -> LiveSessionState | None:
    session = find_unended_session(vendor_id, with_lock=False)
    if session and (listing_ids := list_featured_ids(vendor_id)):
        return LiveSessionState(session, listing_ids)
    return None


def record_session_change(session: LiveSession) -> LiveSessionState:
    """Publish a locked session that has changed. It ends if it has no featured listing left."""
    listing_ids = list_featured_ids(session.vendor_id)
    if not listing_ids:
        session.ended_at = get_now()
    session.version += 1
    state = LiveSessionState(session, listing_ids)
    publish_to_vendor(session.vendor_id, "live:update", live_session_schema.dump(state))
    return state


def lock_live_mode(vendor_id: UUID) -> tuple[Sequence[Listing], LiveSession | None]:
    """Lock the vendor, its unended listings and its open session, in that order.

    A session whose listings expired before the expiry job ran ends here.
    """
    lock_vendor(vendor_id)
    listings = lock_unended_listings(Listing.vendor_id == vendor_id)
    session = find_unended_session(vendor_id, with_lock=True)
    if session and not list_featured_ids(vendor_id):
        record_session_change(session)
        db.session.flush()
        return listings, None
    return listings, session


def get_featurable_listings(vendor_id: UUID, listing_ids: Collection[UUID]) -> list[Listing]:
    """Return the requested listings, without any that ended while the vendor was choosing."""
    listings = db.session.scalars(
        select(Listing).where(Listing.vendor_id == vendor_id, Listing.id.in_(listing_ids))
    ).all()
    if len(listings) != len(set(listing_ids)):
        raise NotFoundError("listing")
    now = get_now()
    return [listing for listing in listings if not listing.has_ended(now)]


def set_featured_flags(listings: Sequence[Listing], featured: Collection[Listing]) -> None:
    for listing in listings:
        if listing.live_mode_featured != (listing in featured):
            listing.live_mode_featured = listing in featured
            record_listing_change(listing)


def create_live_listing_error() -> ConflictError:
    return ConflictError("live_listing_required", "Live mode needs a listing that's still on sale.")


def open_session(vendor_id: UUID, listing_ids: Collection[UUID]) -> LiveSessionState:
    """Feature listing_ids in a new session. An open session keeps its link and count instead."""
    listings, session = lock_live_mode(vendor_id)
    featured = get_featurable_listings(vendor_id, listing_ids)
    if not any(listing.status == ListingStatus.LIVE for listing in featured):
        raise create_live_listing_error()
    if session is None:
        session = LiveSession(
            vendor_id=vendor_id, token=token_urlsafe(TOKEN_BYTES), started_at=get_now(), version=0
        )
        db.session.add(session)
    set_featured_flags(listings, featured)
    return record_session_change(session)


def change_featured_listings(
    vendor_id: UUID, token: str, listing_ids: Collection[UUID]
) -> LiveSessionState:
    listings, _ = lock_live_mode(vendor_id)
    session = get_own_session(vendor_id, token)
    if session.ended_at:
        raise ConflictError("live_link_closed", "Live mode is off. Turn it on for a new link.")
    featured = get_featurable_listings(vendor_id, listing_ids)
    if not featured:
        raise create_live_listing_error()
    set_featured_flags(listings, featured)
    return record_session_change(session)


def close_session(vendor_id: UUID, token: str) -> None:
    """Revoke the link. It has no effect on a session that has already ended."""
    listings, _ = lock_live_mode(vendor_id)
    session = get_own_session(vendor_id, token)
    if session.ended_at is None:
        set_featured_flags(listings, [])
        record_session_change(session)


def find_session(token: str) -> LiveSession | None:
    # PostgreSQL refuses NUL in a parameter, and a token comes from the URL.
    if not token.isprintable():
        return None
    return db.session.scalar(select(LiveSession).filter_by(token=token))


def get_own_session(vendor_id: UUID, token: str) -> LiveSession:
    session = find_session(token)
    if session is None or session.vendor_id != vendor_id:
        raise NotFoundError("live link")
    return session


def count_live_order(live_token: str, listing: Listing) -> None:
    """Count an order for the locked listing, or refuse it if live_token does not offer it."""
    session = find_unended_session(listing.vendor_id, with_lock=True)
    if session is None or session.token != live_token:
        raise ConflictError("live_link_closed", "This live link is no longer available.")
    if not listing.live_mode_featured:
        raise ConflictError("listing_not_featured", "This dish is no longer on the live link.")
    session.order_count += 1
    record_session_change(session)


@listing_changed.connect
def remove_ended_listing(listing: Listing) -> None:
    if listing.live_mode_featured and listing.status == ListingStatus.ENDED:
        session = find_unended_session(listing.vendor_id, with_lock=True)
        if session:
            record_session_change(session)
