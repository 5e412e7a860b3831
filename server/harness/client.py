import json
from functools import cached_property
from typing import Any
from uuid import uuid4

import httpx

from harness.tracks import Point, generate_points

TIMEOUT_S = 60
# Shared, because building one takes longer than most requests.
SSL_CONTEXT = httpx.create_ssl_context()

JsonObject = dict[str, Any]


def encode_track(points: list[Point]) -> bytes:
    return json.dumps({"version": 1, "points": points}, separators=(",", ":")).encode()


class ApiClient(httpx.Client):
    token: str

    def __init__(self, base_url: str, token: str | None = None) -> None:
        super().__init__(base_url=base_url, timeout=TIMEOUT_S, verify=SSL_CONTEXT, trust_env=False)
        if token is not None:
            self.set_token(token)

    @cached_property
    def uid(self) -> str:
        return str(self.get_json("/profile")["uid"])

    def set_token(self, token: str) -> None:
        self.token = token
        self.headers["Authorization"] = f"Bearer {token}"

    def get_json(self, path: str, **parameters: str | float) -> JsonObject:
        return dict(self.get(path, params=parameters).raise_for_status().json())

    def post_run(self, track_json: bytes, **fields: str) -> httpx.Response:
        defaults = {
            "clientRunId": str(uuid4()),
            "name": "Morning run",
            "sport": "longboard",
            "utcOffsetMinutes": "120",
        }
        files = {"track": ("track.json", track_json, "application/json")}
        return self.post("/runs", data=defaults | fields, files=files)

    def upload_run(self, points: list[Point] | None = None, **fields: str) -> JsonObject:
        """Upload a run that must be accepted, and return its `PublicRun`."""
        response = self.post_run(encode_track(points or generate_points()), **fields)
        return dict(response.raise_for_status().json()["run"])
