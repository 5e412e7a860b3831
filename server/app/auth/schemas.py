from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from app.riders.schemas import Profile
from app.schemas import Schema


def normalize_email(email: str) -> str:
    # Mail headers decode "=?...?=" (RFC 2047), which would turn it into a different address.
    if "=?" in email:
        raise ValueError('An email address cannot contain "=?"')
    return email.lower()


EmailAddress = Annotated[EmailStr, AfterValidator(normalize_email)]


class CodeRequest(Schema):
    email: EmailAddress


class CodeDelivery(Schema):
    expires_in_s: int
    resend_delay_s: int
    """How long the app waits before it offers to send another code."""


class CodeVerification(Schema):
    email: EmailAddress
    code: str = Field(pattern=r"^[0-9]{6}$")


class SignInResult(Schema):
    token: str
    expires_at: datetime
    profile: Profile
