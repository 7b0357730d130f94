"""Dependencies are coroutines because FastAPI would run plain functions in a thread."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.access_tokens import AccessClaims, decode_access_token
from app.context import AppContext
from app.database import create_session
from app.errors import ApiError, ErrorCode


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


bearer_scheme = HTTPBearer(auto_error=False)
Context = Annotated[AppContext, Depends(get_context)]
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


async def get_access_claims(context: Context, credentials: Credentials) -> AccessClaims:
    """Verify the token without a query. `load_account` checks that its session still exists."""
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "Authorization header has no bearer token")
    claims = decode_access_token(context.settings, credentials.credentials)
    if claims.expires_at <= context.clock():
        raise ApiError(ErrorCode.UNAUTHORIZED, "access token expired")
    return claims


async def get_client_host(request: Request) -> str:
    return request.client.host if request.client else ""


async def open_session(context: Context) -> AsyncIterator[AsyncSession]:
    """Yield the request's session. Closing it rolls back whatever a service has not committed."""
    async with create_session(context.engine) as session:
        yield session


ClientHost = Annotated[str, Depends(get_client_host)]
Claims = Annotated[AccessClaims, Depends(get_access_claims)]
# The "function" scope releases the connection before the response is sent to a slow client.
Session = Annotated[AsyncSession, Depends(open_session, scope="function")]
