"""Restarts a private PostgreSQL and Redis under concurrent clients, then audits the data.

Run with `python -m scripts.check_faults`. Exits with 1 if anything was lost or duplicated.
"""

import random
import sys
import time
from collections import Counter
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Event
from uuid import uuid4

import httpx

from harness.client import ApiClient, encode_track
from harness.databases import recreate_database
from harness.postgres import PrivatePostgres, run_private_postgres
from harness.processes import Service, wait_until
from harness.stack import Stack, run_stack
from harness.tracks import generate_points

CLIENT_COUNT = 50
MAX_UPLOAD_COUNT = 200
MAX_ATTEMPT_COUNT = 200
SPOT_NAMES = ["North", "East", "South", "West"]
DELETION_PROBABILITY = 0.2
RESTART_COUNT = 3
UPTIME_S = 5
DOWNTIME_S = 2
RETRY_DELAY_S = 0.3
CATCH_UP_TIMEOUT_S = 300
TRACK_JSON = encode_track(generate_points())


class LoadClient:
    """Uploads and deletes runs, retrying after a 503 as the app's upload queue does."""

    def __init__(self, api: ApiClient) -> None:
        self._api = api
        self.status_counts: Counter[int] = Counter()
        self.uploaded_ids: set[str] = set()
        self.deleted_ids: set[str] = set()

    def send_requests(self, should_stop: Event) -> None:
        while not should_stop.is_set() and len(self.uploaded_ids) < MAX_UPLOAD_COUNT:
            fields = {"clientRunId": str(uuid4()), "spotName": random.choice(SPOT_NAMES)}
            response = self._retry_request(partial(self._api.post_run, TRACK_JSON, **fields))
            run_id = response.json()["run"]["remoteId"]
            self.uploaded_ids.add(run_id)
            if random.random() < DELETION_PROBABILITY:
                self._retry_request(partial(self._api.delete, f"/uploads/{fields['clientRunId']}"))
                self.deleted_ids.add(run_id)

    def _retry_request(self, send_request: Callable[[], httpx.Response]) -> httpx.Response:
        for _ in range(MAX_ATTEMPT_COUNT):
            response = send_request()
            self.status_counts[response.status_code] += 1
            if response.status_code != httpx.codes.SERVICE_UNAVAILABLE:
                break
            time.sleep(RETRY_DELAY_S)
        return response.raise_for_status()


def restart_under_load(
    services: list[PrivatePostgres | Service], clients: list[LoadClient]
) -> None:
    should_stop = Event()
    with ThreadPoolExecutor(len(clients)) as executor:
        futures = [executor.submit(client.send_requests, should_stop) for client in clients]
        try:
            for service in services * RESTART_COUNT:
                time.sleep(UPTIME_S)
                service.stop()
                time.sleep(DOWNTIME_S)
                service.start()
        finally:
            should_stop.set()
    for future in futures:
        future.result()


def wait_for_background_work(stack: Stack) -> None:
    stack.wait_for_course_assignment(CATCH_UP_TIMEOUT_S)
    # Skips the hour for which the file of an interrupted upload is kept.
    stack.execute_sql("UPDATE track_deletions SET due_at = now()")
    wait_until(lambda: not stack.execute_sql("TABLE track_deletions"), CATCH_UP_TIMEOUT_S)


def count_defects(stack: Stack, clients: list[LoadClient]) -> dict[str, int]:
    expected_ids = {run_id for each in clients for run_id in each.uploaded_ids - each.deleted_ids}
    stored_ids = {run_id for (run_id,) in stack.execute_sql("SELECT id::text FROM runs")}
    track_ids = stack.list_track_ids()
    inconsistent_spots = stack.execute_sql("""
        SELECT id FROM spots
        WHERE run_count <> (SELECT count(*) FROM runs WHERE spot_id = spots.id)
            OR ARRAY[run_count] <> ARRAY(SELECT run_count FROM courses WHERE spot_id = spots.id)
            OR name IN (SELECT name FROM spots GROUP BY name HAVING count(*) > 1)
    """)
    return {
        "Lost runs": len(expected_ids - stored_ids),
        "Duplicated or undeleted runs": len(stored_ids - expected_ids),
        "Runs without a track file": len(stored_ids - track_ids),
        "Track files without a run": len(track_ids - stored_ids),
        "Duplicated or miscounted spots and courses": len(inconsistent_spots),
    }


def main() -> None:
    with run_private_postgres() as postgres:
        recreate_database(postgres.database_url)
        with run_stack(postgres.database_url, SWEEP_INTERVAL_S="10") as stack:
            clients = [LoadClient(stack.sign_in(f"Rider {index}")) for index in range(CLIENT_COUNT)]
            restart_under_load([postgres, stack.redis], clients)
            wait_for_background_work(stack)
            defect_counts = count_defects(stack, clients)

    counts = {
        "Acknowledged uploads": sum(len(client.uploaded_ids) for client in clients),
        "Acknowledged deletions": sum(len(client.deleted_ids) for client in clients),
        "Requests retried after a 503": sum(client.status_counts[503] for client in clients),
        **defect_counts,
    }
    print(f"### {RESTART_COUNT} restarts each of PostgreSQL and Redis, {CLIENT_COUNT} clients\n")
    print("| Check | Count |\n| --- | --- |")
    for name, count in counts.items():
        print(f"| {name} | {count} |")
    sys.exit(1 if any(defect_counts.values()) else 0)


if __name__ == "__main__":
    main()
