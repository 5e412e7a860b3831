import pytest


@pytest.mark.parametrize(
    ("lat", "lng", "expected_name", "expected_country"),
    [
        (37.7544, -122.4477, "San Francisco", "United States"),
        (48.886, 2.343, "Paris", "France"),
        (48.89, 2.34, "Paris", "France"),
        (41.42, 2.12, "Barcelona", "Spain"),
        (51.56, -0.16, "London", "United Kingdom"),
        (50.10, -122.95, "Whistler", "Canada"),
        (37.87, -122.26, "Berkeley", "United States"),
    ],
)
def test_lookup_returns_city_instead_of_district(client, lat, lng, expected_name, expected_country):
    city = client.get_json("/geo/city", lat=lat, lng=lng)

    assert (city["name"], city["countryName"]) == (expected_name, expected_country)


@pytest.mark.parametrize(("lat", "lng"), [(-48.88, -123.39), (90, 180)])
def test_lookup_returns_nulls_without_place_within_100_km(client, lat, lng):
    city = client.get_json("/geo/city", lat=lat, lng=lng)

    assert city == {"name": None, "countryCode": None, "countryName": None}


def test_latitude_out_of_range_returns_422_naming_field(client):
    response = client.get("/geo/city?lat=91&lng=0")

    assert (response.status_code, response.json()["field"]) == (422, "lat")
