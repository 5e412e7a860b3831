import math
from contextlib import closing
from http.client import HTTPConnection

import pytest

from harness.client import encode_track
from harness.tracks import START_TIMESTAMP_MS, build_straight_route, generate_points
from tests.helpers import get_error

MEGABYTE = 1024 * 1024


def assert_track_rejected(response, cause):
    assert get_error(response) == (422, "invalid_track")
    assert cause in response.json()["message"]


@pytest.mark.parametrize(
    ("changes", "cause"),
    [
        ({"lat": 46.48}, "jumps faster than 160 km/h at point 10"),
        ({"speedMps": 45}, "speed above 160 km/h"),
        ({"speedMps": -1}, "points.10.speedMps"),
        ({"lng": math.nan}, "points.10.lng: Input should be a finite number"),
        ({"accuracyM": math.inf}, "points.10.accuracyM: Input should be a finite number"),
        ({"lat": 91}, "points.10.lat"),
        ({"t": START_TIMESTAMP_MS}, "times are out of order at point 10"),
        ({"t": START_TIMESTAMP_MS + 9000}, "times are out of order at point 10"),
        ({"t": 10**30}, "points.10.t"),
        ({"segment": 2}, "segments are out of order at point 11"),
    ],
)
def test_invalid_point_returns_422_naming_cause(rider, changes, cause):
    points = generate_points()
    points[10] |= changes

    assert_track_rejected(rider.post_run(encode_track(points)), cause)


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        (b"", "Invalid JSON"),
        (b"\xff\xfe", "Invalid JSON"),
        (b'{"version": 2, "points": []}', "version"),
        (b'{"version": 1, "points": []}', "at least 2 items"),
    ],
)
def test_malformed_track_file_returns_422_naming_cause(rider, content, cause):
    assert_track_rejected(rider.post_run(content), cause)


@pytest.mark.parametrize(("length_m", "speed_mps"), [(19, 1), (40, 10)])
def test_run_below_recorder_minimum_returns_422(rider, length_m, speed_mps):
    points = generate_points(build_straight_route(length_m), speed_mps)

    assert_track_rejected(rider.post_run(encode_track(points)), "shorter than 20 m or 5 s")


@pytest.mark.parametrize(
    ("length_m", "speed_mps"),
    [(20, 4), (2000, 160 / 3.6), (29_999, 1)],
    ids=["20 m in 5 s", "160 km/h", "30,000 points"],
)
def test_run_at_limit_is_accepted(rider, length_m, speed_mps):
    run = rider.upload_run(generate_points(build_straight_route(length_m), speed_mps))

    assert run["distanceM"] == pytest.approx(length_m)


def test_jump_between_segments_is_accepted(rider):
    points = generate_points()
    points += generate_points(origin=(0, 0), start_timestamp_ms=points[-1]["t"] + 1000, segment=2)

    assert rider.upload_run(points)["distanceM"] == pytest.approx(1000)


def test_too_many_points_returns_422_naming_limit(rider):
    points = generate_points(build_straight_route(30_000), speed_mps=1)

    assert_track_rejected(rider.post_run(encode_track(points)), "30,000 points")


def test_oversized_track_returns_413_naming_limit(rider):
    response = rider.post_run(b" " * 6 * MEGABYTE)

    assert get_error(response) == (413, "payload_too_large")
    assert "5 MB" in response.json()["message"]


def test_oversized_content_length_is_rejected_before_body_is_sent(rider):
    headers = {
        **rider.headers,
        "Content-Type": "multipart/form-data; boundary=x",
        "Content-Length": str(100 * MEGABYTE),
    }
    with closing(HTTPConnection(rider.base_url.host, rider.base_url.port, 30)) as connection:
        connection.request("POST", "/runs", headers=headers)

        assert connection.getresponse().status == 413


def test_oversized_chunked_body_returns_413(client):
    response = client.post("/feedback", content=iter([b" " * MEGABYTE] * 6))

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("spotName", "x" * 61), ("sport", "golf"), ("clientRunId", "../1")],
)
def test_invalid_metadata_returns_422_naming_field(rider, field, value):
    response = rider.post_run(encode_track(generate_points()), **{field: value})

    assert (response.status_code, response.json()["field"]) == (422, field)
