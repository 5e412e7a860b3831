import json

import pytest

from app.tracks.summary import compute_run_summary
from harness.databases import SERVER_DIRECTORY
from tests.helpers import build_track

VECTORS = json.loads((SERVER_DIRECTORY.parent / "test-vectors/run-summary.json").read_text())


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_summary_matches_vector_shared_with_app(vector):
    summary = compute_run_summary(build_track(vector["points"]))

    assert summary.model_dump() == pytest.approx(vector["expected"], abs=1e-6)
