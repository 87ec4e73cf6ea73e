from typing import Annotated

from fastapi import APIRouter, Form, Path, UploadFile, status
from fastapi.responses import FileResponse

from app.accounts.dependencies import CallerDep
from app.core.clock import get_current_time
from app.core.dependencies import ContextDep, SessionDep
from app.core.errors import ApiError, ErrorCode
from app.core.field_types import EntityId, Timestamp
from app.models.enums import Role
from app.operations.concurrency_limits import limit_concurrency
from app.photos.images import sanitize_image
from app.photos.service import derive_photo_id, is_photo_visible, save_photo
from app.photos.storage import get_photo_path
from app.sync.rows import PhotoRow

JPEG_MEDIA_TYPE = "image/jpeg"
# Decoding the largest accepted image takes over 200 MB.
MAX_CONCURRENT_UPLOADS = 2

router = APIRouter(prefix="/photos", tags=["photos"])


@router.post("", dependencies=[limit_concurrency(MAX_CONCURRENT_UPLOADS)])
def upload_photo(
    caller: CallerDep,
    session: SessionDep,
    context: ContextDep,
    file: UploadFile,
    lot_id: Annotated[EntityId, Form(alias="lotId")],
    photo_id: Annotated[EntityId | None, Form(alias="photoId")] = None,
    taken_at: Annotated[Timestamp | None, Form(alias="takenAt")] = None,
) -> PhotoRow:
    """Store a JPEG, PNG or WebP image. A repeat returns the same row."""
    if caller.member.role == Role.CUSTOMER:
        raise ApiError(
            status.HTTP_403_FORBIDDEN, ErrorCode.FORBIDDEN, "role customer cannot upload photos"
        )
    content = file.file.read()
    photo = save_photo(
        session,
        photo_directory=context.settings.photo_directory,
        facility_id=caller.member.facility_id,
        lot_id=lot_id,
        photo_id=photo_id or derive_photo_id(lot_id, content),
        taken_at=taken_at or get_current_time(),
        jpeg_content=sanitize_image(content),
    )
    session.commit()
    return PhotoRow.model_validate(photo)


@router.get(
    "/{remoteId}",
    response_class=FileResponse,
    responses={status.HTTP_200_OK: {"content": {JPEG_MEDIA_TYPE: {}}}},
)
def download_photo(
    remote_id: Annotated[EntityId, Path(alias="remoteId")],
    caller: CallerDep,
    session: SessionDep,
    context: ContextDep,
) -> FileResponse:
    """Return the photo as a JPEG to whoever may see its lot."""
    path = get_photo_path(context.settings.photo_directory, remote_id)
    if not (is_photo_visible(session, member=caller.member, remote_id=remote_id) and path.exists()):
        raise ApiError(
            status.HTTP_404_NOT_FOUND, ErrorCode.NOT_FOUND, f"photo {remote_id} does not exist"
        )
    return FileResponse(path, media_type=JPEG_MEDIA_TYPE)
