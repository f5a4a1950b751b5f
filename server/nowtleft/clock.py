"""The business clock. Instants are UTC; days and weeks are Europe/London."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from nowtleft.services import get_services

LONDON = ZoneInfo("Europe/London")
LATEST_WINDOW_END = time(23, 58)
DAY = timedelta(days=1)
WEEK = timedelta(weeks=1)


def get_now() -> datetime:
    return get_services().get_now()


def get_today() -> date:
    return get_london_date(get_now())


def get_london_date(instant: datetime) -> date:
    return instant.astimezone(LONDON).date()


def convert_london_to_utc(day: date, time_of_day: time) -> datetime:
    return datetime.combine(day, time_of_day, LONDON).astimezone(UTC)


def get_day_start(day: date) -> datetime:
    return convert_london_to_utc(day, time.min)


def get_day_end(day: date) -> datetime:
    """Return the exclusive end of day, which is the start of the following day."""
    return get_day_start(day + DAY)


def get_latest_window_end(day: date) -> datetime:
    return convert_london_to_utc(day, LATEST_WINDOW_END)


def get_week_start(day: date) -> date:
    """Return the Monday on or before day."""
    return day - timedelta(days=day.weekday())


def format_london_time(instant: datetime) -> str:
    return f"{instant.astimezone(LONDON):%H:%M}"
