from email.message import EmailMessage
from email.utils import format_datetime, make_msgid

import aiosmtplib

from pollpost.clock import get_current_time
from pollpost.settings import Settings

SMTP_TIMEOUT_SEC = 20


async def send_mail(settings: Settings, recipient: str, subject: str, body: str) -> None:
    """Send a plain-text message, in which a name cannot become markup."""
    message = EmailMessage()
    message["From"] = settings.smtp_sender or f"Pollpost <no-reply@{settings.public_url.host}>"
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = format_datetime(get_current_time())
    message["Message-ID"] = make_msgid(domain=settings.public_url.host)
    message.set_content(body)
    await aiosmtplib.send(
        message,
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT_SEC,
    )
