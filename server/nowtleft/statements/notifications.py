"""Tells a vendor about its statements, by socket event and by email."""

from nowtleft.mail.outbox import Email, queue_email
from nowtleft.money import PLATFORM_FEE_PERCENT, format_pence
from nowtleft.realtime.events import publish_to_vendor
from nowtleft.statements.models import Statement
from nowtleft.statements.schemas import StatementSchema
from nowtleft.vendors.models import Vendor

statement_schema = StatementSchema()


def publish_statement(statement: Statement) -> None:
    publish_to_vendor(statement.vendor_id, "statement:update", statement_schema.dump(statement))


def format_period(statement: Statement) -> str:
    start, end = statement.period_start, statement.period_end
    return f"{start.day} {start:%b} to {end.day} {end:%b %Y}"


def email_statement(vendor: Vendor, statement: Statement) -> None:
    if not vendor.notify_statements_by_email:
        return
    orders = "1 order" if statement.order_count == 1 else f"{statement.order_count} orders"
    email = Email(
        subject=f"Your Nowtleft statement for {format_period(statement)}",
        heading="Your weekly statement is ready",
        paragraphs=[
            f"{vendor.business_name} took {format_pence(statement.gross_pence)} from {orders}. "
            f"After our {PLATFORM_FEE_PERCENT}% fee of {format_pence(statement.fee_pence)}, "
            "we're sending this to your bank:"
        ],
        highlight=format_pence(statement.net_pence),
        footnote="To see every order or share a PDF, open Payouts & statements in the app.",
    )
    queue_email(vendor.email, email)


def email_payout_failure(vendor: Vendor, statement: Statement) -> None:
    """It ignores notify_statements_by_email, because the money waits until the vendor acts."""
    email = Email(
        subject="Your Nowtleft payout failed: please check your bank details",
        heading="We couldn't pay you",
        paragraphs=[
            f"Your payout of {format_pence(statement.net_pence)} for {format_period(statement)} "
            "didn't reach your bank.",
            "Your money is safe. We'll send it again once your details are updated.",
        ],
        footnote="Open Payouts & statements in the app and tap Check bank details.",
    )
    queue_email(vendor.email, email)
