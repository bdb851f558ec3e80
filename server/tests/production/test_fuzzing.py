"""Schemathesis against the real server. The FUZZ_ environment variables widen the search."""

import os
import sys
from pathlib import Path

import anyio
import pytest

from dev.openapi import OPENAPI_PATH
from tests.support.event_sockets import get_token
from tests.support.example_requests import PUBLIC_OPERATION_IDS, list_example_requests
from tests.support.example_rows import create_example_rows, generate_ids
from tests.support.waiting import TIMEOUT_SECONDS

SCHEMATHESIS_SCRIPT = Path(sys.executable).with_name("schemathesis")
SEED = os.environ.get("FUZZ_SEED", "1")
EXAMPLE_COUNT = os.environ.get("FUZZ_EXAMPLE_COUNT", "10")
PHASES = os.environ.get("FUZZ_PHASES", "fuzzing")


def build_config(requests):
    """Point each path parameter at an existing row, since a random id only ever gets 404."""
    path_values = {request.operation_id: request.path_value for request in requests}
    return "".join(
        f'[[operations]]\ninclude-operation-id = "{operation_id}"\n'
        f'parameters = {{ "path.id" = "{path_value}" }}\n'
        for operation_id, path_value in path_values.items()
        if path_value
    )


@pytest.mark.parametrize("role", ["admin", "surveyor"])
async def test_generated_requests_cause_no_server_error(
    server, builder, admin, settings, create_client, tmp_path, role
):
    ids = generate_ids()
    surveyor = await create_example_rows(builder, ids, photo_directory=settings.photo_directory)
    token = get_token(await create_client(admin if role == "admin" else surveyor))
    requests = [request for request in list_example_requests(ids) if request.roles[0] == role]
    operation_ids = {request.operation_id for request in requests} | PUBLIC_OPERATION_IDS
    (tmp_path / "schemathesis.toml").write_text(build_config(requests))

    result = await anyio.run_process(
        [
            sys.executable,
            SCHEMATHESIS_SCRIPT,
            "run",
            OPENAPI_PATH,
            f"--url=http://127.0.0.1:{server.port}",
            f"--header=Authorization: Bearer {token}",
            "--checks=not_a_server_error,response_schema_conformance",
            f"--phases={PHASES}",
            "--suppress-health-check=all",
            f"--seed={SEED}",
            f"--max-examples={EXAMPLE_COUNT}",
            f"--request-timeout={TIMEOUT_SECONDS}",
            *(f"--include-operation-id={name}" for name in operation_ids - {"delete_session"}),
        ],
        cwd=tmp_path,
        check=False,
    )

    assert result.returncode == 0, (result.stdout + result.stderr).decode()
