from uuid import UUID

import click
from flask.cli import AppGroup

from nowtleft.api.pagination import MAXIMUM_PAGE_SIZE
from nowtleft.commands import command_transaction
from nowtleft.vendors.models import PendingChange, Vendor
from nowtleft.verification import review
from nowtleft.verification.photo_links import create_photo_link
from nowtleft.verification.schemas import ApprovalRequestSchema, RejectionRequestSchema

vendor_commands = AppGroup("vendors", help="Review vendors.")


def format_details(details: Vendor | PendingChange) -> str:
    return (
        f"{details.address}, {details.city}, {details.postcode}; "
        f"rating {details.hygiene_rating}, register ID {details.hygiene_register_id}"
    )


def print_review(pending_review: review.PendingReview) -> None:
    vendor = pending_review.vendor
    click.echo(f"{vendor.id}  {vendor.business_name} ({vendor.cuisine})")
    click.echo(f"  contact:   {vendor.email}, {vendor.phone}")
    click.echo(f"  submitted: {format_details(pending_review.submitted_details)}")
    if pending_review.approved_details:
        click.echo(f"  approved:  {format_details(vendor)}; lat {vendor.lat}, lng {vendor.lng}")
    if pending_review.is_edge_district:
        click.echo("  flag:      edge district")
    for photo in pending_review.photos:
        click.echo(f"  photo:     {create_photo_link(photo)}")


@vendor_commands.command("list")
def list_pending_vendors() -> None:
    """List the applications and changes that await review, oldest first."""
    page = review.list_pending_reviews(MAXIMUM_PAGE_SIZE, None)
    for pending_review in page.items:
        print_review(pending_review)
    if not page.items:
        click.echo("No submission awaits review.")
    if page.next_cursor:
        click.echo(f"These are the oldest {MAXIMUM_PAGE_SIZE}. More await review.")


@vendor_commands.command("approve")
@click.argument("vendor_id", type=click.UUID)
@click.option("--lat", type=float, required=True, help="Latitude of the premises.")
@click.option("--lng", type=float, required=True, help="Longitude of the premises.")
def approve_vendor(vendor_id: UUID, **options: float) -> None:
    """Approve a vendor's submission."""
    with command_transaction():
        vendor = review.approve_vendor(vendor_id, **ApprovalRequestSchema().load(options))
    click.echo(f"Approved {vendor.business_name}.")


@vendor_commands.command("reject")
@click.argument("vendor_id", type=click.UUID)
@click.option("--reason", required=True, help="The vendor reads this.")
def reject_vendor(vendor_id: UUID, **options: str) -> None:
    """Reject a vendor's submission."""
    with command_transaction():
        vendor = review.reject_vendor(vendor_id, **RejectionRequestSchema().load(options))
    click.echo(f"Rejected {vendor.business_name}.")
