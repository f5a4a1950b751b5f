import pytest


def test_unknown_route_uses_the_error_shape(client):
    response = client.get("/missing")

    assert response.status_code == 404
    assert response.json == {"code": "not_found", "message": "We couldn't find that.", "fields": {}}


@pytest.mark.parametrize("body", ["{", "[]", '"text"', "[" * 100_000, b"\xff"], ids=range(5))
def test_malformed_json_is_a_field_error(client, body):
    response = client.post("/auth/login", data=body, content_type="application/json")

    assert response.status_code == 422
    assert list(response.json["fields"]) == ["body"]


def test_oversized_body_is_refused(client):
    response = client.post("/auth/login", json={"email": "a" * 300_000})

    assert (response.status_code, response.json["code"]) == (413, "too_large")


def test_unchanged_resource_answers_not_modified(vendor_client):
    etag = vendor_client.get("/me").headers["ETag"]

    assert vendor_client.get("/me", headers={"If-None-Match": etag}).status_code == 304
