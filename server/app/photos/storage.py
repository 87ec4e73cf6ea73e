"""Photo files, at `PHOTO_DIRECTORY/ab/abcdef….jpg` for the remote id `abcdef…`."""

import os
from collections.abc import Iterable
from pathlib import Path


def get_photo_path(photo_directory: Path, remote_id: str) -> Path:
    return photo_directory / remote_id[:2] / f"{remote_id}.jpg"


def write_file_atomically(path: Path, content: bytes) -> None:
    """Leave `path` complete or absent, even after a crash. The caller serialises its writers."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


def delete_photo_files(photo_directory: Path, remote_ids: Iterable[str]) -> None:
    for remote_id in remote_ids:
        get_photo_path(photo_directory, remote_id).unlink(missing_ok=True)
