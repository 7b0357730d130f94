"""Sign-in with an Apple or Google ID token."""

import re
from urllib.parse import urlencode

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.models import User
from app.account.service import find_or_create_user
from app.auth.models import OAuthIdentity
from app.auth.schemas import OAuthCallbackForm, OAuthResponse, Provider
from app.auth.sessions import start_auth_session
from app.context import AppContext
from app.database import acquire_advisory_lock
from app.restore import recover_from_restore
from app.settings import Settings

APPLE_USER_AGENT_PATTERN = re.compile(r"\((iPhone|iPad|iPod|Macintosh)\b")


def build_app_redirect_url(settings: Settings, form: OAuthCallbackForm, user_agent: str) -> str:
    """Any Android app can register the scheme, so the intent names the package.

    iOS returns the URL to the app that opened the browser session. `user_agent` selects the case,
    because another app that starts a sign-in controls `state`.
    """
    parameters = urlencode(form.model_dump(exclude_none=True))
    # An Android browser in desktop mode does not name Android, so the intent is the default.
    if APPLE_USER_AGENT_PATTERN.search(user_agent):
        return f"{settings.oauth_app_url}#{parameters}"
    scheme, _, target = settings.oauth_app_url.partition("://")
    intent_fields = f"scheme={scheme};package={settings.android_package}"
    return f"intent://{target}?{parameters}#Intent;{intent_fields};end"


async def sign_in_with_id_token(
    session: AsyncSession, context: AppContext, provider: Provider, id_token: str, nonce: str
) -> OAuthResponse:
    identity = await context.id_token_verifier.verify_id_token(provider, id_token, nonce)
    await recover_from_restore(session, context.media_storage)
    await acquire_advisory_lock(session, f"{provider}:{identity.subject}")
    user_id = await session.scalar(
        select(User.id)
        .join(OAuthIdentity)
        .where(OAuthIdentity.provider == provider, OAuthIdentity.subject == identity.subject)
        # Waits for a concurrent account deletion, and then finds no user.
        .with_for_update(of=User, read=True, key_share=True)
    )
    if user_id is None:
        user_id = await find_or_create_user(session, identity.email, context.clock())
        session.add(OAuthIdentity(provider=provider, subject=identity.subject, user_id=user_id))
    tokens = start_auth_session(session, context, user_id)
    email = await session.scalar(select(User.email).filter_by(id=user_id))
    await session.commit()
    return OAuthResponse(**tokens.model_dump(), email=email)
