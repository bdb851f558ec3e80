"""Records default to Monday 2 November 2026 at 09:30."""

from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import event

from tests.support.hazard_cases import (
    build_hazard_op,
    build_room_op,
    close_case,
    get_only_case,
    list_cases,
    list_completed_steps,
    update_case,
)
from tests.support.sync_ops import build_edit_op, push_ops

ONE_WEEK_LATER = "2026-11-09T14:00:00Z"


def get_targets(case):
    return case["makeSafeDueAt"], case["tenantSummaryDueDate"], case["safetyWorkDueDate"]


async def test_emergency_has_make_safe_and_summary_targets(surveyor_client, admin_client, survey):
    await push_ops(surveyor_client, build_hazard_op(survey, "emergency"))

    case = await get_only_case(admin_client)
    assert get_targets(case) == ("2026-11-03T09:30:00Z", "2026-11-05", None)


@pytest.mark.parametrize("build_op", [build_hazard_op, build_room_op])
async def test_significant_finding_has_summary_and_work_targets(
    surveyor_client, admin_client, survey, build_op
):
    await push_ops(surveyor_client, build_op(survey))

    assert get_targets(await get_only_case(admin_client)) == (None, "2026-11-05", "2026-11-09")


async def test_less_serious_findings_open_no_case(surveyor_client, admin_client, survey):
    await push_ops(
        surveyor_client, build_hazard_op(survey, "monitor"), build_room_op(survey, "moderate")
    )

    assert await list_cases(admin_client) == []


async def test_each_hazard_opens_its_own_case(surveyor_client, admin_client, survey):
    await push_ops(surveyor_client, build_hazard_op(survey), build_hazard_op(survey))

    assert len(await list_cases(admin_client)) == 2


async def test_severe_rooms_of_a_survey_share_one_case(surveyor_client, admin_client, survey):
    await push_ops(
        surveyor_client, build_room_op(survey, room="Hall"), build_room_op(survey, room="WC")
    )

    await push_ops(surveyor_client, build_room_op(survey, room="Kitchen"))

    case = await get_only_case(admin_client)
    assert [finding["room"] for finding in case["dampFindings"]] == ["Hall", "WC", "Kitchen"]


async def test_later_severe_room_postpones_no_target(surveyor_client, admin_client, survey):
    await push_ops(surveyor_client, build_room_op(survey))

    await push_ops(surveyor_client, build_room_op(survey, recordedAt=ONE_WEEK_LATER))

    assert get_targets(await get_only_case(admin_client)) == (None, "2026-11-05", "2026-11-09")


async def test_fast_device_clock_postpones_no_target(surveyor_client, admin_client, survey):
    op = build_hazard_op(survey, "emergency", recordedAt="2999-01-01T00:00:00Z")

    await push_ops(surveyor_client, op)

    due_at = datetime.fromisoformat((await get_only_case(admin_client))["makeSafeDueAt"])
    assert due_at <= datetime.now(UTC) + timedelta(hours=24)


async def test_raised_severity_counts_from_the_edit(surveyor_client, admin_client, survey):
    op = build_room_op(survey, "moderate")
    await push_ops(surveyor_client, op)

    await push_ops(surveyor_client, build_edit_op(op, severity="severe", updatedAt=ONE_WEEK_LATER))

    assert get_targets(await get_only_case(admin_client)) == (None, "2026-11-12", "2026-11-16")


async def test_raised_urgency_adds_a_target_and_keeps_the_others(
    surveyor_client, admin_client, survey
):
    op = build_hazard_op(survey)
    await push_ops(surveyor_client, op)

    await push_ops(
        surveyor_client, build_edit_op(op, urgency="emergency", updatedAt=ONE_WEEK_LATER)
    )

    case = await get_only_case(admin_client, kind="emergency")
    assert get_targets(case) == ("2026-11-10T14:00:00Z", "2026-11-05", "2026-11-09")


async def test_make_safe_step_keeps_the_earlier_of_two_targets(
    surveyor_client, admin_client, survey
):
    op = build_hazard_op(survey)
    await push_ops(surveyor_client, op)

    await push_ops(
        surveyor_client, build_edit_op(op, urgency="emergency", updatedAt=ONE_WEEK_LATER)
    )

    step = (await get_only_case(admin_client))["steps"][0]
    assert (step["name"], step["dueAt"], step["dueDate"]) == ("madeSafe", None, "2026-11-09")


async def test_escalation_clears_only_the_made_safe_step(surveyor_client, admin_client, survey):
    op = build_hazard_op(survey)
    await push_ops(surveyor_client, op)
    case = await get_only_case(admin_client)
    await update_case(admin_client, case, madeSafe=True, summarySent=True)

    await push_ops(surveyor_client, build_edit_op(op, urgency="emergency"))

    assert list_completed_steps(await get_only_case(admin_client)) == ["summarySent"]


@pytest.mark.parametrize(
    ("edit", "expected_state"),
    [
        ({"description": "Still live"}, "current"),
        ({"urgency": "significant"}, "downgraded"),
        ({"urgency": "monitor"}, "downgraded"),
        ({"op": "delete"}, "deleted"),
    ],
)
async def test_edited_emergency_stays_open_and_reports_its_state(
    surveyor_client, admin_client, survey, edit, expected_state
):
    op = build_hazard_op(survey, "emergency")
    await push_ops(surveyor_client, op)

    await push_ops(surveyor_client, build_edit_op(op, **edit))

    assert (await get_only_case(admin_client, kind="emergency"))["findingState"] == expected_state


@pytest.mark.parametrize(
    ("edit", "expected_state"),
    [({"severity": "minor"}, "downgraded"), ({"op": "delete"}, "deleted")],
)
async def test_edited_damp_case_stays_open_and_reports_its_state(
    surveyor_client, admin_client, survey, edit, expected_state
):
    op = build_room_op(survey)
    await push_ops(surveyor_client, op)

    await push_ops(surveyor_client, build_edit_op(op, **edit))

    assert (await get_only_case(admin_client))["findingState"] == expected_state


async def test_escalation_after_closure_opens_a_new_case(surveyor_client, admin_client, survey):
    op = build_hazard_op(survey)
    await push_ops(surveyor_client, op)
    await close_case(admin_client, await get_only_case(admin_client), note="Taped off")

    await push_ops(surveyor_client, build_edit_op(op, urgency="emergency"))

    assert (await get_only_case(admin_client))["kind"] == "emergency"
    assert (await get_only_case(admin_client, closed=True))["closingNote"] == "Taped off"


async def test_new_severe_room_after_closure_opens_a_new_case(
    surveyor_client, admin_client, survey
):
    await push_ops(surveyor_client, build_room_op(survey, room="Hall"))
    await close_case(admin_client, await get_only_case(admin_client))

    await push_ops(surveyor_client, build_room_op(survey, room="Kitchen"))

    case = await get_only_case(admin_client)
    assert [finding["room"] for finding in case["dampFindings"]] == ["Kitchen"]


@pytest.mark.parametrize("edit", [{"description": "Reworded"}, {"urgency": "significant"}])
async def test_other_edits_after_closure_open_no_case(surveyor_client, admin_client, survey, edit):
    op = build_hazard_op(survey, "emergency")
    await push_ops(surveyor_client, op)
    await close_case(admin_client, await get_only_case(admin_client))

    await push_ops(surveyor_client, build_edit_op(op, **edit))

    assert await list_cases(admin_client) == []


@pytest.fixture
def count_case_queries(app, surveyor_client):
    """Returns a function that pushes `ops` and counts the statements on cases and their mail."""

    async def push_and_count(ops):
        statements = []

        def record_statement(statement, **_):
            statements.append(statement)

        listener = (app.state.engine.sync_engine, "before_cursor_execute", record_statement)
        event.listen(*listener, named=True)
        await push_ops(surveyor_client, *ops)
        event.remove(*listener)
        return sum("hazard_cases" in sql or "queued_mail" in sql for sql in statements)

    return push_and_count


@pytest.mark.usefixtures("admin")
async def test_query_count_is_independent_of_case_count(count_case_queries, survey):
    ops = [build_hazard_op(survey, "emergency") for _ in range(20)]

    single_count = await count_case_queries(ops[:1])
    batch_count = await count_case_queries(
        [*ops[1:], build_hazard_op(survey), build_room_op(survey)]
    )

    assert batch_count == single_count > 0


async def test_push_without_a_serious_change_queries_no_case(count_case_queries, survey):
    op = build_hazard_op(survey)
    await count_case_queries([op])

    query_count = await count_case_queries(
        [build_edit_op(op, description="Reworded"), build_room_op(survey, "minor")]
    )

    assert query_count == 0
