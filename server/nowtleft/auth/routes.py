from typing import Any

from flask_jwt_extended import verify_jwt_in_request
from flask_smorest import Blueprint

from nowtleft.auth import codes, service, sessions
from nowtleft.auth.guards import get_current_session, limit_attempts_per_ip, vendor_required
from nowtleft.auth.reauthentication import reauthenticate
from nowtleft.auth.schemas import (
    AuthenticationSchema,
    CodeRequestSchema,
    LoginRequestSchema,
    PasswordRequestSchema,
    SignupRequestSchema,
)
from nowtleft.auth.sessions import Authentication
from nowtleft.database import transaction

blueprint = Blueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/code")
@limit_attempts_per_ip
@blueprint.arguments(CodeRequestSchema())
@blueprint.response(202)
@transaction()
def send_code(body: dict[str, Any]) -> None:
    """Email a one-time code, whether or not the address is registered"""
    codes.send_code(body["email"])


@blueprint.post("/signup")
@limit_attempts_per_ip
@blueprint.arguments(SignupRequestSchema())
@blueprint.response(201, AuthenticationSchema)
def sign_up(body: dict[str, Any]) -> Authentication:
    """Create an account

    A registered address gets 409 account_exists, and its code still works for signing in.
    """
    return service.sign_up(**body)


@blueprint.post("/login")
@limit_attempts_per_ip
@blueprint.arguments(LoginRequestSchema())
@blueprint.response(200, AuthenticationSchema)
def log_in(body: dict[str, Any]) -> Authentication:
    """Sign in with a password or a code

    A correct code for an unregistered address gets 409 signup_required, and still works for
    signing up.
    """
    if "code" in body:
        return service.log_in_with_code(**body)
    return service.log_in_with_password(**body)


@blueprint.post("/password")
@limit_attempts_per_ip
@blueprint.doc(security=[{}, {"vendorToken": []}])
@blueprint.arguments(PasswordRequestSchema())
@blueprint.response(200, AuthenticationSchema)
def set_password(body: dict[str, Any]) -> Authentication:
    """Set the password and sign out every other phone

    With email and code this is a reset, and needs no token. Without email it needs a token, and
    currentPassword or code.
    """
    if "email" in body:
        return service.reset_password(body["email"], body["code"], body["password"])
    verify_jwt_in_request()
    auth_session = get_current_session()
    proof = reauthenticate(auth_session.vendor, body.get("current_password"), body.get("code"))
    return service.change_password(auth_session, proof, body["password"])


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
