import json
import re

from sqlalchemy import text

from tests.support.event_sockets import subscribe_client
from tests.support.waiting import wait_until


async def test_request_is_logged_under_its_id(server, dashboard_client, surveyor):
    response = await dashboard_client.patch(f"/users/{surveyor.id}", json={})

    entry = await server.wait_for_log_entry(response)

    assert (entry["method"], entry["route"], entry["status"]) == ("PATCH", "/users/{id}", 200)


async def test_sign_in_logs_no_email_code_or_token(server, smtp_server, dashboard_client, admin):
    await dashboard_client.post("/auth/code", json={"email": admin.email})
    [body] = await wait_until(lambda: smtp_server.list_bodies(admin.email))
    code = re.search(r"[0-9]{6}", body).group()

    response = await dashboard_client.post(
        "/auth/verify", json={"email": admin.email, "code": code}
    )

    await server.wait_for_log_entry(response)
    log_words = re.findall(r"[\w.@-]+", json.dumps(server.log_entries))
    assert {admin.email, code, response.json()["token"]}.isdisjoint(log_words)


async def test_search_text_is_not_logged(server, dashboard_client):
    response = await dashboard_client.get("/properties", params={"search": "Alder"})

    await server.wait_for_log_entry(response)

    assert "Alder" not in json.dumps(server.log_entries)


async def test_socket_logs_no_client_address(server, dashboard_client):
    async with subscribe_client(server.port, dashboard_client) as socket:
        host, port = socket.local_address

    await server.wait_for_log_entry(await dashboard_client.get("/health"))

    assert f"{host}:{port}" not in json.dumps(server.log_entries)


async def test_database_error_is_logged_without_its_row(server, dashboard_client, session_factory):
    async def alter_properties(action):
        async with session_factory.begin() as session:
            await session.execute(text(f"ALTER TABLE properties {action}"))

    # PostgreSQL quotes the whole row in the message of a check violation.
    await alter_properties("ADD CONSTRAINT always_fails CHECK (false)")
    try:
        response = await dashboard_client.post(
            "/properties", json={"reference": "1", "address": "1 Kiln Lane", "propertyType": "flat"}
        )
    finally:
        await alter_properties("DROP CONSTRAINT always_fails")

    entry = await server.wait_for_log_entry(response, level="error")
    assert entry["exception"]["type"] == "IntegrityError"
    assert "Kiln" not in json.dumps(server.log_entries)
