"""A mail sender that prints each message and serves those addressed to example.org."""

import re
import textwrap
from collections import deque

from fastapi import APIRouter

from gable.mail.message import MailMessage
from gable.schemas.base import ApiModel

READABLE_ADDRESS_SUFFIX = "@example.org"
MAX_MESSAGE_COUNT = 1000
CODE_PATTERN = re.compile(r"(?<=sign-in code is )[0-9]{6}")


class InboxMessage(ApiModel):
    recipient: str
    subject: str
    body: str
    code: str | None


class DevInbox:
    def __init__(self) -> None:
        self._messages: deque[InboxMessage] = deque(maxlen=MAX_MESSAGE_COUNT)
        self.router = APIRouter()
        self.router.add_api_route("/dev/inbox", self.list_messages)

    async def send_message(self, message: MailMessage) -> None:
        body = textwrap.indent(message.body, "    ")
        print(f"Mail to {message.recipient}: {message.subject}\n{body}", flush=True)
        if message.recipient.endswith(READABLE_ADDRESS_SUFFIX):
            match = CODE_PATTERN.search(message.body)
            self._messages.appendleft(InboxMessage(**vars(message), code=match and match.group()))

    async def list_messages(self, recipient: str | None = None) -> list[InboxMessage]:
        """List messages, newest first."""
        return [message for message in self._messages if recipient in (None, message.recipient)]
