from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid

import aiosmtplib

from app.config import Settings

SMTP_TIMEOUT_S = 10


class MailDeliveryError(Exception):
    pass


async def send_mail(settings: Settings, recipient: str, subject: str, body: str) -> None:
    sender_domain = settings.smtp_sender.rpartition("@")[2]
    message = EmailMessage()
    message["From"] = formataddr(("Dropline", settings.smtp_sender))
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_domain)
    message.set_content(body, cte="quoted-printable")
    try:
        await aiosmtplib.send(
            message,
            recipients=[recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            local_hostname=sender_domain,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_S,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        # The original message can quote the recipient, which must stay out of logs.
        raise MailDeliveryError(f"SMTP delivery failed: {type(error).__name__}") from None
