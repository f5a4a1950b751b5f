from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from nowtleft.auth.models import AuthSession
from nowtleft.database import db
from nowtleft.device_tokens.models import DevicePlatform, DeviceToken


def register_device_token(auth_session: AuthSession, token: str, platform: DevicePlatform) -> None:
    """Replace the session's token, and take token from any account that registered it before."""
    db.session.execute(delete(DeviceToken).where(DeviceToken.auth_session_id == auth_session.id))
    values = {
        "vendor_id": auth_session.vendor_id,
        "auth_session_id": auth_session.id,
        "platform": platform,
    }
    db.session.execute(
        insert(DeviceToken)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=values)
    )
