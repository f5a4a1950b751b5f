import pytest

from tests.clients import create_vendor_client
from tests.factories import create_dish, create_vendor

DISH = {
    "name": "Leek soup",
    "category": "soup",
    "dietaryTags": ["vegetarian"],
    "allergens": ["milk"],
    "menuPricePence": 550,
}


def post_dish(client, **overrides):
    return client.post("/dishes", json=DISH | overrides)


def test_create_dish_returns_the_dish(vendor_client):
    response = post_dish(vendor_client)

    assert response.status_code == 201
    assert response.json.items() >= DISH.items()


def test_null_optional_fields_take_their_defaults(vendor_client):
    dish = post_dish(vendor_client, dietaryTags=None, defaultDescription=None).json

    assert (dish["dietaryTags"], dish["defaultDescription"]) == ([], "")


def test_pending_vendor_can_add_a_dish():
    client = create_vendor_client(create_vendor(verification_status="pending"))

    assert post_dish(client).status_code == 201


def test_repeated_idempotency_key_creates_one_dish(vendor_client):
    for _ in range(2):
        vendor_client.post("/dishes", json=DISH, headers={"Idempotency-Key": "key"})

    assert len(vendor_client.get("/dishes").json["items"]) == 1


@pytest.mark.parametrize("name", ["Grön Kafé", "Dill & Bay", "O'Neill’s", "Pie 🥧", "<b>Pie</b>"])
def test_name_is_stored_unchanged(vendor_client, name):
    dish_id = post_dish(vendor_client, name=name).json["id"]

    assert vendor_client.get(f"/dishes/{dish_id}").json["name"] == name


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", "A"),
        ("name", "A" * 61),
        ("name", "   "),
        ("name", "Pie\x00"),
        ("name", "Pie\ud800"),
        ("category", "pudding"),
        ("allergens", None),
        ("menuPricePence", 49),
        ("menuPricePence", 50_001),
        ("menuPricePence", 9.5),
        ("defaultDescription", "A" * 201),
        ("co2PerPortionKg", 0),
        ("co2PerPortionKg", 50.01),
        ("co2PerPortionKg", "1e999"),
    ],
)
def test_invalid_value_is_a_field_error(vendor_client, field_name, value):
    response = post_dish(vendor_client, **{field_name: value})

    assert response.status_code == 422
    assert list(response.json["fields"]) == [field_name]


@pytest.mark.parametrize("menu_price_pence", [50, 50_000])
def test_menu_price_limits_are_inclusive(vendor_client, menu_price_pence):
    assert post_dish(vendor_client, menuPricePence=menu_price_pence).status_code == 201


def test_omitted_allergens_are_refused(vendor_client):
    body = {name: value for name, value in DISH.items() if name != "allergens"}

    assert list(vendor_client.post("/dishes", json=body).json["fields"]) == ["allergens"]


def test_empty_allergens_declare_none(vendor_client):
    assert post_dish(vendor_client, allergens=[]).json["allergens"] == []


def test_allergens_are_deduplicated_and_ordered(vendor_client):
    response = post_dish(vendor_client, allergens=["milk", "celery", "milk"])

    assert response.json["allergens"] == ["celery", "milk"]


@pytest.mark.parametrize(
    ("tag", "allergens", "expected_message"),
    [
        ("vegan", ["milk", "eggs"], "A vegan dish can't contain eggs or milk."),
        ("vegan", ["molluscs"], "A vegan dish can't contain molluscs."),
        ("vegetarian", ["fish"], "A vegetarian dish can't contain fish."),
        ("gluten_free", ["gluten"], "A gluten-free dish can't contain gluten."),
    ],
)
def test_contradiction_is_refused(vendor_client, tag, allergens, expected_message):
    response = post_dish(vendor_client, dietaryTags=[tag], allergens=allergens)

    assert response.json["fields"] == {"dietaryTags": [expected_message]}


def test_edit_that_contradicts_the_stored_allergens_changes_nothing(vendor, vendor_client):
    url = f"/dishes/{create_dish(vendor).id}"

    response = vendor_client.patch(url, json={"name": "Pie", "dietaryTags": ["gluten_free"]})

    assert response.status_code == 422
    assert vendor_client.get(url).json["name"] == "Katsu curry"


@pytest.mark.parametrize(
    "body", [{}, {"dietaryTags": None, "defaultDescription": None}], ids=["omitted", "null"]
)
def test_edit_keeps_fields_without_a_value(vendor_client, body):
    dish = post_dish(vendor_client, co2PerPortionKg=0.45, defaultDescription="With bread").json

    response = vendor_client.patch(f"/dishes/{dish['id']}", json=body | {"name": "Pea soup"})

    assert response.json == dish | {"name": "Pea soup", "version": 2}


def test_edit_is_published_to_the_vendor(vendor, vendor_client, vendor_socket):
    response = vendor_client.patch(f"/dishes/{create_dish(vendor).id}", json={"name": "Pie"})

    assert vendor_socket.get_payloads("dish:update") == [response.json]


def test_co2_follows_the_category_by_default(vendor_client):
    dish = post_dish(vendor_client).json

    edited_dish = vendor_client.patch(f"/dishes/{dish['id']}", json={"category": "main"}).json

    assert (dish["co2PerPortionKg"], edited_dish["co2PerPortionKg"]) == (0.2, 1.3)


def test_null_co2_restores_the_category_estimate(vendor_client):
    dish = post_dish(vendor_client, co2PerPortionKg=2.5).json

    edited_dish = vendor_client.patch(f"/dishes/{dish['id']}", json={"co2PerPortionKg": None}).json

    assert (dish["co2PerPortionKg"], edited_dish["co2PerPortionKg"]) == (2.5, 0.2)


def test_list_pages_through_the_most_listed_dishes_first(vendor, vendor_client):
    for listing_count in (1, 3, 2):
        create_dish(vendor, listing_count=listing_count)

    first_page = vendor_client.get("/dishes?limit=2").json
    last_page = vendor_client.get("/dishes", query_string={"cursor": first_page["nextCursor"]}).json

    assert [dish["listingCount"] for dish in first_page["items"] + last_page["items"]] == [3, 2, 1]


def test_list_omits_archived_dishes_and_other_vendors(vendor, vendor_client):
    create_dish(vendor, archived=True)
    create_dish(create_vendor())

    assert vendor_client.get("/dishes").json["items"] == []


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("PATCH", ""), ("DELETE", ""), ("DELETE", "/photo")]
)
def test_other_vendors_dish_is_not_found(vendor_client, method, suffix):
    url = f"/dishes/{create_dish(create_vendor()).id}{suffix}"

    assert vendor_client.open(url, method=method, json={"name": "Pie"}).status_code == 404
