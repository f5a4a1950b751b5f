"""Request fields of the business profile."""

from typing import Any

import phonenumbers
from marshmallow import ValidationError, fields

from nowtleft.api.fields import StorableString, remove_invisible_characters
from nowtleft.vendors.cities import OUTSIDE_CITIES_MESSAGE, CityName

UK_COUNTRY_CODE = 44
FULL_NATIONAL_NUMBER_RANGES = [range(10**9, 4 * 10**9), range(7 * 10**9, 8 * 10**9)]
"""Full-length 01, 02, 03 and 07 numbers, including blocks that phonenumbers does not list yet."""


class UkPhoneNumber(StorableString):
    """A UK phone number as people write it, loaded in E.164 form."""

    default_error_messages = {"phone": "Enter a UK phone number, like 0113 496 0000."}  # noqa: RUF012

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = remove_invisible_characters(super()._deserialize(value, *args, **kwargs))
        # phonenumbers would read a letter O as the 6 of a phone keypad.
        if any(character.isalpha() for character in text):
            raise ValidationError("Use digits only, with no letters or extension.")
        try:
            number = phonenumbers.parse(text, "GB")
        except phonenumbers.NumberParseException:
            raise self.make_error("phone") from None
        is_valid = phonenumbers.is_valid_number(number) or any(
            number.national_number in number_range for number_range in FULL_NATIONAL_NUMBER_RANGES
        )
        if number.country_code != UK_COUNTRY_CODE or number.extension or not is_valid:
            raise self.make_error("phone")
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


class LaunchCity(fields.Enum[CityName]):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            CityName, by_value=True, error_messages={"unknown": OUTSIDE_CITIES_MESSAGE}, **kwargs
        )
