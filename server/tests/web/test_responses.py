import pytest
from httpx2 import ASGITransport, AsyncClient
from pydantic import HttpUrl

from dev.databases import build_temporary_database_url
from dev.openapi import discard_mail
from gable.app import create_app

SCRIPT_PATH = "/_expo/static/js/web/index-0123abcd.js"
INDEX_HTML = "<!doctype html><title>Gable</title>"


@pytest.fixture(scope="module")
async def client(settings, tmp_path_factory):
    """A client of an HTTPS deployment that has a web build, and whose database is missing."""
    web_directory = tmp_path_factory.mktemp("web")
    (web_directory / "index.html").write_text(INDEX_HTML)
    script_file = web_directory / SCRIPT_PATH.removeprefix("/")
    script_file.parent.mkdir(parents=True)
    script_file.write_text("void 0;" * 1000)
    overrides = {
        "web_directory": web_directory,
        "public_url": HttpUrl("https://gable.test"),
        "database_url": build_temporary_database_url(),
    }
    app = create_app(settings.model_copy(update=overrides), discard_mail)
    async with AsyncClient(
        transport=ASGITransport(app, raise_app_exceptions=False),
        base_url="https://gable.test",
        headers={"Accept": "text/html"},
    ) as client:
        yield client


@pytest.mark.parametrize("path", ["/", "/sign-in", "/my-surveys", "/dashboard/users?page=2"])
async def test_page_address_serves_uncached_index(client, path):
    response = await client.get(path)

    assert (response.text, response.headers["Cache-Control"]) == (INDEX_HTML, "no-store")


async def test_page_may_load_only_from_its_own_origin(client):
    policy = (await client.get("/")).headers["Content-Security-Policy"]

    assert {"default-src 'self'", "frame-ancestors 'none'"} <= set(policy.split("; "))


async def test_hashed_asset_is_cached_permanently(client):
    assert "immutable" in (await client.get(SCRIPT_PATH)).headers["Cache-Control"]


@pytest.mark.parametrize("accept", ["text/html", "*/*"])
async def test_missing_asset_is_not_cached(client, accept):
    response = await client.get("/assets/missing", headers={"Accept": accept})

    assert response.headers["Cache-Control"] == "no-store"


async def test_asset_is_compressed(client):
    assert (await client.get(SCRIPT_PATH)).headers["Content-Encoding"] == "gzip"


async def test_hsts_is_sent_only_for_https(client, anonymous_client):
    assert "Strict-Transport-Security" in (await client.get("/")).headers
    assert "Strict-Transport-Security" not in (await anonymous_client.get("/health")).headers


async def test_api_response_is_not_cached(admin_client):
    assert (await admin_client.get("/users")).headers["Cache-Control"] == "no-store"


async def test_health_reports_unavailable_database(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


async def test_unexpected_error_is_json_with_request_id(client):
    response = await client.post("/auth/code", json={"email": "sam@example.org"})

    assert (response.status_code, response.json()["code"]) == (500, "server_error")
    assert "X-Request-ID" in response.headers
