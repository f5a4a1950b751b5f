"""Routes about the server itself."""

from datetime import UTC, timedelta
from typing import Any

from flask_smorest import Blueprint
from marshmallow import fields
from sqlalchemy import select

from nowtleft import clock
from nowtleft.api.schemas import ResponseSchema
from nowtleft.api.traffic_limits import exempt_from_public_limit
from nowtleft.database import db
from nowtleft.services import get_services
from nowtleft.system.releases import Release

blueprint = Blueprint("system", __name__)


class HealthSchema(ResponseSchema):
    status = fields.String()


class ClockSchema(ResponseSchema):
    now = fields.AwareDateTime()
    today = fields.Date()
    day_start = fields.AwareDateTime()
    day_end = fields.AwareDateTime()
    latest_window_end = fields.AwareDateTime()
    utc_offset_minutes = fields.Integer()


class ReleaseSchema(ResponseSchema):
    latest_version = fields.String()
    store_url = fields.String()


class VersionSchema(ResponseSchema):
    ios = fields.Nested(ReleaseSchema)
    android = fields.Nested(ReleaseSchema)


@blueprint.get("/version")
@blueprint.response(200, VersionSchema)
def get_version() -> dict[str, Release]:
    """Get the app's newest version and store page on each platform"""
    return get_services().get_releases()


@blueprint.get("/health")
@blueprint.response(200, HealthSchema)
def get_readiness() -> dict[str, str]:
    """Check that the server can reach its database"""
    db.session.execute(select(1))
    return {"status": "ok"}


@blueprint.get("/health/live")
@exempt_from_public_limit
@blueprint.response(204)
def get_liveness() -> None:
    """Check that the process is answering"""


@blueprint.get("/clock")
@blueprint.response(200, ClockSchema)
def get_clock() -> dict[str, Any]:
    """Get the server's time and the boundaries of the London day"""
    now = clock.get_now()
    today = clock.get_london_date(now)
    utc_offset = now.astimezone(clock.LONDON).replace(tzinfo=UTC) - now
    return {
        "now": now,
        "today": today,
        "day_start": clock.get_day_start(today),
        "day_end": clock.get_day_end(today),
        "latest_window_end": clock.get_latest_window_end(today),
        "utc_offset_minutes": utc_offset // timedelta(minutes=1),
    }
