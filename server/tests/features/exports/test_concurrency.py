import asyncio

from sqlalchemy import text

from tests.support.row_locks import wait_until_blocked

EXPORT_PATH = "/exports/repairs.csv"


async def test_sixth_concurrent_export_is_refused(admin_client, session_factory):
    async with asyncio.TaskGroup() as task_group, session_factory.begin() as session:
        await session.execute(text("LOCK TABLE repair_lines"))
        for _ in range(5):
            task_group.create_task(admin_client.get(EXPORT_PATH))
        await wait_until_blocked(session_factory, 5)

        response = await admin_client.get("/exports/properties.csv")

    assert (response.status_code, response.json()["code"]) == (429, "too_many_exports")


async def test_finished_export_does_not_count_towards_the_limit(admin_client):
    responses = [await admin_client.get(EXPORT_PATH) for _ in range(6)]

    assert responses[-1].status_code == 200
