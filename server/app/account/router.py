from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.account.access import load_account
from app.account.deletion import confirm_deletion, delete_user
from app.account.models import User
from app.account.schemas import AccountStatus
from app.dependencies import Claims, Context, Session
from app.error_responses import describe_errors
from app.errors import ErrorCode
from app.restore import recover_from_restore

router = APIRouter(tags=["account"])


@router.delete("/account", status_code=204, responses=describe_errors(ErrorCode.UNAUTHORIZED))
async def delete_account(session: Session, context: Context, claims: Claims) -> None:
    """Deletes the account, its tokens and its records. The next purge deletes its files.

    A repeated request also succeeds, so that the app can retry after a lost response.
    """
    if not await confirm_deletion(session, context.media_storage, claims.user_id):
        account = await load_account(session, context, claims)
        await delete_user(session, context.media_storage, account.user_id)


@router.get("/account/status", responses=describe_errors(ErrorCode.INVALID_REQUEST))
async def get_account_status(
    session: Session, context: Context, user_id: Annotated[UUID, Query(alias="userId")]
) -> AccountStatus:
    """Lets a device distinguish the rows of a signed-out, a deleted and a lost account.

    It needs no token: the device has none for that account, and a user id cannot be guessed.
    """
    await recover_from_restore(session, context.media_storage)
    exists = await session.get(User, user_id) is not None
    is_deleted = not exists and await confirm_deletion(session, context.media_storage, user_id)
    return AccountStatus(exists=exists, is_deleted=is_deleted)
