from typing import Any

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

from app.errors import ErrorResponse
from app.live.schemas import LiveClientMessage, LiveServerMessage

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused."},
    "5XX": {"model": ErrorResponse, "description": "The server or one of its services failed."},
}


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def add_live_schemas(app: FastAPI) -> None:
    """Add the WebSocket messages, which FastAPI omits, to the app's OpenAPI document."""
    _, live_schema = models_json_schema(
        [(LiveClientMessage, "validation"), (LiveServerMessage, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    app.openapi_schema = app.openapi()
    app.openapi_schema["components"]["schemas"].update(live_schema["$defs"])
