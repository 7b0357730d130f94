from uuid import UUID

from fastapi import APIRouter, Request, Response

from app.dependencies import Claims, Context, Session
from app.error_responses import describe_errors
from app.errors import ErrorCode
from app.media.service import load_photo, store_photo

JPEG_CONTENT = {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}
COMMON_ERRORS = (ErrorCode.UNAUTHORIZED, ErrorCode.INVALID_REQUEST)

router = APIRouter(prefix="/media", tags=["media"])


@router.put(
    "/{key}",
    status_code=204,
    openapi_extra={"requestBody": {"required": True, "content": JPEG_CONTENT}},
    responses=describe_errors(
        *COMMON_ERRORS,
        ErrorCode.MEDIA_QUOTA_EXCEEDED,
        ErrorCode.PAYLOAD_TOO_LARGE,
        ErrorCode.MEDIA_INVALID,
    ),
)
async def upload_photo(
    session: Session, context: Context, claims: Claims, key: UUID, request: Request
) -> None:
    """Stores a JPEG. A second upload succeeds, but replaces only a lost or truncated file."""
    await store_photo(session, context, claims, key, await request.body())


@router.get(
    "/{key}",
    response_class=Response,
    responses={
        200: {"content": JPEG_CONTENT},
        **describe_errors(*COMMON_ERRORS, ErrorCode.NOT_FOUND),
    },
)
async def download_photo(session: Session, context: Context, claims: Claims, key: UUID) -> Response:
    return Response(
        await load_photo(session, context, claims, key),
        media_type="image/jpeg",
        # The URL does not identify the user, so a cached response could reach the next account.
        headers={"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"},
    )
