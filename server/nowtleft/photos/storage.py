"""Stores processed photos in a directory or an object store, in step with the transaction."""

from collections.abc import Callable
from contextlib import suppress
from enum import StrEnum
from threading import BoundedSemaphore
from typing import TypeVar
from uuid import UUID, uuid4

from flask import Flask, Response, current_app
from fsspec.core import url_to_fs
from fsspec.implementations.dirfs import DirFileSystem
from fsspec.implementations.local import LocalFileSystem

from nowtleft.config import Config, get_config
from nowtleft.database import call_after_commit, call_after_rollback
from nowtleft.errors import NotFoundError
from nowtleft.thread_pool import call_in_native_thread

Result = TypeVar("Result")

MAXIMUM_CONCURRENT_CALLS = 6
"""Leaves some of gevent's 10 threads for the DNS lookups on which these calls wait."""

call_semaphore = BoundedSemaphore(MAXIMUM_CONCURRENT_CALLS)


class PhotoKind(StrEnum):
    DISH = "dishes"
    VERIFICATION = "verification"


def init_photo_storage(app: Flask, config: Config) -> None:
    file_system, root_path = url_to_fs(config.photo_storage_url)
    # Only local directories are created. In an object store, makedirs would create the bucket.
    if isinstance(file_system, LocalFileSystem):
        file_system = LocalFileSystem(auto_mkdir=True)
    app.extensions["photo_storage"] = DirFileSystem(root_path, file_system)


def get_file_system() -> DirFileSystem:
    file_system: DirFileSystem = current_app.extensions["photo_storage"]
    return file_system


def call_file_system(operation: Callable[[DirFileSystem], Result]) -> Result:
    """Use a native thread: an object store's asyncio driver cannot be called from gevent's."""
    file_system = get_file_system()
    with call_semaphore:
        return call_in_native_thread(lambda: operation(file_system))


def get_photo_path(kind: PhotoKind, photo_id: UUID) -> str:
    return f"{kind}/{photo_id}.jpg"


def get_dish_photo_url(photo_id: UUID) -> str:
    return f"{get_config().public_url}/photos/{get_photo_path(PhotoKind.DISH, photo_id)}"


def save_photo(kind: PhotoKind, content: bytes) -> UUID:
    """Write content now and return its id. The file is removed if the transaction rolls back."""
    photo_id = uuid4()
    call_after_rollback(lambda: remove_photo_file(kind, photo_id))
    call_file_system(lambda files: files.pipe_file(get_photo_path(kind, photo_id), content))
    return photo_id


def delete_photo(kind: PhotoKind, photo_id: UUID) -> None:
    call_after_commit(lambda: remove_photo_file(kind, photo_id))


def remove_photo_file(kind: PhotoKind, photo_id: UUID) -> None:
    with suppress(FileNotFoundError):
        call_file_system(lambda files: files.rm_file(get_photo_path(kind, photo_id)))


def create_photo_response(kind: PhotoKind, photo_id: UUID) -> Response:
    try:
        content = call_file_system(lambda files: files.cat_file(get_photo_path(kind, photo_id)))
    except FileNotFoundError:
        raise NotFoundError("photo") from None
    return Response(content, mimetype="image/jpeg")
