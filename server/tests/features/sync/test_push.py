import gzip
import json
from contextlib import contextmanager

import pytest
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import event, text

from gable.models.records import NoAccessVisit
from tests.support.sync_ops import build_record_op, build_status_op, push_ops


@contextmanager
def capture_statements(engine):
    statements = []

    def append_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", append_statement)
    yield statements
    event.remove(engine.sync_engine, "before_cursor_execute", append_statement)


async def build_ops(builder, *, survey_count, room_count):
    ops = []
    for _ in range(survey_count):
        survey = await builder.create_survey(type="damp_mould")
        ops.append(build_status_op(survey, "in_progress"))
        ops.extend(build_record_op(survey, "damp_finding") for _ in range(room_count))
    return ops


async def test_query_count_does_not_grow_with_op_count(app, builder, surveyor_client):
    small_batch = await build_ops(builder, survey_count=1, room_count=1)
    large_batch = await build_ops(builder, survey_count=10, room_count=49)

    with capture_statements(app.state.engine) as small_statements:
        await push_ops(surveyor_client, *small_batch)
    with capture_statements(app.state.engine) as large_statements:
        await push_ops(surveyor_client, *large_batch)

    assert len(large_statements) == len(small_statements)


async def push_gzip_body(client, content):
    """Send `content` as Android does, with no Content-Encoding header."""
    headers = {"Content-Type": "application/json"}
    return await client.post("/sync/push", content=content, headers=headers)


async def test_gzipped_push_is_applied(builder, surveyor_client):
    body = json.dumps({"ops": [build_record_op(await builder.create_survey(), "photo")]})

    response = await push_gzip_body(surveyor_client, gzip.compress(body.encode()))

    assert response.json()["results"][0]["outcome"] == "applied"


async def test_size_limit_applies_to_decompressed_body(surveyor_client):
    response = await push_gzip_body(surveyor_client, gzip.compress(b" " * 10_000_001))

    assert response.status_code == 413
    assert "10 MB" in response.json()["message"]


async def test_corrupt_gzip_is_refused(surveyor_client):
    response = await push_gzip_body(surveyor_client, b"\x1f\x8bcorrupt data")

    assert response.status_code == 400


@pytest.fixture
async def deferred_constraint(session_factory):
    """Makes the commit of a second no-access visit on one survey fail."""
    alter_table = "ALTER TABLE no_access_visits"
    async with session_factory.begin() as session:
        await session.execute(
            text(f"{alter_table} ADD CONSTRAINT one_visit UNIQUE (survey_id) INITIALLY DEFERRED")
        )
    yield
    async with session_factory.begin() as session:
        await session.execute(text(f"{alter_table} DROP CONSTRAINT one_visit"))


async def test_failed_commit_answers_500(app, builder, surveyor_client, deferred_constraint):
    survey = await builder.create_survey()
    ops = [build_record_op(survey, "no_access_visit") for _ in range(2)]
    transport = ASGITransport(app, raise_app_exceptions=False)

    async with AsyncClient(transport=transport, headers=surveyor_client.headers) as client:
        response = await client.post("http://gable.test/sync/push", json={"ops": ops})

    assert response.status_code == 500
    assert await builder.list_rows(NoAccessVisit) == []
