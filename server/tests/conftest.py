import shutil

import pytest

from harness.databases import create_temporary_database
from harness.stack import run_stack

# Row locks in the worker's order, where TRUNCATE could deadlock with a task of the previous test.
DELETE_ALL_ROWS = """
    SELECT FROM spots FOR UPDATE;
    DELETE FROM runs;
    DELETE FROM spots;
    DELETE FROM support_messages;
    DELETE FROM sign_in_codes;
    DELETE FROM users;
    DELETE FROM track_deletions;
"""


@pytest.fixture(scope="session")
def shared_stack():
    # The sweep never fires, so it cannot hide a task that a request failed to enqueue.
    with (
        create_temporary_database() as database_url,
        run_stack(database_url, SWEEP_INTERVAL_S="3600") as stack,
    ):
        yield stack


@pytest.fixture
def stack(shared_stack):
    shared_stack.execute_sql(DELETE_ALL_ROWS)
    shared_stack.mailbox.messages.clear()
    shutil.rmtree(shared_stack.track_directory, ignore_errors=True)
    shared_stack.reset_rate_limits()
    yield shared_stack
    shared_stack.close_clients()
    # pytest shows this output when the test fails.
    for service in (shared_stack.api, shared_stack.worker):
        print(service.log_path.read_text())
        service.log_path.write_text("")


@pytest.fixture(scope="session")
def second_api(shared_stack):
    return shared_stack.start_api()


@pytest.fixture
def client(stack):
    """A client without a token."""
    return stack.create_client()


@pytest.fixture
def rider(stack):
    return stack.sign_in("Rider One")


@pytest.fixture
def other_rider(stack):
    return stack.sign_in("Rider Two")
