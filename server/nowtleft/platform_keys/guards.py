"""X-API-Key authentication for platform routes."""

from collections.abc import Callable
from functools import wraps
from typing import Any, TypeVar, cast

from flask import g, request
from flask_smorest import Blueprint

from nowtleft.api.traffic_limits import count_failed_authentication, exempt_from_public_limit
from nowtleft.errors import ForbiddenError, UnauthenticatedError
from nowtleft.platform_keys.models import Scope
from nowtleft.platform_keys.service import find_active_key

View = TypeVar("View", bound=Callable[..., Any])


def require_scope(*accepted_scopes: Scope) -> None:
    """Raise ForbiddenError unless the request's key has one of accepted_scopes."""
    if set(accepted_scopes).isdisjoint(g.platform_scopes):
        scope_names = " or ".join(accepted_scopes)
        raise ForbiddenError("scope_required", f"X-API-Key needs the {scope_names} scope.")


def platform_key_required(*accepted_scopes: Scope) -> Callable[[View], View]:
    """Require a key with one of accepted_scopes. Apply it above the parsing decorators."""

    def decorate_view(view: View) -> View:
        @exempt_from_public_limit
        @wraps(view)
        def authenticate_key(*args: Any, **kwargs: Any) -> Any:
            key = find_active_key(request.headers.get("X-API-Key", ""))
            if key is None:
                count_failed_authentication()
                raise UnauthenticatedError(message="X-API-Key is missing, unknown or revoked.")
            g.platform_scopes = key.scopes
            require_scope(*accepted_scopes)
            return view(*args, **kwargs)

        security = [{"platformKey": [scope.value]} for scope in accepted_scopes]
        return Blueprint.doc(security=security)(cast(View, authenticate_key))

    return decorate_view
