import pytest

from tests.helpers import get_error, map_concurrently, stop_temporarily

EMAIL = "rider@example.com"


def request_code(stack, client):
    client.post("/auth/code", json={"email": EMAIL}).raise_for_status()
    return stack.mailbox.get_latest_code(EMAIL)


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_first_sign_in_creates_profile_without_display_name(stack, client):
    profile = verify_code(client, request_code(stack, client)).json()["profile"]

    assert (profile["email"], profile["displayName"], profile["following"]) == (EMAIL, None, [])


def test_sign_in_finds_account_regardless_of_email_case(stack, client):
    rider = stack.sign_in(email=EMAIL)

    response = verify_code(client, request_code(stack, client), email=EMAIL.upper())

    assert response.json()["profile"]["uid"] == rider.uid


def test_code_response_does_not_reveal_account(stack, client):
    stack.sign_in(email=EMAIL)

    known = client.post("/auth/code", json={"email": EMAIL})
    unknown = client.post("/auth/code", json={"email": "unknown@example.com"})

    assert (known.status_code, known.json()) == (unknown.status_code, unknown.json())


def test_verify_response_does_not_reveal_account(stack, client):
    stack.sign_in(email=EMAIL)

    known = verify_code(client, "000000")
    unknown = verify_code(client, "000000", email="unknown@example.com")

    assert (known.status_code, known.json()) == (unknown.status_code, unknown.json())


def test_code_is_stored_hashed(stack, client):
    code = request_code(stack, client)

    [(code_hash,)] = stack.execute_sql("SELECT code_hash FROM sign_in_codes")

    assert code not in code_hash


def test_wrong_code_returns_400(stack, client):
    response = verify_code(client, get_wrong_code(request_code(stack, client)))

    assert get_error(response) == (400, "code_incorrect")


def test_code_of_another_address_is_rejected(stack, client):
    response = verify_code(client, request_code(stack, client), email="other@example.com")

    assert get_error(response) == (400, "code_expired")


def test_code_succeeds_once_under_concurrent_use(stack, client):
    code = request_code(stack, client)

    responses = map_concurrently(lambda _: verify_code(client, code), range(4))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_code_expires_after_10_minutes(stack, client):
    code = request_code(stack, client)
    stack.execute_sql("UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'")

    assert get_error(verify_code(client, code)) == (400, "code_expired")


def test_code_succeeds_on_fifth_attempt(stack, client):
    code = request_code(stack, client)
    for _ in range(4):
        verify_code(client, get_wrong_code(code))

    assert verify_code(client, code).status_code == 200


def test_code_expires_after_five_concurrent_wrong_attempts(stack, client):
    code = request_code(stack, client)
    map_concurrently(lambda _: verify_code(client, get_wrong_code(code)), range(5))

    assert get_error(verify_code(client, code)) == (400, "code_expired")


def test_new_code_replaces_previous_code(stack, client):
    previous_code = request_code(stack, client)
    request_code(stack, client)

    assert get_error(verify_code(client, previous_code)) == (400, "code_incorrect")


def test_smtp_outage_returns_503(stack, client):
    with stop_temporarily(stack.mailbox):
        response = client.post("/auth/code", json={"email": EMAIL})

    assert get_error(response) == (503, "service_unavailable")


@pytest.mark.parametrize(
    "email", ["rider", f"{EMAIL}\r\nBcc: other@example.com", "=?utf-8?q?a=0Ab?=@example.com"]
)
def test_invalid_email_returns_422_naming_field(client, email):
    response = client.post("/auth/code", json={"email": email})

    assert (response.status_code, response.json()["field"]) == (422, "email")
