import pytest

from tests.helpers import get_error

CODE_REQUEST = {"email": "rider@example.com"}


def test_sixth_code_request_for_address_returns_429_on_another_process(stack, client, second_api):
    for _ in range(5):
        client.post("/auth/code", json=CODE_REQUEST).raise_for_status()

    response = stack.create_client(second_api).post("/auth/code", json=CODE_REQUEST)

    assert get_error(response) == (429, "rate_limited")


def test_rate_limited_response_has_retry_after_header(client):
    responses = [client.post("/auth/code", json=CODE_REQUEST) for _ in range(6)]

    assert 0 < int(responses[-1].headers["Retry-After"]) <= 3600


def test_address_limit_does_not_affect_other_addresses(client):
    for _ in range(6):
        client.post("/auth/code", json=CODE_REQUEST)

    assert client.post("/auth/code", json={"email": "other@example.com"}).status_code == 200


@pytest.mark.parametrize(
    ("method", "url", "body", "limit"),
    [
        ("POST", "/auth/verify", CODE_REQUEST | {"code": "000000"}, 100),
        ("GET", "/geo/city?lat=0&lng=0", None, 120),
        ("POST", "/feedback", {"message": "Hello", "appVersion": "1.0.0"}, 20),
    ],
)
def test_public_call_is_limited_per_client(client, method, url, body, limit):
    status_codes = [client.request(method, url, json=body).status_code for _ in range(limit + 1)]

    assert status_codes.index(429) == limit
