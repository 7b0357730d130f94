"""Sign-in with an Apple or Google ID token."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.models import User
from app.account.service import find_or_create_user
from app.auth.models import OAuthIdentity
from app.auth.schemas import OAuthResponse, Provider
from app.auth.sessions import start_auth_session
from app.context import AppContext
from app.database import acquire_advisory_lock
from app.restore import recover_from_restore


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
