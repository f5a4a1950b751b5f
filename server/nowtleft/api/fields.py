"""Request fields that accept input as people type it and refuse what PostgreSQL cannot store."""

import re
import unicodedata
from datetime import UTC, date, datetime
from typing import Any

from marshmallow import ValidationError, fields, validate

UNSTORABLE_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff]")
INVISIBLE_CHARACTERS = re.compile("[\\s\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]")
SUPPORTED_YEARS = range(2000, 2200)


def remove_invisible_characters(text: str) -> str:
    """Remove whitespace, and the zero-width characters that come along with pasted text."""
    return INVISIBLE_CHARACTERS.sub("", text)


def create_length_validators(min_length: int, max_length: int) -> list[validate.Length]:
    too_short_message = "Use at least {min} characters." if min_length > 1 else "Fill this in."
    return [
        validate.Length(min=min_length, error=too_short_message),
        validate.Length(max=max_length, error="Use {max} characters or fewer."),
    ]


class StorableString(fields.String):
    """A string that is kept exactly as typed, such as a password."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        if UNSTORABLE_CHARACTERS.search(text):
            raise ValidationError("This has a character we can't save. Please retype it.")
        return text


class Text(StorableString):
    """Trimmed text with composed accents. Line breaks become spaces unless is_multiline is set."""

    def __init__(
        self, *, max_length: int, min_length: int = 1, is_multiline: bool = False, **kwargs: Any
    ) -> None:
        super().__init__(**kwargs)
        self.is_multiline = is_multiline
        self.validators += create_length_validators(min_length, max_length)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        if not remove_invisible_characters(text):
            return ""
        separator = "\n" if self.is_multiline else " "
        return separator.join(unicodedata.normalize("NFC", text).strip().splitlines())


class EmailAddress(StorableString):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(metadata={"format": "email"}, **kwargs)
        message = "Enter an email address like chef@example.com."
        self.validators += [validate.Email(error=message), validate.Length(max=254, error=message)]

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        words = text.lower().replace("’", "'").split()
        return " ".join(map(remove_invisible_characters, words)).strip()


class Digits(StorableString):
    """A string of digits, which may be typed or pasted in groups: 123 456 or 123-456."""

    def __init__(self, min_length: int, max_length: int, error: str, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.pattern = re.compile(f"[0-9]{{{min_length},{max_length}}}")
        self.error_messages.update(required=error, digits=error)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = remove_invisible_characters(super()._deserialize(value, *args, **kwargs))
        digits = re.sub("(?<=[0-9])-(?=[0-9])", "", text)
        if not self.pattern.fullmatch(digits):
            raise self.make_error("digits")
        return digits


class BoundedInteger(fields.Integer):
    """A JSON integer from minimum to maximum inclusive. It refuses 1.5 rather than truncate it."""

    def __init__(self, minimum: int, maximum: int, error: str | None = None, **kwargs: Any) -> None:
        message = error or "Choose a number from {min} to {max}."
        super().__init__(
            strict=True, validate=validate.Range(minimum, maximum, error=message), **kwargs
        )


def validate_year(day: date) -> None:
    if day.year not in SUPPORTED_YEARS:
        raise ValidationError("That date is out of range.")


class Timestamp(fields.AwareDateTime):
    """An ISO 8601 time with an offset, loaded as UTC."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> datetime:
        instant = super()._deserialize(value, *args, **kwargs)
        validate_year(instant)
        return instant.astimezone(UTC)


class Latitude(fields.Float):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.Range(-90, 90), **kwargs)


class Longitude(fields.Float):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.Range(-180, 180), **kwargs)
