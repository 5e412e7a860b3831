import pytest

from harness.tracks import BORMIO, build_straight_route, generate_points
from tests.helpers import get_error, get_item_values, get_leaderboard, get_spot

LIVIGNO = (46.535, 10.135)
ST_MORITZ = (46.50, 9.84)
WHISTLER = (50.10, -122.95)
SOUTH_PACIFIC = (-48.88, -123.39)


def list_spot_names(client, **parameters):
    return get_item_values(client.get_json("/spots", **parameters), "name")


def list_nearby_spot_names(client, position, **parameters):
    return list_spot_names(client, scope="near", lat=position[0], lng=position[1], **parameters)


def upload_south_of_bormio(client, distance_m, spot_name):
    points = generate_points(build_straight_route(500, start_m=distance_m))
    return client.upload_run(points, spotName=spot_name)


@pytest.fixture
def four_spots(rider):
    for origin in [BORMIO, *[LIVIGNO] * 2, *[ST_MORITZ] * 3, *[WHISTLER] * 4]:
        rider.upload_run(generate_points(origin=origin))


def test_acceptance_check_9_upload_is_listed_nearby_and_ranked(rider, other_rider):
    other_rider.upload_run(generate_points(speed_mps=20))
    other_rider.upload_run(generate_points(speed_mps=5))

    run = rider.upload_run(generate_points(speed_mps=10))

    assert list_nearby_spot_names(rider, BORMIO) == ["Bormio"]
    assert get_leaderboard(rider, run)["items"][1] == {"rank": 2, "value": 10, "run": run}


def test_missing_spot_name_is_looked_up(rider):
    spot = get_spot(rider, rider.upload_run())

    assert (spot["name"], spot["countryCode"], spot["countryName"]) == ("Bormio", "IT", "Italy")


def test_runs_far_from_any_place_share_unnamed_spot(rider):
    rider.upload_run(generate_points(origin=SOUTH_PACIFIC))

    spot = get_spot(rider, rider.upload_run(generate_points(origin=SOUTH_PACIFIC)))

    assert (spot["name"], spot["countryCode"], spot["runCount"]) == ("Unnamed spot", None, 2)


def test_spot_names_match_without_case_accents_or_extra_spaces(rider):
    run = rider.upload_run(spotName="Città Alta")

    assert rider.upload_run(spotName=" CITTA   alta")["spotId"] == run["spotId"]


def test_different_names_at_one_position_are_different_spots(rider):
    run = rider.upload_run(spotName="North Road")

    assert rider.upload_run(spotName="South Road")["spotId"] != run["spotId"]


@pytest.mark.parametrize(("distance_m", "is_same_spot"), [(24_900, True), (25_100, False)])
def test_same_name_is_one_spot_within_25_km(rider, distance_m, is_same_spot):
    run = upload_south_of_bormio(rider, 0, "Pass")

    other_run = upload_south_of_bormio(rider, distance_m, "Pass")

    assert (other_run["spotId"] == run["spotId"]) is is_same_spot


def test_same_name_in_another_country_is_different_spot(rider):
    run = rider.upload_run(generate_points(origin=LIVIGNO), spotName="Pass")

    other_run = rider.upload_run(generate_points(origin=ST_MORITZ), spotName="Pass")

    assert other_run["spotId"] != run["spotId"]


def test_spot_has_run_count_and_records(rider):
    rider.upload_run(generate_points(build_straight_route(1000), speed_mps=20))
    rider.upload_run(generate_points(build_straight_route(300), speed_mps=10))

    [spot] = rider.get_json("/spots")["items"]

    assert (spot["runCount"], spot["bestSpeedMps"], spot["bestTimeS"]) == (2, 20, 30)


def test_near_lists_spots_by_distance_across_borders(rider, four_spots):
    names = list_nearby_spot_names(rider, BORMIO, country="IT")

    assert names == ["Bormio", "Livigno", "St. Moritz"]


def test_near_ends_at_50_km(rider):
    upload_south_of_bormio(rider, 49_900, "Inside")
    upload_south_of_bormio(rider, 50_100, "Outside")

    page = rider.get_json("/spots", scope="near", lat=BORMIO[0], lng=BORMIO[1])

    assert get_item_values(page, "distanceM") == pytest.approx([49_900], abs=1)


def test_near_finds_spot_across_antimeridian(rider):
    rider.upload_run(generate_points(origin=(-16.8, 179.99)), spotName="Taveuni")

    assert list_nearby_spot_names(rider, (-16.8, -179.99)) == ["Taveuni"]


def test_world_lists_spots_by_run_count(rider, four_spots):
    assert list_spot_names(rider, scope="world") == ["Whistler", "St. Moritz", "Livigno", "Bormio"]


@pytest.mark.parametrize("scope", ["near", "world"])
def test_country_filters_spots_without_coordinates(rider, four_spots, scope):
    assert list_spot_names(rider, scope=scope, country="it") == ["Livigno", "Bormio"]


@pytest.mark.parametrize("query", ["scope=near", "scope=near&lat=46", "lat=nan&lng=0"])
def test_incomplete_location_returns_422(rider, query):
    assert get_error(rider.get(f"/spots?{query}")) == (422, "invalid_request")
