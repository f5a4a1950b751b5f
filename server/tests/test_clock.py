def test_clock_reports_the_london_day_in_summer_time(client, clock):
    clock.set("2027-06-06T23:10Z")

    assert client.get("/clock").json == {
        "now": "2027-06-06T23:10:00+00:00",
        "today": "2027-06-07",
        "dayStart": "2027-06-06T23:00:00+00:00",
        "dayEnd": "2027-06-07T23:00:00+00:00",
        "latestWindowEnd": "2027-06-07T22:58:00+00:00",
        "utcOffsetMinutes": 60,
    }


def test_day_of_spring_clock_change_lasts_23_hours(client, clock):
    clock.set("2027-03-28T00:30Z")

    body = client.get("/clock").json

    assert body["dayStart"] == "2027-03-28T00:00:00+00:00"
    assert body["dayEnd"] == "2027-03-28T23:00:00+00:00"
