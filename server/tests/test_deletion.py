from uuid import uuid4

import pytest

from app.models import Base
from harness.client import encode_track
from harness.processes import wait_until
from harness.tracks import build_straight_route, generate_points
from tests.helpers import get_error, get_spot, map_concurrently


def delete_run(client, run):
    return client.delete(f"/runs/{run['remoteId']}")


def test_deleted_run_returns_404(rider):
    run = rider.upload_run()

    delete_run(rider, run)

    assert get_error(rider.get(f"/runs/{run['remoteId']}")) == (404, "not_found")


def test_delete_run_returns_403_for_non_owner(rider, other_rider):
    run = rider.upload_run()

    assert get_error(delete_run(other_rider, run)) == (403, "forbidden")
    assert rider.get(run["trackUrl"]).status_code == 200


def test_delete_run_removes_only_its_track_file(stack, rider):
    deleted_run, remaining_run = rider.upload_run(), rider.upload_run()

    delete_run(rider, deleted_run)
    wait_until(lambda: not stack.execute_sql("SELECT run_id FROM track_deletions"))

    assert stack.list_track_ids() == {remaining_run["remoteId"]}


def test_delete_upload_finds_run_by_client_run_id(rider):
    client_run_id = str(uuid4())
    rider.upload_run(clientRunId=client_run_id)

    rider.delete(f"/uploads/{client_run_id}")

    assert rider.get_json("/uploads")["items"] == []


def test_delete_upload_succeeds_without_stored_copy(rider):
    assert rider.delete(f"/uploads/{uuid4()}").status_code == 204


def test_delete_upload_keeps_run_of_another_owner(rider, other_rider):
    client_run_id = str(uuid4())
    run = rider.upload_run(clientRunId=client_run_id)

    other_rider.delete(f"/uploads/{client_run_id}")

    assert rider.get(run["trackUrl"]).status_code == 200


def test_deleting_last_run_removes_spot(stack, rider):
    run = rider.upload_run()
    stack.wait_for_course_assignment()

    delete_run(rider, run)

    assert get_error(rider.get(f"/spots/{run['spotId']}")) == (404, "not_found")


def test_deleting_record_run_recomputes_spot_records(rider):
    run = rider.upload_run(generate_points(speed_mps=10))

    delete_run(rider, rider.upload_run(generate_points(speed_mps=20)))

    spot = get_spot(rider, run)
    assert (spot["runCount"], spot["bestSpeedMps"], spot["bestTimeS"]) == (1, 10, 50)


def test_deleting_run_decrements_course_run_count(stack, rider):
    source_run = rider.upload_run()
    stack.wait_for_course_assignment()
    expected_courses = get_spot(rider, source_run)["courses"]
    second_run = rider.upload_run()
    stack.wait_for_course_assignment()

    delete_run(rider, second_run)

    assert get_spot(rider, source_run)["courses"] == expected_courses


def test_deleted_account_token_returns_401(rider):
    rider.delete("/account")

    assert get_error(rider.get("/spots")) == (401, "unauthorized")


def test_delete_account_leaves_no_rows_or_files(stack, other_rider):
    rider = stack.sign_in("Rider One", email="rider@example.com")
    rider.upload_run()
    rider.upload_run(spotName="Second spot")
    rider.post("/auth/code", json={"email": "rider@example.com"})
    rider.post(f"/blocks/{stack.sign_in('Rider Three').uid}")
    for actor, target in [(rider, other_rider), (other_rider, rider)]:
        actor.post(f"/follows/{target.uid}").raise_for_status()
        actor.post("/reports", json={"riderUid": target.uid, "reason": "other"}).raise_for_status()
    stack.wait_for_course_assignment()

    rider.delete("/account").raise_for_status()
    wait_until(lambda: not stack.execute_sql("SELECT run_id FROM track_deletions"))

    row_counts = {table: len(stack.execute_sql(f"TABLE {table}")) for table in Base.metadata.tables}
    assert row_counts == dict.fromkeys(row_counts, 0) | {"users": 2, "auth_sessions": 2}
    assert stack.list_track_ids() == set()


@pytest.fixture
def remaining_run(stack, rider, other_rider):
    """A run 10 m beside the one that defined its spot and course, whose account is deleted."""
    rider.upload_run()
    stack.wait_for_course_assignment()
    run = other_rider.upload_run(generate_points(build_straight_route(500, east_m=10)))
    stack.wait_for_course_assignment()
    rider.delete("/account").raise_for_status()
    stack.wait_for_course_assignment()
    return run


def test_spot_position_is_derived_again_from_remaining_run(other_rider, remaining_run):
    spot = get_spot(other_rider, remaining_run)

    assert (spot["lng"], spot["thumbnail"]) == (remaining_run["lng"], remaining_run["thumbnail"])


def test_course_line_is_derived_again_from_remaining_run(stack, remaining_run):
    [(line,)] = stack.execute_sql("SELECT line FROM courses")

    assert [lng for _, lng in line] == pytest.approx([remaining_run["lng"]] * 2, abs=1e-7)


def test_uploads_concurrent_with_account_deletion_leave_no_runs(stack, rider):
    track_json = encode_track(generate_points())
    requests = [lambda: rider.post_run(track_json)] * 6 + [lambda: rider.delete("/account")]

    responses = map_concurrently(lambda send_request: send_request(), requests)

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert stack.execute_sql("SELECT id FROM runs UNION SELECT id FROM spots") == []
