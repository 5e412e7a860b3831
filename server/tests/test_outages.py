import psycopg
import pytest

from harness.client import encode_track
from harness.databases import create_temporary_database
from harness.processes import wait_until
from harness.stack import SUPPORT_EMAIL, run_stack
from harness.tracks import generate_points
from tests.helpers import (
    get_error,
    get_item_values,
    get_leaderboard,
    get_spot,
    receive_message,
    stop_temporarily,
    subscribe_to_changes,
)

SELECT_BLOCKED_QUERIES = (
    "SELECT pid FROM pg_locks WHERE relation = 'courses'::regclass AND NOT granted"
)


@pytest.fixture(scope="module")
def shared_stack():
    """Overrides the session's stack with one that sweeps often and may be disrupted."""
    with (
        create_temporary_database() as database_url,
        run_stack(database_url, SWEEP_INTERVAL_S="0.5") as stack,
    ):
        yield stack


@pytest.mark.parametrize("service_name", ["redis", "worker"])
def test_upload_during_outage_is_ranked_and_later_assigned(stack, rider, service_name):
    with stop_temporarily(getattr(stack, service_name)):
        run = rider.upload_run()

        assert get_item_values(get_leaderboard(rider, run, by="speed"), "run") == [run]
        assert get_item_values(get_leaderboard(rider, run, by="time"), "run") == [run]
        assert get_spot(rider, run)["courseCount"] == 0
    stack.wait_for_course_assignment()

    assert get_spot(rider, run)["courseCount"] == 1


def test_worker_survives_redis_outage_while_holding_prefetched_tasks(stack, rider):
    with psycopg.connect(stack.database_url) as connection:
        # Blocks the worker's processes, so that further tasks wait in it unacknowledged.
        connection.execute("LOCK TABLE courses")
        for index in range(6):
            rider.upload_run(spotName=f"Spot {index}")
        wait_until(lambda: connection.execute(SELECT_BLOCKED_QUERIES).fetchall())
        with stop_temporarily(stack.redis):
            wait_until(lambda: "Connection to broker lost" in stack.worker.log_path.read_text())
    stack.wait_for_course_assignment()

    assert len(stack.execute_sql("TABLE courses")) == 6


def test_track_of_run_deleted_during_redis_outage_is_removed_later(stack, rider):
    run = rider.upload_run()

    with stop_temporarily(stack.redis):
        rider.delete(f"/runs/{run['remoteId']}").raise_for_status()

    assert wait_until(lambda: stack.list_track_ids() == set())


def test_socket_is_notified_when_redis_returns(stack, rider):
    with subscribe_to_changes(rider) as socket:
        stack.redis.stop()
        stack.redis.start()

        assert receive_message(socket) == {"type": "feedChanged"}


def test_health_is_degraded_during_redis_outage(stack, client):
    with stop_temporarily(stack.redis):
        assert client.get_json("/health") == {"status": "degraded"}


def test_rate_limited_call_returns_503_during_redis_outage(stack, client):
    with stop_temporarily(stack.redis):
        response = client.post("/auth/code", json={"email": "rider@example.com"})

    assert get_error(response) == (503, "service_unavailable")


def test_feedback_is_mailed_after_smtp_outage(stack, client):
    with stop_temporarily(stack.mailbox):
        client.post("/feedback", json={"message": "Hello", "appVersion": "1"}).raise_for_status()
        wait_until(lambda: "MailDeliveryError" in stack.worker.log_path.read_text())

    [message] = wait_until(lambda: stack.mailbox.get_messages(SUPPORT_EMAIL))

    assert "Hello" in message.get_content()


def test_failed_file_write_leaves_no_run(stack, rider, request):
    stack.track_directory.touch()
    request.addfinalizer(stack.track_directory.unlink)

    response = rider.post_run(encode_track(generate_points()))

    assert get_error(response) == (500, "internal_error")
    assert stack.execute_sql("SELECT id FROM runs UNION SELECT id FROM spots") == []


def test_failed_insert_leaves_no_lasting_file(stack, rider):
    stack.execute_sql("ALTER TABLE runs ADD CHECK (name <> 'Rejected')")
    rider.post_run(encode_track(generate_points()), name="Rejected")
    assert len(stack.list_track_ids()) == 1

    stack.execute_sql("UPDATE track_deletions SET due_at = due_at - interval '1 hour'")

    assert wait_until(lambda: stack.list_track_ids() == set())


def test_sweep_deletes_expired_codes(stack, client):
    client.post("/auth/code", json={"email": "rider@example.com"}).raise_for_status()

    stack.execute_sql("UPDATE sign_in_codes SET expires_at = now()")

    assert wait_until(lambda: stack.execute_sql("TABLE sign_in_codes") == [])
