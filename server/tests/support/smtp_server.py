import asyncio
import email
import email.policy

from aiosmtpd.smtp import SMTP


class SmtpServer:
    """A real SMTP server on loopback. It keeps its port when it is stopped and started again."""

    def __init__(self, *, implicit_tls_context=None, **smtp_options):
        self.implicit_tls_context = implicit_tls_context
        self.smtp_options = smtp_options
        self.port = 0
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"

    def list_bodies(self, recipient):
        return [message.get_content() for message in self.messages if message["To"] == recipient]

    async def start(self):
        self.listener = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", **self.smtp_options),
            "127.0.0.1",
            self.port,
            ssl=self.implicit_tls_context,
        )
        self.port = self.listener.sockets[0].getsockname()[1]

    async def stop(self):
        self.listener.close()
        await self.listener.wait_closed()

    async def __aenter__(self):
        await self.start()
        return self

    async def __aexit__(self, *_exception_info):
        await self.stop()
