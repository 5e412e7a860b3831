from importlib.metadata import version

from fastapi import FastAPI
from starlette.types import Lifespan

from app.auth.router import router as auth_router
from app.error_handlers import add_error_handlers
from app.geo.router import router as geo_router
from app.health import router as health_router
from app.leaderboards.router import router as leaderboards_router
from app.live.router import router as live_router
from app.openapi import ERROR_RESPONSES, add_live_schemas, get_operation_id
from app.riders.router import router as riders_router
from app.runs.router import router as runs_router
from app.spots.router import router as spots_router
from app.support.router import router as support_router

ROUTERS = (
    auth_router,
    riders_router,
    runs_router,
    spots_router,
    leaderboards_router,
    geo_router,
    support_router,
    health_router,
    live_router,
)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Build the routes and their OpenAPI document, neither of which depends on the settings."""
    app = FastAPI(
        title="Dropline API",
        version=version("dropline-server"),
        lifespan=lifespan,
        # Both documentation pages load their scripts from a third party.
        docs_url=None,
        redoc_url=None,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=get_operation_id,
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    add_live_schemas(app)
    return app
