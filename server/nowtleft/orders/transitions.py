"""Changes to the status of a locked order. Repeating one succeeds with no second effect."""

from datetime import datetime, timedelta
from uuid import UUID

from nowtleft.clock import format_london_time, get_now
from nowtleft.errors import ConflictError, FieldError
from nowtleft.listings.lifecycle import lock_listing
from nowtleft.listings.stock import release_stock
from nowtleft.orders.alerts import set_alerts_seen
from nowtleft.orders.models import Order, OrderEventType, OrderStatus
from nowtleft.orders.publishing import publish_platform_order, record_order_change
from nowtleft.orders.queries import Access, get_order, lock_order
from nowtleft.orders.schemas import PICKUP_CODE_MESSAGE

MAXIMUM_REPLAY_AGE = timedelta(days=14)


def clamp_action_time(order: Order, occurred_at: datetime | None) -> datetime:
    now = get_now()
    return max(order.created_at, min(occurred_at or now, now))


def require_not_cancelled(order: Order) -> None:
    if order.status == OrderStatus.CANCELLED:
        raise ConflictError("order_cancelled", "This order was cancelled.")


def require_timely_action(order: Order, occurred_at: datetime) -> None:
    """The deadline decides, so the outcome is the same whether or not the no-show job has run."""
    if occurred_at >= order.no_show_deadline:
        deadline = format_london_time(order.no_show_deadline)
        raise ConflictError("order_no_show", f"This order became a no-show at {deadline}.")
    if get_now() - occurred_at > MAXIMUM_REPLAY_AGE:
        raise ConflictError(
            "replay_expired",
            f"That was more than {MAXIMUM_REPLAY_AGE.days} days ago, so it's too late to change.",
        )


def validate_pickup_code(order: Order, pickup_code: str | None) -> None:
    if pickup_code is None:
        raise FieldError("pickupCode", PICKUP_CODE_MESSAGE)
    if pickup_code != order.pickup_code:
        raise FieldError("pickupCode", "That code doesn't match. Ask them to check it.")


def end_order(order: Order, status: OrderStatus, ended_at: datetime) -> None:
    order.status = status
    order.ended_at = ended_at
    order.add_event(OrderEventType(status.value), ended_at)


def set_payable(order: Order, payable_at: datetime) -> None:
    """Keep the first time, because the order may already be on a statement."""
    order.payable_at = order.payable_at or payable_at


def record_no_show_correction(order: Order) -> None:
    order.no_show_corrected_at = get_now()
    if all(event.type != OrderEventType.NO_SHOW_CORRECTED for event in order.events):
        order.add_event(OrderEventType.NO_SHOW_CORRECTED, order.no_show_corrected_at)
    record_order_change(order)
    publish_platform_order(order, "order:corrected")


def mark_ready(order: Order, occurred_at: datetime | None = None) -> Order:
    """A late replay makes a no-show paid. It does not reopen it, since its code may be reused."""
    require_not_cancelled(order)
    if order.ready_at or order.status in (OrderStatus.READY, OrderStatus.COLLECTED):
        return order
    ready_at = clamp_action_time(order, occurred_at)
    require_timely_action(order, ready_at)

    order.ready_at = ready_at
    order.add_event(OrderEventType.READY, ready_at)
    set_alerts_seen(order, ready_at)
    if order.status == OrderStatus.NO_SHOW:
        set_payable(order, order.no_show_deadline)
        record_no_show_correction(order)
    else:
        order.status = OrderStatus.READY
        record_order_change(order)
    return order


def mark_collected(
    order: Order, pickup_code: str | None = None, occurred_at: datetime | None = None
) -> Order:
    require_not_cancelled(order)
    if order.status == OrderStatus.COLLECTED:
        return order
    collected_at = clamp_action_time(order, occurred_at)
    require_timely_action(order, collected_at)
    # After the deadline this can only be the replay of a handover that has already happened.
    if order.status == OrderStatus.PLACED and get_now() < order.no_show_deadline:
        raise ConflictError("order_not_ready", "Mark this order ready first.")
    if not order.is_delivery:
        validate_pickup_code(order, pickup_code)

    set_alerts_seen(order, collected_at)
    collect_order(order, collected_at)
    return order


def collect_order(order: Order, collected_at: datetime) -> None:
    was_no_show = order.status == OrderStatus.NO_SHOW
    end_order(order, OrderStatus.COLLECTED, collected_at)
    set_payable(order, collected_at)
    if was_no_show:
        record_no_show_correction(order)
    else:
        record_order_change(order)


def mark_no_show(order: Order) -> None:
    end_order(order, OrderStatus.NO_SHOW, order.no_show_deadline)
    if order.ready_at:
        set_payable(order, order.no_show_deadline)
    record_order_change(order)


def cancel_order(
    order_id: UUID, access: Access, reason: str, *, should_end_listing: bool = False
) -> Order:
    """Take order_id rather than a locked order, because the listing must be locked first."""
    listing = lock_listing(get_order(order_id, access).listing_id)
    order = lock_order(order_id, access)
    if order.status == OrderStatus.CANCELLED:
        return order
    if order.status in (OrderStatus.READY, OrderStatus.COLLECTED):
        raise ConflictError(
            "order_not_cancellable",
            f"This order is already marked {order.status}, so it can't be cancelled.",
        )
    if order.status == OrderStatus.NO_SHOW:
        raise ConflictError("order_no_show", "This order is already a no-show.")
    now = get_now()
    require_timely_action(order, now)

    order.cancel_reason = reason
    end_order(order, OrderStatus.CANCELLED, now)
    set_alerts_seen(order, now)
    record_order_change(order)
    release_stock(listing, order.quantity, should_end_listing=should_end_listing)
    return order
