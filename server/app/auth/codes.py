"""Emailed sign-in codes. Nothing here reads accounts, so no response can reveal one."""

import hmac
import logging
import secrets
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import SignInCode
from app.config import Settings
from app.errors import CodeExpiredError, CodeIncorrectError, ServiceUnavailableError
from app.mail import MailDeliveryError, send_mail
from app.resources import Resources

CODE_LIFETIME_S = 600
MAX_ATTEMPT_COUNT = 5

logger = logging.getLogger(__name__)


def compute_keyed_hash(settings: Settings, value: str) -> str:
    """Keyed, because a plain hash of a code or an address can be reversed by enumeration."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, value.encode(), "sha256").hexdigest()


async def send_code(db: AsyncSession, resources: Resources, email: str) -> None:
    settings = resources.settings
    email_hash = compute_keyed_hash(settings, email)
    await resources.rate_limiter.count_request(settings.rate_limit_email, "email", email_hash)

    # Mail goes first, so that a failed resend leaves the previous code valid.
    code = f"{secrets.randbelow(1_000_000):06d}"
    await mail_code(settings, email, code)

    values = {
        "code_hash": compute_keyed_hash(settings, f"{email}:{code}"),
        "attempt_count": 0,
        "expires_at": func.now() + timedelta(seconds=CODE_LIFETIME_S),
    }
    await db.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    await db.commit()


async def mail_code(settings: Settings, email: str, code: str) -> None:
    body = (
        f"Enter this code in Dropline to sign in:\n\n{code}\n\n"
        f"It works once and expires in {CODE_LIFETIME_S // 60} minutes.\n"
        "If you didn't ask for it, you can ignore this email.\n"
    )
    try:
        await send_mail(settings, email, f"{code} is your Dropline code", body)
    except MailDeliveryError as error:
        logger.error("%s", error)
        raise ServiceUnavailableError(
            "We couldn't send the email. Check the address and try again."
        ) from error


async def consume_code(db: AsyncSession, settings: Settings, email: str, code: str) -> None:
    """Delete the address's code if it equals `code`. The caller commits that with the session."""
    stored_code = await db.scalar(
        select(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.expires_at > func.now(),
            SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .with_for_update()
    )
    if stored_code is None:
        raise CodeExpiredError("That code has expired. Request a new one.")

    code_hash = compute_keyed_hash(settings, f"{email}:{code}")
    if not hmac.compare_digest(stored_code.code_hash, code_hash):
        stored_code.attempt_count += 1
        await db.commit()
        raise CodeIncorrectError("That code isn't right. Check it and try again.")
    await db.delete(stored_code)
