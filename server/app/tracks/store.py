import asyncio
import os
from contextlib import suppress
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os


def flush_to_disk(*paths: Path) -> None:
    for path in paths:
        descriptor = os.open(path, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)


class TrackStore:
    """One immutable JSON file per run, spread over 256 subdirectories."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def get_path(self, run_id: UUID) -> Path:
        return self._directory / run_id.hex[:2] / f"{run_id}.json"

    async def write_track(self, run_id: UUID, track_json: bytes) -> None:
        """Return once the file and its directory entries would survive a power failure."""
        path = self.get_path(run_id)
        await aiofiles.os.makedirs(path.parent, exist_ok=True)
        async with aiofiles.open(path, "xb") as file:
            await file.write(track_json)
        await asyncio.to_thread(flush_to_disk, path, path.parent, self._directory)

    async def read_track(self, run_id: UUID) -> bytes:
        async with aiofiles.open(self.get_path(run_id), "rb") as file:
            return await file.read()

    async def delete_track(self, run_id: UUID) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self.get_path(run_id))
