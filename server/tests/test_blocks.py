import pytest

from harness.tracks import generate_points
from tests.helpers import get_error, get_item_values, get_leaderboard


@pytest.fixture(params=["viewer_is_blocker", "viewer_is_blocked"])
def hidden_run(request, rider, other_rider):
    """A run of `other_rider`, whom `rider` followed until one blocked the other."""
    run = other_rider.upload_run(generate_points(speed_mps=20))
    rider.post(f"/follows/{other_rider.uid}").raise_for_status()
    if request.param == "viewer_is_blocker":
        rider.post(f"/blocks/{other_rider.uid}").raise_for_status()
    else:
        other_rider.post(f"/blocks/{rider.uid}").raise_for_status()
    return run


def test_block_hides_run(rider, hidden_run):
    assert get_error(rider.get(f"/runs/{hidden_run['remoteId']}")) == (404, "not_found")


def test_block_hides_track(rider, hidden_run):
    assert get_error(rider.get(hidden_run["trackUrl"])) == (404, "not_found")


def test_block_hides_leaderboard_entries(rider, hidden_run):
    assert get_leaderboard(rider, hidden_run)["items"] == []


def test_own_rank_does_not_count_hidden_runs(rider, hidden_run):
    run = rider.upload_run(generate_points(speed_mps=10))

    assert get_leaderboard(rider, run)["ownEntry"]["rank"] == 1


def test_block_hides_feed_entries(rider, hidden_run):
    assert rider.get_json("/feed")["items"] == []


def test_block_hides_search_result(rider, hidden_run):
    assert rider.get_json("/profiles", q="Rider")["items"] == []


def test_block_prevents_follow(rider, hidden_run):
    assert get_error(rider.post(f"/follows/{hidden_run['ownerUid']}")) == (404, "not_found")


def test_block_is_listed_only_for_blocker(rider, other_rider):
    rider.post(f"/blocks/{other_rider.uid}")

    assert get_item_values(rider.get_json("/blocks"), "uid") == [other_rider.uid]
    assert other_rider.get_json("/blocks")["items"] == []


def test_unblock_makes_rider_visible(rider, other_rider):
    rider.post(f"/blocks/{other_rider.uid}")

    rider.delete(f"/blocks/{other_rider.uid}")

    assert get_item_values(rider.get_json("/profiles", q="Rider"), "uid") == [other_rider.uid]


def test_blocked_rider_cannot_remove_block(rider, other_rider):
    rider.post(f"/blocks/{other_rider.uid}")

    other_rider.delete(f"/blocks/{rider.uid}")
    other_rider.delete(f"/blocks/{other_rider.uid}")

    assert get_item_values(rider.get_json("/blocks"), "uid") == [other_rider.uid]
