"""Bearer-token authentication for vendor routes."""

from collections.abc import Callable
from typing import Any, TypeVar, cast
from uuid import UUID

from flask import Flask, Response
from flask_jwt_extended import JWTManager, get_current_user, jwt_required
from flask_smorest import Blueprint

from nowtleft.api.error_handlers import create_error_response
from nowtleft.api.rate_limits import limiter
from nowtleft.auth.models import AuthSession
from nowtleft.auth.sessions import find_active_session
from nowtleft.config import get_config
from nowtleft.errors import UnauthenticatedError
from nowtleft.vendors.models import Vendor

View = TypeVar("View", bound=Callable[..., Any])


def create_unauthenticated_response(*_: Any) -> Response:
    return create_error_response(UnauthenticatedError())


def init_jwt(app: Flask) -> None:
    jwt = JWTManager(app)
    jwt.user_lookup_loader(lambda _, claims: find_active_session(UUID(claims["sub"])))
    jwt.unauthorized_loader(create_unauthenticated_response)
    jwt.invalid_token_loader(create_unauthenticated_response)
    jwt.expired_token_loader(create_unauthenticated_response)
    jwt.user_lookup_error_loader(create_unauthenticated_response)


def vendor_required(view: View) -> View:
    """Require a vendor's token. Apply it above the decorators that parse the request."""
    return Blueprint.doc(security=[{"vendorToken": []}])(cast(View, jwt_required()(view)))


def limit_attempts_per_ip(view: View) -> View:
    """Limit a route that sends a code or checks a code or password."""
    return cast(View, limiter.limit(lambda: get_config().auth_rate_limit_per_ip)(view))


def get_current_session() -> AuthSession:
    auth_session: AuthSession = get_current_user()
    return auth_session


def get_current_vendor() -> Vendor:
    return get_current_session().vendor
