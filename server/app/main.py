"""Entry point of an API process: `uvicorn --factory app.main:create_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.api import create_api
from app.body_limit import BodyLimitMiddleware
from app.config import Settings
from app.geo.places import load_place_index
from app.live.hub import run_live_hub
from app.logs import configure_logging
from app.resources import open_resources


def create_app() -> FastAPI:
    settings = Settings()
    configure_logging()

    @asynccontextmanager
    async def provide_state(_: FastAPI) -> AsyncIterator[dict[str, object]]:
        places = load_place_index()
        # A full collection would otherwise pause requests to scan every imported module.
        gc.freeze()
        async with open_resources(settings) as resources, run_live_hub(resources.redis) as hub:
            yield {"resources": resources, "places": places, "live_hub": hub}

    app = create_api(lifespan=provide_state)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["Authorization"],
        expose_headers=["Retry-After"],
    )
    return app
