"""Dependencies are coroutines because FastAPI would run plain functions in a thread."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.access_tokens import decode_access_token
from app.context import AppContext
from app.errors import ApiError, ErrorCode


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_user_id(request: Request, credentials: Credentials) -> UUID:
    """Return the token's user id. Each service checks that the account still exists."""
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The Authorization header has no bearer token.")
    context = await get_context(request)
    return decode_access_token(context.settings, credentials.credentials, context.clock())


UserId = Annotated[UUID, Depends(get_user_id)]
