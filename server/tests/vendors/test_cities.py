def test_cities_route_lists_the_launch_cities(client):
    cities = client.get("/cities").json["items"]

    assert [(city["name"], city["lat"]) for city in cities] == [
        ("Leeds", 53.7967),
        ("Hull", 53.7429),
    ]
