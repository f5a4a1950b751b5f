"""Account deletion: personal data is erased, and order and statement amounts stay for tax."""

from sqlalchemy import delete, select, update

from nowtleft.account.deletion_blockers import check_deletion
from nowtleft.auth.models import EmailCode
from nowtleft.auth.reauthentication import IdentityProof
from nowtleft.auth.sessions import revoke_sessions
from nowtleft.chat.service import erase_vendor_chats
from nowtleft.clock import get_now
from nowtleft.database import db
from nowtleft.dishes.models import Dish
from nowtleft.errors import ConflictError
from nowtleft.listings.lifecycle import end_listing, lock_unended_listings
from nowtleft.listings.models import Listing
from nowtleft.mail.models import OutgoingEmail
from nowtleft.orders.models import HAS_ENDED, Order, OrderStatus
from nowtleft.photos.storage import PhotoKind, delete_photo
from nowtleft.vendors.models import PayoutStatus, Vendor, VerificationStatus
from nowtleft.verification.photos import erase_photos

ERASED_DISH_NAME = "Deleted dish"


def delete_account(vendor: Vendor, proof: IdentityProof) -> None:
    """Delete a locked vendor's account, or raise ConflictError with the first blocker."""
    # Posting locks the dish and ordering locks the listing, so neither can follow the check.
    dishes = db.session.scalars(
        select(Dish)
        .where(Dish.vendor_id == vendor.id)
        .order_by(Dish.id)
        .with_for_update(key_share=True)
    ).all()
    listings = lock_unended_listings(Listing.vendor_id == vendor.id)
    lock_unpaid_no_shows(vendor)
    if blockers := check_deletion(vendor.id).blockers:
        raise ConflictError(blockers[0].code, blockers[0].message)

    proof.consume()
    for listing in listings:
        end_listing(listing)
    for dish in dishes:
        erase_dish(dish)
    erase_trading_text(vendor)
    erase_vendor_chats(vendor.id)
    erase_photos(vendor.id)
    erase_contact_data(vendor)
    erase_profile(vendor)


def lock_unpaid_no_shows(vendor: Vendor) -> None:
    """A late replay or rider pickup could otherwise make one payable after the check."""
    db.session.execute(
        select(Order.id)
        .filter_by(vendor_id=vendor.id, status=OrderStatus.NO_SHOW, payable_at=None)
        .where(HAS_ENDED)
        .order_by(Order.id)
        .with_for_update(key_share=True)
    )


def erase_dish(dish: Dish) -> None:
    if dish.photo_id:
        delete_photo(PhotoKind.DISH, dish.photo_id)
    dish.photo_id = None
    dish.name = ERASED_DISH_NAME
    dish.default_description = ""
    dish.archived = True


def erase_trading_text(vendor: Vendor) -> None:
    """Erase what people typed on listings and orders. An order's dish name is a tax record."""
    db.session.execute(update(Listing).where(Listing.vendor_id == vendor.id).values(description=""))
    db.session.execute(
        update(Order)
        .where(Order.vendor_id == vendor.id, HAS_ENDED)
        .values(customer_initial="", rider_id=None, cancel_reason=None)
    )


def erase_contact_data(vendor: Vendor) -> None:
    """Device tokens are deleted with their sessions."""
    revoke_sessions(vendor)
    db.session.execute(delete(EmailCode).where(EmailCode.email == vendor.email))
    db.session.execute(delete(OutgoingEmail).where(OutgoingEmail.recipient == vendor.email))


def erase_profile(vendor: Vendor) -> None:
    """Clear every nullable column, so that a column added later is erased by default."""
    for column in Vendor.__table__.columns:
        if column.nullable:
            setattr(vendor, column.key, None)
    vendor.pending_change = None
    vendor.email = f"{vendor.id}@deleted.invalid"
    vendor.verification_status = VerificationStatus.UNSUBMITTED
    vendor.payout_status = PayoutStatus.NONE
    vendor.deleted_at = get_now()
