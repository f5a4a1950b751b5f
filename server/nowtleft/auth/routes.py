from typing import Any

from flask_smorest import Blueprint

from nowtleft.api.rate_limits import limiter
from nowtleft.auth import service, sessions
from nowtleft.auth.guards import get_current_session, vendor_required
from nowtleft.auth.schemas import AuthenticationSchema, LoginRequestSchema
from nowtleft.auth.sessions import Authentication
from nowtleft.config import get_config
from nowtleft.database import transaction

blueprint = Blueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/login")
@limiter.limit(lambda: get_config().auth_rate_limit_per_ip)
@blueprint.arguments(LoginRequestSchema)
@blueprint.response(200, AuthenticationSchema)
@transaction()
def log_in(body: dict[str, Any]) -> Authentication:
    """Sign in"""
    return service.log_in(**body)


@blueprint.post("/refresh")
@vendor_required
@blueprint.response(200, AuthenticationSchema)
@transaction()
def refresh_token() -> Authentication:
    """Get a token that lasts another 30 days"""
    return sessions.issue_token(get_current_session())


@blueprint.post("/logout")
@vendor_required
@blueprint.response(204)
@transaction()
def log_out() -> None:
    """Revoke this phone's tokens and disconnect its socket"""
    sessions.revoke_session(get_current_session())
