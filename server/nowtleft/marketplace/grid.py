"""Divides the earth into cells, each of which is a room of the live feed.

A listing is sent to the one cell that holds its vendor. A subscriber joins every cell that comes
within REACH_KM. A cell's diagonal is at most 2.83 km, so nobody beyond 8 km receives the listing.
"""

from math import cos, degrees, floor, radians
from typing import NamedTuple

from nowtleft.geography import (
    EARTH_RADIUS_KM,
    Coordinates,
    calculate_bounding_box,
    calculate_distance_km,
)

REACH_KM = 5.05
"""The promised 5 km, plus a margin because find_nearest_point treats a cell as flat."""

CELL_SIZE_KM = 2
ROW_HEIGHT_DEGREES = degrees(CELL_SIZE_KM / EARTH_RADIUS_KM)


class Cell(NamedTuple):
    row: int
    column: int


def get_row(lat: float) -> int:
    return floor(lat / ROW_HEIGHT_DEGREES)


def get_column_width_degrees(row: int) -> float:
    """Return the width that is CELL_SIZE_KM along the edge of row nearer to the equator."""
    edge_lat = min(abs(row), abs(row + 1)) * ROW_HEIGHT_DEGREES
    return ROW_HEIGHT_DEGREES / cos(radians(edge_lat))


def get_column(row: int, lng: float) -> int:
    return floor(lng / get_column_width_degrees(row))


def get_cell(coordinates: Coordinates) -> Cell:
    row = get_row(coordinates.lat)
    return Cell(row, get_column(row, coordinates.lng))


def clamp_to_interval(value: float, interval_index: int, interval_size: float) -> float:
    return min(max(value, interval_index * interval_size), (interval_index + 1) * interval_size)


def find_nearest_point(cell: Cell, origin: Coordinates) -> Coordinates:
    return Coordinates(
        clamp_to_interval(origin.lat, cell.row, ROW_HEIGHT_DEGREES),
        clamp_to_interval(origin.lng, cell.column, get_column_width_degrees(cell.row)),
    )


def list_cells_in_reach(origin: Coordinates) -> list[Cell]:
    box = calculate_bounding_box(origin, REACH_KM)
    cells_in_box = (
        Cell(row, column)
        for row in range(get_row(box.south), get_row(box.north) + 1)
        for column in range(get_column(row, box.west), get_column(row, box.east) + 1)
    )
    return [
        cell
        for cell in cells_in_box
        if calculate_distance_km(origin, find_nearest_point(cell, origin)) <= REACH_KM
    ]
