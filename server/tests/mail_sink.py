import re
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.processes import find_free_port


class MailSink:
    """An SMTP server on loopback that keeps what it receives."""

    def __init__(self):
        self.messages = []
        self.is_refusing = False
        self._controller = Controller(self, hostname="127.0.0.1", port=find_free_port())
        self.settings = {
            "smtp_host": "127.0.0.1",
            "smtp_port": self._controller.port,
            "smtp_security": "none",
        }

    def __enter__(self):
        self._controller.start()
        return self

    def __exit__(self, *_):
        self._controller.stop()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (named by aiosmtpd)
        if self.is_refusing:
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def get_last_link(self):
        return re.search(r"https://\S+", self.messages[-1].get_content()).group()
