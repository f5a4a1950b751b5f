from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from nowtleft.database import release_connection
from nowtleft.photos.processing import allow_photo_upload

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
            allow_photo_upload(photo_count)
            release_connection()
            return view(*args, **kwargs)

        return receive_upload

    return decorate
