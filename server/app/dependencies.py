"""Dependencies are coroutines because FastAPI would run plain functions in a thread."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.access_tokens import decode_access_token
from app.context import AppContext
from app.database import create_session
from app.errors import ApiError, ErrorCode


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


bearer_scheme = HTTPBearer(auto_error=False)
Context = Annotated[AppContext, Depends(get_context)]
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


async def get_user_id(context: Context, credentials: Credentials) -> UUID:
    """Return the token's user id. Each service checks that the account still exists."""
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "Authorization header has no bearer token")
    return decode_access_token(context.settings, credentials.credentials, context.clock())


async def open_session(context: Context) -> AsyncIterator[AsyncSession]:
    """Yield the request's session. Closing it rolls back whatever a service has not committed."""
    async with create_session(context.engine) as session:
        yield session


UserId = Annotated[UUID, Depends(get_user_id)]
# The "function" scope releases the connection before the response is sent to a slow client.
Session = Annotated[AsyncSession, Depends(open_session, scope="function")]
