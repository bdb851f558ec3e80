import pytest

from tests.support.builders import RECORDED_AT


async def list_users(client, **params):
    return (await client.get("/users", params=params)).json()["items"]


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({}, ["Asha Admin", "Sam Surveyor", "Aled 100% Wyn"]),
        ({"role": "surveyor", "active": True}, ["Sam Surveyor"]),
        ({"active": False}, ["Aled 100% Wyn"]),
        ({"search": "ADMIN asha"}, ["Asha Admin"]),
        ({"search": "wyn@"}, ["Aled 100% Wyn"]),
        ({"search": "%"}, ["Aled 100% Wyn"]),
        ({"direction": "desc"}, ["Sam Surveyor", "Asha Admin", "Aled 100% Wyn"]),
        ({"page": 2, "pageSize": 1}, ["Sam Surveyor"]),
    ],
)
@pytest.mark.usefixtures("other_builder")
async def test_query_selects_users(admin_client, builder, params, expected_names):
    await builder.create_user(display_name="Aled 100% Wyn", email="wyn@example.org", active=False)

    users = await list_users(admin_client, **params)

    assert [user["displayName"] for user in users] == expected_names


async def test_open_survey_count_excludes_finished_and_cancelled(admin_client, builder):
    for status in ("assigned", "in_progress", "returned", "completed", "approved"):
        await builder.create_survey(status=status)
    await builder.create_survey(cancelled_at=RECORDED_AT)

    users = await list_users(admin_client, sort="openSurveyCount", direction="desc")

    assert [user["openSurveyCount"] for user in users] == [3, 0]


async def test_last_sync_time_follows_pull(admin_client, surveyor_client):
    await surveyor_client.get("/sync/pull")

    [surveyor] = await list_users(admin_client, role="surveyor")

    assert surveyor["lastSyncedAt"] is not None
