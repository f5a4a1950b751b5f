"""The /marketplace namespace, which sends listing changes to nearby subscribers."""

from typing import Any

from flask_socketio import SocketIO, join_room, leave_room, rooms

from nowtleft.geography import Coordinates
from nowtleft.listings.lifecycle import lock_unended_listings, record_listing_change
from nowtleft.listings.models import Listing
from nowtleft.listings.signals import listing_changed
from nowtleft.marketplace.grid import Cell, get_cell, list_cells_in_reach
from nowtleft.marketplace.schemas import LocationRequestSchema, PublicListingSchema
from nowtleft.realtime.events import MARKETPLACE_NAMESPACE, publish_event
from nowtleft.realtime.server import create_event_handler
from nowtleft.vendors.models import Vendor
from nowtleft.vendors.signals import vendor_changed

CELL_ROOM_PREFIX = "cell:"

public_listing_schema = PublicListingSchema()


def get_cell_room(cell: Cell) -> str:
    return f"{CELL_ROOM_PREFIX}{cell.row}:{cell.column}"


def move_subscriber(location: dict[str, Any]) -> None:
    new_rooms = {get_cell_room(cell) for cell in list_cells_in_reach(Coordinates(**location))}
    old_rooms = {room for room in rooms() if room.startswith(CELL_ROOM_PREFIX)}
    for room in new_rooms - old_rooms:
        join_room(room)
    for room in old_rooms - new_rooms:
        leave_room(room)


def publish_near(listing: Listing, coordinates: Coordinates) -> None:
    room = get_cell_room(get_cell(coordinates))
    publish_event(
        "listing:update", public_listing_schema.dump(listing), MARKETPLACE_NAMESPACE, room
    )


@listing_changed.connect
def publish_near_vendor(listing: Listing) -> None:
    if coordinates := listing.vendor.coordinates:
        publish_near(listing, coordinates)


@vendor_changed.connect
def republish_vendor_listings(vendor: Vendor, previous_coordinates: Coordinates | None) -> None:
    """Send the new details. After a move, subscribers near the old address get them too."""
    for listing in lock_unended_listings(Listing.vendor_id == vendor.id):
        record_listing_change(listing)
        if previous_coordinates and previous_coordinates != vendor.coordinates:
            publish_near(listing, previous_coordinates)


def register_socket_handlers(socketio: SocketIO) -> None:
    handle_subscribe = create_event_handler(LocationRequestSchema(), move_subscriber)
    socketio.on_event("subscribe", handle_subscribe, namespace=MARKETPLACE_NAMESPACE)
