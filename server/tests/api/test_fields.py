import pytest
from marshmallow import ValidationError

from nowtleft.api.fields import BoundedInteger, EmailAddress, Text, Timestamp


@pytest.mark.parametrize("name", ["Grön Kafé", "Dill & Bay", "O'Neill’s", "👩‍🍳 Pie", "<b>Pie</b>"])
def test_text_is_kept_unchanged(name):
    assert Text(max_length=60).deserialize(name) == name


def test_single_line_text_is_trimmed_and_unwrapped():
    assert Text(max_length=60).deserialize(" Leek\r\nsoup\n") == "Leek soup"


def test_decomposed_accent_counts_as_one_character():
    assert Text(max_length=4).deserialize("Cafe\u0301") == "Café"


@pytest.mark.parametrize(
    "address",
    ["O’Neill@example.com", "\u2066o'neill@example.com\u2069", "o'nei\u00adll@example.com"],
    ids=ascii,
)
def test_typed_or_pasted_email_address_is_normalized(address):
    assert EmailAddress().deserialize(address) == "o'neill@example.com"


@pytest.mark.parametrize("text", ["a\x00b", "\ud800", "   ", "\u200b"], ids=ascii)
def test_unstorable_or_blank_text_is_refused(text):
    with pytest.raises(ValidationError):
        Text(max_length=60).deserialize(text)


@pytest.mark.parametrize("value", [1.5, "2", True, 0, 51])
def test_bounded_integer_refuses_other_values(value):
    with pytest.raises(ValidationError):
        BoundedInteger(1, 50).deserialize(value)


@pytest.mark.parametrize("value", ["2027-01-13T20:00:00", "0001-01-01T00:00:00+14:00"])
def test_timestamp_refuses_naive_and_out_of_range_times(value):
    with pytest.raises(ValidationError):
        Timestamp().deserialize(value)
