import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from websockets.sync.client import connect

from app.tracks.schemas import TrackFile, TrackPoint
from app.tracks.track import Track

RECEIVE_TIMEOUT_S = 30


def get_error(response):
    return response.status_code, response.json()["code"]


def get_item_values(page, field):
    return [item[field] for item in page["items"]]


def get_leaderboard(client, run, **parameters):
    return client.get_json(f"/spots/{run['spotId']}/leaderboard", **parameters)


def get_spot(client, run):
    return client.get_json(f"/spots/{run['spotId']}")


def build_track(points):
    validated_points = [TrackPoint.model_validate(point) for point in points]
    return Track.from_file(TrackFile.model_construct(version=1, points=validated_points))


def map_concurrently(function, arguments):
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))


@contextmanager
def stop_temporarily(service):
    service.stop()
    try:
        yield
    finally:
        service.start()


def open_socket(client):
    return connect(str(client.base_url.copy_with(scheme="ws", path="/live")), proxy=None)


def receive_message(socket):
    return json.loads(socket.recv(RECEIVE_TIMEOUT_S))


def send_message(socket, **message):
    """Send a message and wait for its acknowledgement, skipping events from before it."""
    socket.send(json.dumps(message))
    while receive_message(socket)["type"] != "subscribed":
        pass


@contextmanager
def subscribe_to_changes(client, *spot_ids):
    with open_socket(client) as socket:
        send_message(socket, type="authenticate", token=client.token)
        send_message(socket, type="subscribe", spotIds=spot_ids)
        yield socket
