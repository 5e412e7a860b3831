import re
from uuid import uuid4

import jwt
import pytest

from app.api import create_api
from tests.helpers import get_error

PUBLIC_PATHS = {"/auth/code", "/auth/verify", "/geo/city", "/feedback", "/health"}
PROTECTED_OPERATIONS = [
    (method, path)
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]


def sign_claims(claims, secret):
    return jwt.encode(claims, jwt.Key.from_secret(secret, "HS256"))


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
def test_protected_call_returns_401_without_token(client, method, path):
    response = client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))

    assert get_error(response) == (401, "unauthorized")


def test_malformed_token_returns_401(client):
    client.set_token("not-a-token")

    assert get_error(client.get("/profile")) == (401, "unauthorized")


def test_token_signed_with_another_secret_returns_401(rider):
    rider.set_token(sign_claims(read_claims(rider.token), "x" * 32))

    assert get_error(rider.get("/profile")) == (401, "unauthorized")


def test_expired_token_returns_401(stack, rider):
    claims = read_claims(rider.token) | {"exp": 1}
    rider.set_token(sign_claims(claims, stack.environment["JWT_SECRET"]))

    assert get_error(rider.get("/profile")) == (401, "unauthorized")


def test_sign_out_revokes_token(rider):
    rider.post("/auth/sign-out")

    assert get_error(rider.get("/profile")) == (401, "unauthorized")


def test_sign_out_keeps_other_devices_signed_in(stack):
    first_device = stack.sign_in(email="rider@example.com")
    second_device = stack.sign_in(email="rider@example.com")

    first_device.post("/auth/sign-out")

    assert second_device.get("/profile").status_code == 200
