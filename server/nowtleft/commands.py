"""Shared behaviour of the flask commands."""

from collections.abc import Iterator
from contextlib import contextmanager

import click
from marshmallow import ValidationError

from nowtleft.api.error_handlers import convert_to_api_error
from nowtleft.database import transaction
from nowtleft.errors import ApiError


@contextmanager
def command_transaction() -> Iterator[None]:
    """Open a transaction, and turn a refusal into a message and exit status 1."""
    try:
        with transaction():
            yield
    except (ApiError, ValidationError) as error:
        raise click.ClickException(convert_to_api_error(error).message) from error
