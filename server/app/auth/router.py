from typing import Annotated

from fastapi import APIRouter, Form, Request
from fastapi.responses import RedirectResponse

from app.auth.codes import send_code, sign_in_with_code
from app.auth.oauth import build_app_redirect_url, sign_in_with_id_token
from app.auth.schemas import (
    CodeRequest,
    CodeVerificationRequest,
    OAuthCallbackForm,
    OAuthRequest,
    OAuthResponse,
    RefreshRequest,
    RefreshTokenRequest,
    TokenResponse,
)
from app.auth.sessions import end_auth_session, refresh_auth_session
from app.dependencies import ClientHost, Context, Session
from app.error_responses import describe_errors
from app.errors import ErrorCode

router = APIRouter(
    prefix="/auth",
    tags=["auth"],
    responses=describe_errors(ErrorCode.PAYLOAD_TOO_LARGE, ErrorCode.INVALID_REQUEST),
)


@router.post(
    "/code/request",
    status_code=204,
    responses=describe_errors(ErrorCode.RATE_LIMITED, ErrorCode.MAIL_UNAVAILABLE),
)
async def request_code(
    session: Session, context: Context, client_host: ClientHost, body: CodeRequest
) -> None:
    """Mails a six-digit code, which replaces the previous one. A 429 has a Retry-After header."""
    await send_code(session, context, body.email, body.language or "en", client_host, "sign_in")


@router.post(
    "/code/verify",
    responses=describe_errors(
        ErrorCode.CODE_INVALID,
        ErrorCode.CODE_EXPIRED,
        ErrorCode.CODE_USED,
        ErrorCode.CODE_ATTEMPTS_EXCEEDED,
    ),
)
async def verify_code(
    session: Session, context: Context, client_host: ClientHost, body: CodeVerificationRequest
) -> TokenResponse:
    """Exchanges a code for tokens, and creates the account on its first sign-in."""
    return await sign_in_with_code(session, context, body.email, body.code, client_host)


@router.post(
    "/oauth",
    responses=describe_errors(
        ErrorCode.PROVIDER_NOT_CONFIGURED,
        ErrorCode.ID_TOKEN_INVALID,
        ErrorCode.PROVIDER_UNAVAILABLE,
    ),
)
async def verify_id_token(session: Session, context: Context, body: OAuthRequest) -> OAuthResponse:
    """Exchanges an ID token for tokens, and creates the account on its first sign-in."""
    return await sign_in_with_id_token(session, context, body.provider, body.id_token, body.nonce)


@router.post("/oauth/callback", status_code=303, response_class=RedirectResponse)
async def redirect_to_app(
    context: Context, request: Request, form: Annotated[OAuthCallbackForm, Form()]
) -> str:
    """Passes a provider's form post to the app."""
    return build_app_redirect_url(context.settings, form, request.headers.get("User-Agent", ""))


@router.post(
    "/refresh", responses=describe_errors(ErrorCode.UNAUTHORIZED, ErrorCode.ACCOUNT_DELETED)
)
async def refresh_tokens(session: Session, context: Context, body: RefreshRequest) -> TokenResponse:
    """Rotates the refresh token. The previous one stays valid until its successor is used.

    Sending it after that ends the session.
    """
    return await refresh_auth_session(session, context, body.refresh_token, body.access_token)


@router.post("/logout", status_code=204)
async def revoke_session(session: Session, body: RefreshTokenRequest) -> None:
    """Revokes this device's refresh and access tokens. An unknown token also succeeds."""
    await end_auth_session(session, body.refresh_token)
