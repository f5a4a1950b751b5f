from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from flask import request

from nowtleft.api.body_limits import MAXIMUM_BODY_BYTES
from nowtleft.database import release_connection
from nowtleft.photos.processing import MAXIMUM_PHOTO_BYTES

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def accept_photos(
    photo_count: int,
) -> Callable[[Callable[Parameters, Result]], Callable[Parameters, Result]]:
    """Raise a route's body limit, and free its database connection while the body arrives.

    Apply it between the guard and the decorators that parse the request.
    """

    def decorate(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
        @wraps(view)
        def receive_upload(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
            request.max_content_length = photo_count * MAXIMUM_PHOTO_BYTES + MAXIMUM_BODY_BYTES
            release_connection()
            return view(*args, **kwargs)

        return receive_upload

    return decorate
