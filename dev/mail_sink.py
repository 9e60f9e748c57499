"""An aiosmtpd handler that prints each mail as plain text, so that its link can be clicked."""

import email
import email.policy

from aiosmtpd.smtp import SMTP, Envelope, Session


class PrintHandler:
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        )
        body = message.get_body(preferencelist=["plain"])
        print(f"To: {message['To']}\nSubject: {message['Subject']}\n")
        print(body.get_content() if body else "(no plain-text part)", flush=True)
        return "250 OK"
