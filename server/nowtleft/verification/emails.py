"""The emails that give a vendor the result of a review."""

from nowtleft.mail.outbox import Email
from nowtleft.vendors.models import PayoutStatus, Vendor


def create_approval_email(vendor: Vendor) -> Email:
    next_step = (
        "Open the app to post your first listing."
        if vendor.payout_status == PayoutStatus.ACTIVE
        else "One step left: add your bank details in the app, and you can post a listing."
    )
    return Email(
        subject="You're approved to sell on Nowtleft",
        heading="You're approved",
        paragraphs=[f"We've checked {vendor.business_name}, and it all looks good.", next_step],
    )


def create_rejection_email(vendor: Vendor, reason: str) -> Email:
    return Email(
        subject="We couldn't approve your Nowtleft application yet",
        heading="We can't approve you just yet",
        paragraphs=[
            f"We've checked {vendor.business_name}. Here's what our reviewer said:",
            *reason.splitlines(),
        ],
        footnote="Your details and photos are saved. Open the app to fix this and resubmit.",
    )


def create_change_approval_email(vendor: Vendor) -> Email:
    return Email(
        subject="Your new Nowtleft details are approved",
        heading="Your new details are approved",
        paragraphs=[
            f"Customers now see {vendor.business_name} at {vendor.address}, {vendor.postcode}, "
            f"with a food hygiene rating of {vendor.hygiene_rating}."
        ],
    )


def create_change_rejection_email(reason: str) -> Email:
    return Email(
        subject="We couldn't approve your new Nowtleft details",
        heading="We can't approve your change just yet",
        paragraphs=["Here's what our reviewer said:", *reason.splitlines()],
        footnote="You can keep selling with your approved details. Open the app to try again.",
    )
