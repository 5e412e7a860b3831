import pytest
from pydantic import ValidationError

from app.config import Settings
from harness.processes import wait_until
from tests.helpers import get_error


def test_health_is_ok(client):
    assert client.get_json("/health") == {"status": "ok"}


def test_unknown_path_has_error_shape(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_malformed_json_has_error_shape(client):
    response = client.post("/auth/code", content="{", headers={"Content-Type": "application/json"})

    assert get_error(response) == (422, "invalid_request")


def test_cors_allows_no_origin_by_default(client):
    response = client.get("/health", headers={"Origin": "https://example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_settings_have_no_default_secret(monkeypatch):
    monkeypatch.delenv("JWT_SECRET", raising=False)

    with pytest.raises(ValidationError, match=r"jwt_secret\s+Field required"):
        Settings()


def test_api_log_has_no_coordinates_or_credentials(stack):
    rider = stack.sign_in("Rider One", email="private@example.com")

    rider.get_json("/geo/city", lat=46.47, lng=10.37)
    rider.get("/end-of-log-test")
    wait_until(lambda: "/end-of-log-test" in stack.api.log_path.read_text())

    log = stack.api.log_path.read_text()
    assert "GET /geo/city" in log
    assert [value for value in ("46.47", "private@example.com", rider.token) if value in log] == []
