import re
from datetime import UTC, datetime, timedelta

import pytest


class FakeClock:
    def __init__(self):
        self.current_time = datetime(2027, 1, 4, 9, 0, tzinfo=UTC)

    def advance_time(self, **duration):
        self.current_time += timedelta(**duration)


class SignInDriver:
    """Makes one address's sign-in requests."""

    def __init__(self, client, mail_sender, email):
        self.client = client
        self.mail_sender = mail_sender
        self.email = email

    async def request_code(self):
        """Return the code that this request emailed, or None when it emailed none."""
        self.mail_sender.messages.clear()
        response = await self.client.post("/auth/code", json={"email": self.email})
        assert (response.status_code, response.content) == (202, b"")
        if not self.mail_sender.messages:
            return None
        return re.search(r"[0-9]{6}", self.mail_sender.messages[0].body).group()

    async def verify_code(self, code, headers=None, **fields):
        body = {"email": self.email, "code": code, **fields}
        return await self.client.post("/auth/verify", json=body, headers=headers)

    async def sign_in(self, **options):
        return await self.verify_code(await self.request_code(), **options)

    async def send_wrong_codes(self, correct_code, count):
        wrong_code = "000001" if correct_code == "000000" else "000000"
        return [await self.verify_code(wrong_code) for _ in range(count)]


@pytest.fixture(autouse=True)
def clock(monkeypatch):
    clock = FakeClock()
    for module_name in ("codes", "expiry"):
        monkeypatch.setattr(
            f"gable.features.auth.{module_name}.get_current_time", lambda: clock.current_time
        )
    return clock


@pytest.fixture
def create_driver(anonymous_client, mail_sender):
    return lambda email: SignInDriver(anonymous_client, mail_sender, email)


@pytest.fixture
def driver(create_driver, surveyor):
    return create_driver(surveyor.email)
