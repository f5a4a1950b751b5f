"""The reasons why an account cannot be deleted yet."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import func, select

from nowtleft.database import db
from nowtleft.money import format_pence
from nowtleft.orders.models import IS_OPEN, Order
from nowtleft.statements.queries import sum_unpaid_balance


class BlockerCode(StrEnum):
    OPEN_ORDERS = "open_orders"
    UNPAID_BALANCE = "unpaid_balance"


@dataclass(frozen=True)
class Blocker:
    code: BlockerCode
    message: str


@dataclass(frozen=True)
class DeletionCheck:
    open_order_count: int
    unpaid_balance_pence: int

    @property
    def blockers(self) -> list[Blocker]:
        blockers = []
        if count := self.open_order_count:
            orders, pronoun = ("order", "it") if count == 1 else ("orders", "them")
            message = f"You have {count} open {orders}. Hand {pronoun} over or cancel first."
            blockers.append(Blocker(BlockerCode.OPEN_ORDERS, message))
        if self.unpaid_balance_pence:
            message = (
                f"We still owe you {format_pence(self.unpaid_balance_pence)}. "
                "You can delete your account once it's been paid."
            )
            blockers.append(Blocker(BlockerCode.UNPAID_BALANCE, message))
        return blockers


def check_deletion(vendor_id: UUID) -> DeletionCheck:
    """One query reads both figures, so an order being collected is counted in one of them."""
    statement = select(func.count(), sum_unpaid_balance(vendor_id)).where(
        Order.vendor_id == vendor_id, IS_OPEN
    )
    return DeletionCheck(*db.session.execute(statement).one())
