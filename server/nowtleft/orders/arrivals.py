"""What the platform reports about the customer or rider of a locked order."""

from datetime import datetime

from nowtleft.clock import get_now
from nowtleft.errors import ConflictError
from nowtleft.orders.models import AlertStatus, Order, OrderEventType, OrderStatus, RiderStatus
from nowtleft.orders.publishing import publish_vendor_order, record_order_change
from nowtleft.orders.transitions import collect_order

RIDER_PROGRESS = list(RiderStatus)


def create_ended_error(order: Order) -> ConflictError:
    return ConflictError("order_ended", f"orderId={order.id} has ended with status={order.status}.")


def create_fulfilment_error(order: Order) -> ConflictError:
    return ConflictError(
        "wrong_fulfilment", f"orderId={order.id} has fulfilment={order.fulfilment}."
    )


def record_arrival(order: Order, event_type: OrderEventType, arrived_at: datetime) -> None:
    order.arrived_at = arrived_at
    order.arrival_alert = AlertStatus.UNSEEN
    order.add_event(event_type, arrived_at)
    record_order_change(order)
    publish_vendor_order(order, "order:arrived")


def record_customer_arrival(order: Order) -> Order:
    if order.is_delivery:
        raise create_fulfilment_error(order)
    if order.arrived_at is None:
        if not order.is_open:
            raise create_ended_error(order)
        record_arrival(order, OrderEventType.CUSTOMER_ARRIVED, get_now())
    return order


def is_rider_update_stale(order: Order, status: RiderStatus, rider_id: str | None) -> bool:
    """Return whether the update repeats the current state or was overtaken by a later one."""
    current_status = order.rider_status or RiderStatus.UNASSIGNED
    if current_status == RiderStatus.PICKED_UP:
        return True
    if status == RiderStatus.UNASSIGNED:
        return order.rider_id is None or rider_id not in (None, order.rider_id)
    is_same_rider = rider_id == order.rider_id
    return is_same_rider and RIDER_PROGRESS.index(status) <= RIDER_PROGRESS.index(current_status)


def update_rider(order: Order, status: RiderStatus, rider_id: str | None = None) -> Order:
    if not order.is_delivery:
        raise create_fulfilment_error(order)
    if is_rider_update_stale(order, status, rider_id):
        return order
    if order.status == OrderStatus.CANCELLED and status != RiderStatus.UNASSIGNED:
        raise create_ended_error(order)

    now = get_now()
    order.rider_id = None if status == RiderStatus.UNASSIGNED else rider_id
    order.rider_status = status
    order.rider_status_at = now
    if status == RiderStatus.PICKED_UP and order.status != OrderStatus.COLLECTED:
        collect_order(order, now)
    elif not order.is_open:
        record_order_change(order)
    elif status == RiderStatus.ARRIVED:
        record_arrival(order, OrderEventType.RIDER_ARRIVED, now)
    else:
        order.arrived_at = order.arrival_alert = None
        order.add_event(OrderEventType(f"rider_{status}"), now)
        record_order_change(order)
    return order
