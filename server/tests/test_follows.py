from uuid import uuid4

import pytest

from tests.helpers import get_error, get_item_values


@pytest.fixture
def followee(rider, other_rider):
    rider.post(f"/follows/{other_rider.uid}").raise_for_status()
    return other_rider


def test_profile_lists_followed_uids(rider, followee):
    assert rider.get_json("/profile")["following"] == [followee.uid]


def test_repeated_follow_lists_rider_once(rider, followee):
    rider.post(f"/follows/{followee.uid}").raise_for_status()

    assert get_item_values(rider.get_json("/follows"), "uid") == [followee.uid]


def test_unfollow_removes_rider_from_list(rider, followee):
    rider.delete(f"/follows/{followee.uid}")

    assert rider.get_json("/follows")["items"] == []


def test_unfollow_does_not_affect_other_followers(stack, rider, followee):
    stack.sign_in("Rider Three").delete(f"/follows/{followee.uid}")

    assert rider.get_json("/profile")["following"] == [followee.uid]


def test_follow_returns_403_for_own_account(rider):
    assert get_error(rider.post(f"/follows/{rider.uid}")) == (403, "forbidden")


def test_follow_returns_404_for_unknown_rider(rider):
    assert get_error(rider.post(f"/follows/{uuid4()}")) == (404, "not_found")


def test_feed_has_only_runs_of_followed_riders(stack, rider, followee):
    run = followee.upload_run()
    rider.upload_run()
    stack.sign_in("Rider Three").upload_run()

    assert rider.get_json("/feed")["items"] == [run]


def test_feed_pages_merge_riders_latest_upload_first(stack, rider, followee):
    second_followee = stack.sign_in("Rider Three")
    rider.post(f"/follows/{second_followee.uid}")
    for index, uploader in enumerate([followee, second_followee, followee, followee]):
        uploader.upload_run(name=str(index))

    first_page = rider.get_json("/feed", limit=2)
    second_page = rider.get_json("/feed", limit=2, offset=first_page["nextOffset"])

    assert get_item_values(first_page, "name") == ["3", "2"]
    assert get_item_values(second_page, "name") == ["1", "0"]
    assert second_page["nextOffset"] is None


def test_page_size_above_100_returns_422_naming_field(rider):
    response = rider.get("/feed", params={"limit": 101})

    assert (response.status_code, response.json()["field"]) == (422, "limit")
