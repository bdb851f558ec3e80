import pytest

from tests.support.builders import RECORDED_AT
from tests.support.hazard_cases import (
    build_hazard_op,
    build_room_op,
    close_case,
    get_only_case,
    list_cases,
    update_case,
)
from tests.support.sync_ops import build_edit_op, push_ops


async def get_overview(client):
    return (await client.get("/hazard-cases/overview")).json()


async def list_kinds(client, **params):
    return [case["kind"] for case in await list_cases(client, **params)]


@pytest.fixture
async def three_cases(surveyor_client, survey):
    """Their first targets are 6 November, 5 November at 09:30, and the end of 5 November."""
    await push_ops(
        surveyor_client,
        build_room_op(survey, recordedAt="2026-11-03T09:30:00Z"),
        build_hazard_op(survey, "emergency", recordedAt="2026-11-04T09:30:00Z"),
        build_hazard_op(survey, "significant", recordedAt="2026-11-02T09:30:00Z"),
    )


@pytest.mark.usefixtures("three_cases")
class TestWithThreeCases:
    async def test_nearest_target_is_first(self, admin_client):
        assert await list_kinds(admin_client) == ["emergency", "significant", "severe_damp"]

    async def test_completed_step_no_longer_orders_its_case(self, admin_client):
        case = await get_only_case(admin_client, kind="significant")

        await update_case(admin_client, case, summarySent=True)

        assert await list_kinds(admin_client) == ["emergency", "severe_damp", "significant"]

    async def test_case_with_no_remaining_target_is_last(self, admin_client):
        case = await get_only_case(admin_client, kind="emergency")

        await update_case(admin_client, case, summarySent=True, madeSafe=True)

        last_case = (await list_cases(admin_client))[-1]
        assert (last_case["id"], last_case["nextStep"]) == (case["id"], None)

    async def test_next_step_has_the_nearest_target(self, admin_client):
        step_names = [case["nextStep"]["name"] for case in await list_cases(admin_client)]

        assert step_names == ["madeSafe", "summarySent", "summarySent"]

    async def test_page_reports_the_total_count(self, admin_client):
        response = await admin_client.get("/hazard-cases", params={"page": 2, "pageSize": 2})

        assert (len(response.json()["items"]), response.json()["totalCount"]) == (1, 3)

    @pytest.mark.parametrize(("search", "expected_count"), [("alder", 3), ("beck", 0), ("%", 0)])
    async def test_search_matches_the_property(self, admin_client, search, expected_count):
        assert len(await list_cases(admin_client, search=search)) == expected_count

    async def test_closed_case_moves_to_the_closed_list(self, admin_client):
        await close_case(admin_client, await get_only_case(admin_client, kind="emergency"))

        assert await list_kinds(admin_client) == ["significant", "severe_damp"]
        assert await list_kinds(admin_client, closed=True) == ["emergency"]

    async def test_cases_outlive_a_cancelled_survey(self, admin_client, builder, survey):
        await builder.update_row(survey, cancelled_at=RECORDED_AT)

        assert len(await list_cases(admin_client)) == 3

    async def test_other_organisation_sees_no_case(self, other_builder, create_client):
        client = await create_client(await other_builder.create_user(role="admin"))

        assert await list_cases(client) == []
        assert not any((await get_overview(client)).values())

    async def test_overview_counts_open_cases_and_emergencies(self, admin_client):
        overview = await get_overview(admin_client)

        assert (overview["openCount"], overview["emergencyCount"]) == (3, 1)

    async def test_overview_names_the_next_emergency(self, admin_client):
        overview = await get_overview(admin_client)

        assert overview["nextEmergency"]["makeSafeDueAt"] == "2026-11-05T09:30:00Z"

    async def test_overview_omits_an_emergency_that_is_made_safe(self, admin_client):
        case = await get_only_case(admin_client, kind="emergency")

        await update_case(admin_client, case, madeSafe=True)

        overview = await get_overview(admin_client)
        assert (overview["emergencyCount"], overview["nextEmergency"]) == (0, None)


async def count_severe_damp_properties(client):
    """Returns the Dashboard's count, and the count of the list that it links to."""
    response = await client.get("/properties", params={"severeDamp": True})
    return (await get_overview(client))["severeDampPropertyCount"], response.json()["totalCount"]


async def test_property_with_two_damp_cases_counts_once(surveyor_client, admin_client, builder):
    property_ = await builder.create_property()
    surveys = [await builder.create_survey(property_, type="damp_mould") for _ in range(2)]
    await builder.create_property()

    await push_ops(surveyor_client, *map(build_room_op, surveys))

    assert await count_severe_damp_properties(admin_client) == (1, 1)


@pytest.mark.parametrize("edit", [{"severity": "moderate"}, {"op": "delete"}])
async def test_severe_damp_omits_a_room_that_is_no_longer_severe(
    surveyor_client, admin_client, survey, edit
):
    op = build_room_op(survey)
    await push_ops(surveyor_client, op)

    await push_ops(surveyor_client, build_edit_op(op, **edit))

    assert await count_severe_damp_properties(admin_client) == (0, 0)


async def test_severe_damp_omits_a_closed_case(surveyor_client, admin_client, survey):
    await push_ops(surveyor_client, build_room_op(survey))

    await close_case(admin_client, await get_only_case(admin_client))

    assert await count_severe_damp_properties(admin_client) == (0, 0)


async def test_severe_damp_omits_a_deleted_property(surveyor_client, admin_client, builder):
    property_ = await builder.create_property()
    survey = await builder.create_survey(property_, type="damp_mould")
    await push_ops(surveyor_client, build_room_op(survey))

    await builder.update_row(property_, deleted=True)

    assert await count_severe_damp_properties(admin_client) == (0, 0)
