import pytest

from tests.helpers import get_item_values


def search_names(client, term, **parameters):
    return get_item_values(client.get_json("/profiles", q=term, **parameters), "displayName")


def test_display_name_is_stored_without_extra_whitespace(rider):
    rider.put("/profile", json={"displayName": "  Night \n Rider "})

    assert rider.get_json("/profile")["displayName"] == "Night Rider"


def test_display_name_length_is_counted_in_code_points(rider):
    assert rider.put("/profile", json={"displayName": "🛹" * 30}).status_code == 200


@pytest.mark.parametrize("display_name", ["A", " A ", "A" * 31, "A\x00B", None])
def test_invalid_display_name_returns_422_naming_field(rider, display_name):
    response = rider.put("/profile", json={"displayName": display_name})

    assert (response.status_code, response.json()["field"]) == (422, "displayName")


def test_search_ignores_case_and_accents(stack, rider):
    stack.sign_in("Tést Løng")

    assert search_names(rider, "TEST LONG") == ["Tést Løng"]


def test_search_lists_prefix_matches_before_other_matches(stack, rider):
    for name in ("Downhill", "Hillside", "Valley"):
        stack.sign_in(name)

    assert search_names(rider, "hill") == ["Hillside", "Downhill"]


def test_short_search_term_matches_only_prefixes(stack, rider):
    for name in ("Downhill", "Hillside"):
        stack.sign_in(name)

    assert search_names(rider, "hi") == ["Hillside"]


@pytest.mark.parametrize("term", ["%", "___", "\\", "' OR 1=1 --"])
def test_search_treats_sql_syntax_as_text(rider, other_rider, term):
    assert search_names(rider, term) == []


def test_search_omits_viewer(rider, other_rider):
    assert search_names(rider, "rider") == ["Rider Two"]


def test_search_result_has_only_public_fields(rider, other_rider):
    other_rider.upload_run()
    rider.post(f"/follows/{other_rider.uid}")

    assert rider.get_json("/profiles", q="two")["items"] == [
        {"uid": other_rider.uid, "displayName": "Rider Two", "runCount": 1, "isFollowing": True}
    ]
