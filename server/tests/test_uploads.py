from uuid import uuid4

import polyline
import pytest

from harness.client import encode_track
from harness.tracks import generate_points
from tests.helpers import get_error, get_item_values, get_spot, map_concurrently


def test_upload_computes_totals_from_track(rider):
    run = rider.upload_run(generate_points(speed_mps=10), distanceM="9999")

    expected = {
        "distanceM": 500,
        "movingTimeS": 50,
        "maxSpeedMps": 10,
        "avgSpeedMps": 10,
        "verticalDropM": 40,
    }
    assert {field: run[field] for field in expected} == pytest.approx(expected)


def test_upload_takes_start_time_from_track(rider):
    assert rider.upload_run()["startedAt"] == "2026-06-13T07:12:00Z"


def test_upload_response_has_ranks_at_spot(rider, other_rider):
    other_rider.upload_run(generate_points(speed_mps=20))
    short_slow_points = generate_points(speed_mps=10)[:10]

    result = rider.post_run(encode_track(short_slow_points)).json()

    assert (result["speedRank"], result["timeRank"], result["spot"]["runCount"]) == (2, 1, 2)


def test_other_rider_can_read_run(rider, other_rider):
    run = rider.upload_run(name="../../it's <b>mine</b>")

    assert other_rider.get_json(f"/runs/{run['remoteId']}")["run"] == run


def test_track_url_returns_uploaded_points(rider, other_rider):
    points = generate_points()
    points[3] |= {"speedMps": None, "accuracyM": None, "altitudeM": None}

    run = rider.upload_run(points)

    assert other_rider.get_json(run["trackUrl"]) == {"version": 1, "points": points}


def test_thumbnail_is_simplified_between_track_ends(rider):
    points = generate_points(speed_mps=1, noise_m=3)

    thumbnail = polyline.decode(rider.upload_run(points)["thumbnail"])

    assert len(thumbnail) <= 40
    assert thumbnail[0] == pytest.approx((points[0]["lat"], points[0]["lng"]), abs=1e-5)
    assert thumbnail[-1] == pytest.approx((points[-1]["lat"], points[-1]["lng"]), abs=1e-5)


def test_concurrent_repeats_of_upload_store_one_run(stack, rider):
    client_run_id = str(uuid4())

    runs = map_concurrently(lambda _: rider.upload_run(clientRunId=client_run_id), range(6))

    assert runs == [runs[0]] * 6
    assert get_spot(rider, runs[0])["runCount"] == 1
    assert stack.list_track_ids() == {runs[0]["remoteId"]}


def test_client_run_id_is_scoped_to_owner(rider, other_rider):
    client_run_id = str(uuid4())
    rider.upload_run(clientRunId=client_run_id)

    assert other_rider.upload_run(clientRunId=client_run_id)["ownerUid"] == other_rider.uid


def test_concurrent_first_uploads_create_one_spot_and_one_course(stack, second_api):
    tokens = [stack.sign_in(f"Rider {index}").token for index in range(8)]
    apis = [stack.api, second_api] * 4
    clients = [stack.create_client(api, token) for api, token in zip(apis, tokens, strict=True)]

    map_concurrently(lambda client: client.upload_run(), clients)
    stack.wait_for_course_assignment()

    assert stack.execute_sql("SELECT run_count FROM spots") == [(8,)]
    assert stack.execute_sql("SELECT run_count FROM courses") == [(8,)]


def test_upload_returns_409_without_display_name(stack):
    response = stack.sign_in().post_run(encode_track(generate_points()))

    assert get_error(response) == (409, "display_name_required")


def test_upload_list_has_only_own_runs_latest_first(rider, other_rider):
    client_run_ids = [str(uuid4()), str(uuid4())]
    for client_run_id in client_run_ids:
        rider.upload_run(clientRunId=client_run_id)
    other_rider.upload_run()

    assert get_item_values(rider.get_json("/uploads"), "clientRunId") == client_run_ids[::-1]
