"""Schemathesis sends requests that it generates from openapi.json to the local server."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from hypothesis.strategies import booleans
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from scripts.export_openapi import OPENAPI_PATH

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "15"))

config = schemathesis.Config.from_dict({"phases": {"coverage": {"enabled": False}}})
schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=config)


@pytest.fixture
def existing_ids(rider, other_rider):
    """Path parameters by resource. Random ids would end most requests at a 404."""
    run = rider.upload_run()
    return {
        "runs": {"id": run["remoteId"]},
        "spots": {"id": run["spotId"]},
        "follows": {"uid": other_rider.uid},
        "blocks": {"uid": other_rider.uid},
    }


@schema.parametrize()
@schema.given(use_existing_id=booleans())
@settings(
    max_examples=EXAMPLE_COUNT,
    deadline=None,
    derandomize=True,
    database=None,
    suppress_health_check=list(HealthCheck),
)
def test_generated_request_gets_documented_response(
    case, stack, rider, existing_ids, use_existing_id
):
    stack.reset_rate_limits()
    if use_existing_id:
        case.path_parameters = existing_ids.get(case.path.split("/")[1], case.path_parameters)

    case.call_and_validate(
        base_url=stack.api.url,
        headers={"Authorization": f"Bearer {rider.token}"},
        checks=[not_a_server_error, content_type_conformance, response_schema_conformance],
    )
