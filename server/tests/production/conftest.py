import pytest

from tests.support.server_process import build_environment, run_server_process
from tests.support.smtp_server import SmtpServer


@pytest.fixture(scope="module")
async def smtp_server():
    async with SmtpServer() as smtp_server:
        yield smtp_server


@pytest.fixture(scope="module")
def worker_count():
    return 1


@pytest.fixture(scope="module")
async def server(settings, smtp_server, worker_count):
    environment = build_environment(settings, smtp_port=smtp_server.port)
    async with run_server_process(environment, worker_count=worker_count) as server:
        yield server


@pytest.fixture
async def device_client(server, surveyor_client):
    async with server.create_client(surveyor_client) as client:
        yield client


@pytest.fixture
async def dashboard_client(server, admin_client):
    async with server.create_client(admin_client) as client:
        yield client
