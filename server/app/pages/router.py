"""The web pages that the app stores require. No response depends on whether an account exists."""

from typing import Annotated, Literal

from fastapi import APIRouter, Form, Header
from fastapi.responses import HTMLResponse
from pydantic import BaseModel, ValidationError

from app.account.deletion import delete_user_by_email
from app.auth.codes import redeem_code, send_code
from app.auth.schemas import CodeRequest
from app.dependencies import ClientHost, Context, Session
from app.error_responses import report_error
from app.errors import STATUS_CODES, ErrorCode
from app.pages.rendering import Renderer

router = APIRouter()


class DeletionForm(BaseModel):
    step: Literal["send", "resend", "confirm"] = "send"
    email: str = ""
    code: str = ""


@router.api_route("/privacy", methods=["GET", "HEAD"])
async def show_privacy_policy(context: Context, renderer: Renderer) -> HTMLResponse:
    return renderer.render_page("privacy", 200 if context.settings.has_operator else 503)


@router.api_route("/delete-account", methods=["GET", "HEAD"])
async def show_deletion_form(renderer: Renderer) -> HTMLResponse:
    return renderer.render_page("deletion_email")


@router.post("/delete-account")
async def submit_deletion_form(
    session: Session,
    context: Context,
    renderer: Renderer,
    client_host: ClientHost,
    form: Annotated[DeletionForm, Form()],
    sec_fetch_site: Annotated[str, Header()] = "",
) -> HTMLResponse:
    # Another site could otherwise request codes from each of its visitors' networks.
    if sec_fetch_site == "cross-site":
        return renderer.render_page("deletion_email", 403)
    try:
        email = CodeRequest(email=form.email).email
    except ValidationError:
        return renderer.render_page("deletion_email", 422, email=form.email, error="email_invalid")

    try:
        if form.step != "confirm":
            await send_code(
                session, context, email, renderer.language, client_host, "account_deletion"
            )
            return renderer.render_page("deletion_code", email=email, step=form.step)
        code = "".join(form.code.split())
        await redeem_code(session, context, email, code, client_host, "account_deletion")
        await delete_user_by_email(session, context.media_storage, email)
    except Exception as error:  # noqa: BLE001 (report_error logs it)
        error_code = report_error(error).error_code
        # CODE_USED is a repeated submission, whose first request has deleted the account.
        if error_code != ErrorCode.CODE_USED:
            name = "deletion_email" if form.step == "send" else "deletion_code"
            return renderer.render_page(
                name, STATUS_CODES[error_code], email=email, error=error_code
            )
    return renderer.render_page("deletion_done", email=email)
