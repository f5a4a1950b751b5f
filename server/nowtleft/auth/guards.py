"""Bearer-token authentication for vendor routes."""

from collections.abc import Callable
from typing import Any, TypeVar, cast
from uuid import UUID

from flask import Flask, Response
from flask_jwt_extended import JWTManager, get_current_user, jwt_required
from flask_smorest import Blueprint
from jwt import Key

from nowtleft.api.error_handlers import create_error_response
from nowtleft.api.rate_limits import limiter
from nowtleft.api.traffic_limits import (
    count_failed_authentication,
    count_vendor_request,
    exempt_from_public_limit,
)
from nowtleft.auth.models import AuthSession
from nowtleft.auth.sessions import find_active_session
from nowtleft.config import Config, get_config
from nowtleft.errors import RateLimitError, UnauthenticatedError
from nowtleft.vendors.models import Vendor

View = TypeVar("View", bound=Callable[..., Any])


def create_unauthenticated_response(*_: Any) -> Response:
    """This runs as an error handler, so it returns each error instead of raising it."""
    try:
        count_failed_authentication()
    except RateLimitError as error:
        return create_error_response(error)
    return create_error_response(UnauthenticatedError())


def find_token_session(_header: dict[str, Any], claims: dict[str, Any]) -> AuthSession | None:
    count_vendor_request(claims["sub"])
    return find_active_session(UUID(claims["sub"]))


def init_jwt(app: Flask, config: Config) -> None:
    signing_key = Key.load(config.secret_key.get_secret_value(), "HS256")
    jwt = JWTManager(app)
    jwt.encode_key_loader(lambda _identity: signing_key)
    jwt.decode_key_loader(lambda _header, _claims: signing_key)
    jwt.user_lookup_loader(find_token_session)
    jwt.unauthorized_loader(create_unauthenticated_response)
    jwt.invalid_token_loader(create_unauthenticated_response)
    jwt.expired_token_loader(create_unauthenticated_response)
    jwt.user_lookup_error_loader(create_unauthenticated_response)


def vendor_required(view: View) -> View:
    """Require a vendor's token. Apply it above the decorators that parse the request."""
    guarded_view = exempt_from_public_limit(cast(View, jwt_required()(view)))
    return Blueprint.doc(security=[{"vendorToken": []}])(guarded_view)


def limit_attempts_per_ip(view: View) -> View:
    """Limit a route that sends a code or checks a code or password."""
    return cast(View, limiter.limit(lambda: get_config().auth_rate_limit_per_ip)(view))


def get_current_session() -> AuthSession:
    auth_session: AuthSession = get_current_user()
    return auth_session


def get_current_vendor() -> Vendor:
    return get_current_session().vendor
