import json

from app.api import create_api
from harness.databases import run_alembic
from scripts.export_openapi import OPENAPI_PATH


def test_migrations_match_models(stack):
    assert "No new upgrade operations" in run_alembic(stack.database_url, "check")


def test_committed_openapi_document_is_current():
    committed_document = json.loads(OPENAPI_PATH.read_text())

    assert committed_document == create_api().openapi(), "Run: npm run generate:api"
