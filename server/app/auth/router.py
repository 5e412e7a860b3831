from fastapi import APIRouter, Depends

from app.auth import codes, sessions
from app.auth.dependencies import CurrentSession
from app.auth.schemas import CodeDelivery, CodeRequest, CodeVerification, SignInResult
from app.dependencies import AppResources, Database, limit_client_rate
from app.riders import profiles

RESEND_DELAY_S = 30

router = APIRouter(prefix="/auth", tags=["auth"])
rate_limit = Depends(limit_client_rate(lambda settings: settings.rate_limit_auth))


@router.post("/code", dependencies=[rate_limit])
async def request_code(body: CodeRequest, db: Database, resources: AppResources) -> CodeDelivery:
    """Email a sign-in code, which replaces the address's previous code."""
    await codes.send_code(db, resources, body.email)
    return CodeDelivery(expires_in_s=codes.CODE_LIFETIME_S, resend_delay_s=RESEND_DELAY_S)


@router.post("/verify", dependencies=[rate_limit])
async def verify_code(
    body: CodeVerification, db: Database, resources: AppResources
) -> SignInResult:
    """Exchange a code for a token. The first sign-in creates the account."""
    await codes.consume_code(db, resources.settings, body.email, body.code)
    user_id = await profiles.get_or_create_user_id(db, body.email)
    session = await sessions.create_session(db, resources.settings, user_id)
    return SignInResult(
        token=sessions.encode_token(resources.settings, session),
        expires_at=session.expires_at,
        profile=await profiles.get_profile(db, user_id),
    )


@router.post("/sign-out", status_code=204)
async def sign_out(db: Database, session: CurrentSession) -> None:
    """Revoke the request's token."""
    await sessions.revoke_session(db, session.id)
