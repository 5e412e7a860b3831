from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Path, Response

from app.auth.dependencies import CurrentUserId
from app.dependencies import AppResources, Database, Places
from app.pagination import PageParams
from app.runs import deletion, service, upload
from app.runs.schemas import PublicRunPage, RunDetail, RunUploadForm, UploadPage
from app.tracks.schemas import TrackFile

router = APIRouter(tags=["runs"])

RunId = Annotated[UUID, Path(alias="id")]


@router.post("/runs")
async def upload_run(
    form: Annotated[RunUploadForm, File()],
    db: Database,
    resources: AppResources,
    places: Places,
    user_id: CurrentUserId,
) -> RunDetail:
    """Publish a run. Idempotent on the rider and `clientRunId`."""
    track_json = await form.track.read()
    run_id = await upload.upload_run(db, resources, places, user_id, form, track_json)
    return await service.get_run_detail(db, user_id, run_id)


@router.get("/runs/{id}")
async def get_run(run_id: RunId, db: Database, user_id: CurrentUserId) -> RunDetail:
    return await service.get_run_detail(db, user_id, run_id)


@router.delete("/runs/{id}", status_code=204)
async def delete_run(
    run_id: RunId, db: Database, resources: AppResources, user_id: CurrentUserId
) -> None:
    """Remove a public run. Only its owner may."""
    await deletion.delete_own_run(db, resources, user_id, run_id)


@router.get("/runs/{id}/track", response_model=TrackFile)
async def get_track(
    run_id: RunId, db: Database, resources: AppResources, user_id: CurrentUserId
) -> Response:
    track_json = await service.read_track(db, resources.track_store, user_id, run_id)
    return Response(track_json, media_type="application/json")


@router.get("/uploads")
async def list_uploads(page: PageParams, db: Database, user_id: CurrentUserId) -> UploadPage:
    """The signed-in rider's public runs, latest upload first."""
    return await service.list_uploads(db, user_id, page)


@router.delete("/uploads/{clientRunId}", status_code=204)
async def delete_upload(
    client_run_id: Annotated[UUID, Path(alias="clientRunId")],
    db: Database,
    resources: AppResources,
    user_id: CurrentUserId,
) -> None:
    """Remove the rider's public copy of a local run. Succeeds when there is none."""
    await deletion.delete_upload(db, resources, user_id, client_run_id)


@router.get("/feed")
async def get_feed(page: PageParams, db: Database, user_id: CurrentUserId) -> PublicRunPage:
    """Runs of followed riders, latest upload first."""
    return await service.get_feed(db, user_id, page)
