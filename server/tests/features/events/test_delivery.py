import pytest

from gable.change_tracking.live_updates import publish_update
from tests.support.event_sockets import receive_topic, subscribe_client


@pytest.fixture
def publish_topic(session_factory, builder):
    async def commit_update(topic, org_id=builder.organisation.id, user_ids=()):
        async with session_factory.begin() as session:
            await publish_update(session, topic=topic, org_id=org_id, user_ids=user_ids)

    return commit_update


async def test_write_through_another_worker_reaches_socket(port, admin_client, surveyor):
    async with subscribe_client(port, admin_client) as socket:
        await admin_client.patch(f"/users/{surveyor.id}", json={"displayName": "Sam Patel"})

        assert await receive_topic(socket) == "users"


async def test_survey_change_reaches_assignee(port, surveyor_client, builder):
    async with subscribe_client(port, surveyor_client) as socket:
        await builder.create_survey()

        assert await receive_topic(socket) == "surveys"


async def test_rates_is_only_organisation_topic_for_surveyor(port, surveyor_client, publish_topic):
    async with subscribe_client(port, surveyor_client) as socket:
        await publish_topic("properties")
        await publish_topic("rates")

        assert await receive_topic(socket) == "rates"


async def test_update_for_another_surveyor_is_not_sent(
    port, surveyor_client, builder, publish_topic
):
    other_surveyor = await builder.create_user()
    async with subscribe_client(port, surveyor_client) as socket:
        await publish_topic("properties", user_ids=[other_surveyor.id])
        await publish_topic("rates")

        assert await receive_topic(socket) == "rates"


async def test_update_for_another_organisation_is_not_sent(
    port, admin_client, other_builder, publish_topic
):
    async with subscribe_client(port, admin_client) as socket:
        await publish_topic("rates", org_id=other_builder.organisation.id)
        await publish_topic("surveys")

        assert await receive_topic(socket) == "surveys"


async def test_demoted_admin_stops_receiving_organisation_topics(
    port, admin_client, builder, create_client, publish_topic
):
    second_admin = await builder.create_user(role="admin")
    async with subscribe_client(port, await create_client(second_admin)) as socket:
        await admin_client.patch(f"/users/{second_admin.id}", json={"role": "surveyor"})
        await receive_topic(socket)
        await publish_topic("properties")
        await publish_topic("rates")

        assert await receive_topic(socket) == "rates"
