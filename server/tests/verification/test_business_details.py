import pytest

from tests.account_actions import BUSINESS_DETAILS, get_field_names, post_verification


def check_details(vendor_client, **overrides):
    return vendor_client.post("/verification/check", json=BUSINESS_DETAILS | overrides)


@pytest.mark.parametrize("postcode", ["ls16de", " LS1  6DE ", "ls1\u00a06de", "LS01 6DE"])
def test_postcode_is_stored_in_canonical_form(vendor_client, postcode):
    assert post_verification(vendor_client, postcode=postcode).json["postcode"] == "LS1 6DE"


@pytest.mark.parametrize(
    ("postcode", "expected_message"),
    [
        ("M1 1AE", "Sorry, we're only in Leeds and Hull for now."),
        ("HU1 1TG", "That postcode is in Hull, not Leeds."),
        ("LS1", "Enter a full postcode, like LS1 6DE."),
    ],
)
def test_refused_postcode_names_the_cause(vendor_client, postcode, expected_message):
    response = check_details(vendor_client, postcode=postcode)

    assert response.json["fields"] == {"postcode": [expected_message]}


def test_other_city_is_refused(vendor_client):
    response = check_details(vendor_client, city="York")

    assert response.json["fields"] == {"city": ["Sorry, we're only in Leeds and Hull for now."]}


@pytest.mark.parametrize(
    ("phone", "expected_phone"),
    [
        ("0113 496 0000", "+441134960000"),
        ("+44 (0)113 496 0000", "+441134960000"),
        ("(0113) 496-0000", "+441134960000"),
        ("0044 113 496 0000", "+441134960000"),
        ("441134960000", "+441134960000"),
        ("\u202a+44\u00a0113\u2011496\u20110000\u202c", "+441134960000"),
        ("07700 900123", "+447700900123"),
    ],
)
def test_phone_is_stored_in_canonical_form(vendor_client, phone, expected_phone):
    assert post_verification(vendor_client, phone=phone).json["phone"] == expected_phone


@pytest.mark.parametrize(
    "phone",
    ["0113 496 000", "496 0000", "+1 202 555 0100", "0113 496 OOOO", "0113 496 0000 x12", ""],
)
def test_unusable_phone_is_a_field_error(vendor_client, phone):
    assert get_field_names(check_details(vendor_client, phone=phone)) == {"phone"}


@pytest.mark.parametrize("name", ["Grön Kafé", "Dill & Bay", "O'Neill’s", "Chef 👩‍🍳"])
def test_business_name_is_stored_unchanged(vendor_client, name):
    post_verification(vendor_client, businessName=name)

    assert vendor_client.get("/me").json["businessName"] == name


@pytest.mark.parametrize("field_name", BUSINESS_DETAILS)
@pytest.mark.parametrize("text", ["a\x00b", "\ud800", "   "])
def test_odd_text_is_a_field_error(vendor_client, field_name, text):
    assert get_field_names(check_details(vendor_client, **{field_name: text})) == {field_name}


def test_check_returns_canonical_values_and_saves_nothing(vendor_client):
    body = check_details(vendor_client, postcode="ls16de").json

    assert (body["postcode"], body["phone"]) == ("LS1 6DE", "+441134960000")
    assert vendor_client.get("/me").json["postcode"] is None


@pytest.mark.parametrize("register_id", ["", "123456789", "12a4", "-1"])
def test_register_id_must_be_one_to_eight_digits(vendor_client, register_id):
    response = post_verification(vendor_client, hygieneRegisterId=register_id)

    assert get_field_names(response) == {"hygieneRegisterId"}


@pytest.mark.parametrize("rating", ["", "6", "-1", "4.5", "unrated"])
def test_unusable_rating_says_to_join_after_the_inspection(vendor_client, rating):
    response = post_verification(vendor_client, hygieneRating=rating)

    assert "after your inspection" in response.json["fields"]["hygieneRating"][0]
