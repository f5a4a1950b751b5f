"""What a kitchen sells in one day. The listing at each index offers the dish at that index."""

from dataclasses import dataclass
from enum import Enum, auto

from nowtleft.listings.models import ListingFulfilment
from nowtleft.orders.models import SenderRole


class Stage(Enum):
    """How far an order has got."""

    NEW = auto()
    ARRIVED = auto()
    READY = auto()
    COLLECTED = auto()
    CANCELLED = auto()


@dataclass(frozen=True)
class OrderPlan:
    customer_initial: str
    stage: Stage = Stage.COLLECTED
    quantity: int = 1
    is_delivery: bool = False
    messages: tuple[tuple[SenderRole, str], ...] = ()


@dataclass(frozen=True)
class ListingPlan:
    quantity: int
    fulfilment: ListingFulfilment
    orders: list[OrderPlan]


LATE_BUS_CHAT = (
    (SenderRole.CUSTOMER, "Hi, my bus is running late. Can you hold it for me?"),
    (SenderRole.VENDOR, "No problem, we'll keep it for you."),
    (SenderRole.CUSTOMER, "Thank you! Which door should I use?"),
    (SenderRole.VENDOR, "The side door, by the market entrance."),
)

BUSY_DAY = [
    ListingPlan(
        8,
        ListingFulfilment.BOTH,
        [
            OrderPlan("A", quantity=2),
            OrderPlan("D", is_delivery=True),
            OrderPlan("S", Stage.ARRIVED, quantity=2, messages=LATE_BUS_CHAT),
        ],
    ),
    ListingPlan(
        5,
        ListingFulfilment.BOTH,
        [
            OrderPlan("P"),
            OrderPlan("R", Stage.READY, is_delivery=True),
            OrderPlan("M", Stage.NEW, is_delivery=True),
        ],
    ),
    ListingPlan(
        3,
        ListingFulfilment.COLLECT,
        [OrderPlan("T", Stage.CANCELLED), OrderPlan("K", quantity=2), OrderPlan("J", Stage.READY)],
    ),
]

QUIET_DAY = [
    ListingPlan(6, ListingFulfilment.BOTH, [OrderPlan("E"), OrderPlan("N", quantity=2)]),
    ListingPlan(4, ListingFulfilment.COLLECT, [OrderPlan("B")]),
]

FINISHED_DAY = [
    ListingPlan(
        6,
        ListingFulfilment.BOTH,
        [OrderPlan("L", quantity=2), OrderPlan("H", is_delivery=True), OrderPlan("C", quantity=3)],
    ),
    ListingPlan(4, ListingFulfilment.BOTH, [OrderPlan("O"), OrderPlan("F", quantity=2)]),
    ListingPlan(4, ListingFulfilment.COLLECT, [OrderPlan("G", quantity=2)]),
    ListingPlan(3, ListingFulfilment.COLLECT, [OrderPlan("W"), OrderPlan("Z")]),
]
