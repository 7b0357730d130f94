from fastapi import APIRouter

from app.account.service import delete_user
from app.dependencies import Session, UserId
from app.error_responses import describe_errors
from app.errors import ErrorCode

router = APIRouter(tags=["account"])


@router.delete("/account", status_code=204, responses=describe_errors(ErrorCode.UNAUTHORIZED))
async def delete_account(session: Session, user_id: UserId) -> None:
    """Deletes the account, its tokens and its records. The next purge deletes its files.

    A repeated request also succeeds, so that the app can retry after a lost response.
    """
    await delete_user(session, user_id)
