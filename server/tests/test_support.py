import os
import re
import subprocess
import sys
from uuid import uuid4

import pytest

from harness.processes import wait_until
from harness.stack import SUPPORT_EMAIL
from tests.helpers import get_error


def send_feedback(client, message):
    return client.post("/feedback", json={"message": message, "appVersion": "1.2.3"})


def report_run(client, run, **fields):
    report = {"riderUid": run["ownerUid"], "runId": run["remoteId"], "reason": "cheating"}
    return client.post("/reports", json=report | fields)


def wait_for_support_mail(stack):
    return wait_until(lambda: stack.mailbox.get_messages(SUPPORT_EMAIL))[0]


def run_moderation_command(stack, *arguments):
    return subprocess.run(
        [sys.executable, "-m", "app.moderation", *arguments],
        env=os.environ | stack.environment,
        capture_output=True,
        text=True,
    )


def run_mailed_command(stack, command):
    body = wait_for_support_mail(stack).get_content()
    [target_id] = re.findall(rf"python -m app.moderation {command} (\S+)", body)
    run_moderation_command(stack, command, target_id).check_returncode()


def test_feedback_is_stored(stack, client):
    send_feedback(client, "More hills")

    [(body,)] = stack.execute_sql("SELECT body FROM support_messages")

    assert body == "App version: 1.2.3\n\nMore hills"


def test_feedback_is_mailed_as_unchanged_text(stack, client):
    lines = ["Più veloce 🛹", ".", "Bcc: other@example.com", "<b>bold</b>", "x" * 1500]

    send_feedback(client, "\n".join(lines))

    assert wait_for_support_mail(stack).get_content().splitlines()[2:] == lines


@pytest.mark.parametrize("message", ["", "  ", "x" * 2001], ids=["empty", "blank", "too long"])
def test_feedback_outside_length_limit_returns_422_naming_field(client, message):
    response = send_feedback(client, message)

    assert (response.status_code, response.json()["field"]) == (422, "message")


def test_report_is_mailed_with_reason_and_details(stack, rider, other_rider):
    report_run(rider, other_rider.upload_run(), details="Recorded in a car")

    message = wait_for_support_mail(stack)

    assert message["Subject"] == "Dropline report: cheating"
    assert "> Recorded in a car" in message.get_content()


def test_report_returns_404_when_rider_does_not_own_run(rider, other_rider):
    response = report_run(rider, rider.upload_run(), riderUid=other_rider.uid)

    assert get_error(response) == (404, "not_found")


def test_blocked_rider_can_be_reported(rider, other_rider):
    run = other_rider.upload_run()
    rider.post(f"/blocks/{other_rider.uid}")

    assert report_run(rider, run).status_code == 204


def test_mailed_command_removes_reported_run(stack, rider, other_rider):
    report_run(rider, other_rider.upload_run())

    run_mailed_command(stack, "remove-run")

    assert other_rider.get_json("/uploads")["items"] == []


def test_mailed_command_removes_reported_account(stack, rider, other_rider):
    report_run(rider, other_rider.upload_run())

    run_mailed_command(stack, "remove-account")

    assert get_error(other_rider.get("/profile")) == (401, "unauthorized")


def test_moderation_command_fails_for_unknown_id(stack):
    run_id = str(uuid4())

    result = run_moderation_command(stack, "remove-run", run_id)

    assert (result.returncode, result.stderr) == (1, f"remove-run: id {run_id} does not exist\n")
