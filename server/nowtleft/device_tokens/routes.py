from typing import Any

from flask_smorest import Blueprint
from marshmallow import fields

from nowtleft.api.fields import Text
from nowtleft.api.schemas import RequestSchema
from nowtleft.auth.guards import get_current_session, vendor_required
from nowtleft.database import transaction
from nowtleft.device_tokens import service
from nowtleft.device_tokens.models import DevicePlatform

blueprint = Blueprint("device_tokens", __name__)


class DeviceTokenRequestSchema(RequestSchema):
    token = Text(max_length=512, required=True)
    platform = fields.Enum(DevicePlatform, by_value=True, required=True)


@blueprint.put("/device-tokens")
@vendor_required
@blueprint.arguments(DeviceTokenRequestSchema())
@blueprint.response(204)
@transaction()
def register_device_token(body: dict[str, Any]) -> None:
    """Register this phone's push token"""
    service.register_device_token(get_current_session(), **body)
