import pytest
from websockets import ConnectionClosed

from tests.helpers import open_socket, receive_message, send_message, subscribe_to_changes


@pytest.fixture
def run(stack, other_rider):
    uploaded_run = other_rider.upload_run()
    stack.wait_for_course_assignment()
    return uploaded_run


def get_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        receive_message(socket)
    return closure.value.rcvd.code


def test_upload_to_one_process_reaches_feed_socket_on_another(
    stack, second_api, rider, other_rider
):
    rider.post(f"/follows/{other_rider.uid}")

    with subscribe_to_changes(stack.create_client(second_api, rider.token)) as socket:
        other_rider.upload_run()

        assert receive_message(socket) == {"type": "feedChanged"}


def test_upload_to_one_process_reaches_spot_socket_on_another(stack, second_api, rider, run):
    second_client = stack.create_client(second_api, rider.token)

    with subscribe_to_changes(second_client, run["spotId"]) as socket:
        rider.upload_run()

        assert receive_message(socket) == {"type": "spotChanged", "spotId": run["spotId"]}


def test_deletion_notifies_followers(rider, other_rider, run):
    rider.post(f"/follows/{other_rider.uid}")

    with subscribe_to_changes(rider) as socket:
        other_rider.delete(f"/runs/{run['remoteId']}")

        assert receive_message(socket) == {"type": "feedChanged"}


def test_subscribe_replaces_watched_spots(rider, other_rider, run):
    rider.post(f"/follows/{other_rider.uid}")

    with subscribe_to_changes(rider, run["spotId"]) as socket:
        send_message(socket, type="subscribe", spotIds=[])
        other_rider.upload_run()

        # An event's spot messages precede its feed message.
        assert receive_message(socket) == {"type": "feedChanged"}


def test_upload_by_unfollowed_rider_does_not_notify_feed(rider, other_rider, run):
    with subscribe_to_changes(rider, run["spotId"]) as socket:
        other_rider.upload_run(spotName="Unwatched spot")
        other_rider.upload_run()

        assert receive_message(socket) == {"type": "spotChanged", "spotId": run["spotId"]}


def test_invalid_token_closes_socket_with_4401(client):
    with open_socket(client) as socket:
        socket.send('{"type": "authenticate", "token": "not-a-token"}')

        assert get_close_code(socket) == 4401


def test_revoked_token_closes_socket_instead_of_receiving_event(rider, other_rider):
    rider.post(f"/follows/{other_rider.uid}")

    with subscribe_to_changes(rider) as socket:
        rider.post("/auth/sign-out")
        other_rider.upload_run()

        assert get_close_code(socket) == 4401


def test_subscribe_before_authentication_closes_socket_with_1008(client):
    with open_socket(client) as socket:
        socket.send('{"type": "subscribe", "spotIds": []}')

        assert get_close_code(socket) == 1008


@pytest.mark.parametrize("frame", ["not JSON", '{"type": "unknown"}', b"binary"])
def test_malformed_message_closes_socket_with_1008(rider, frame):
    with subscribe_to_changes(rider) as socket:
        socket.send(frame)

        assert get_close_code(socket) == 1008
