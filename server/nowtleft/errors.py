"""The errors that services raise. A message is shown to the user as it is."""

from typing import Any


class ApiError(Exception):
    status_code: int

    def __init__(self, code: str, message: str, fields: dict[str, list[str]] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields or {}

    def to_dict(self) -> dict[str, Any]:
        return {"code": self.code, "message": self.message, "fields": self.fields}


class UnauthenticatedError(ApiError):
    status_code = 401

    def __init__(
        self, code: str = "unauthenticated", message: str = "Please sign in again."
    ) -> None:
        super().__init__(code, message)


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """The resource does not exist or belongs to another vendor."""

    status_code = 404

    def __init__(self, resource_name: str) -> None:
        super().__init__("not_found", f"We couldn't find that {resource_name}.")


class ConflictError(ApiError):
    status_code = 409


class InvalidInputError(ApiError):
    """Field names are camelCase, and dotted when nested: items.0.quantity."""

    status_code = 422

    def __init__(self, fields: dict[str, list[str]]) -> None:
        first_message = next(iter(fields.values()))[0]
        super().__init__("invalid_input", first_message, fields)


class FieldError(InvalidInputError):
    def __init__(self, field_name: str, message: str) -> None:
        super().__init__({field_name: [message]})


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", message)
        self.retry_after_seconds = retry_after_seconds


class UnavailableError(ApiError):
    status_code = 503
