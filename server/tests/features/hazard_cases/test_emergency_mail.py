import pytest

from gable.models.mail import QueuedMail
from tests.support.hazard_cases import (
    build_hazard_op,
    build_room_op,
    get_only_case,
)
from tests.support.sync_ops import build_edit_op, push_ops

pytestmark = pytest.mark.usefixtures("admin")


async def test_emergency_emails_only_active_administrators_of_the_organisation(
    surveyor_client, builder, other_builder, admin, survey
):
    second_admin = await builder.create_user(role="admin")
    await builder.create_user(role="admin", active=False)
    await other_builder.create_user(role="admin")

    await push_ops(surveyor_client, build_hazard_op(survey, "emergency"))

    recipients = [mail.recipient for mail in await builder.list_rows(QueuedMail)]
    assert sorted(recipients) == sorted([admin.email, second_admin.email])


async def test_email_gives_the_hazard_its_target_in_uk_time_and_a_link(
    surveyor_client, admin_client, builder
):
    survey = await builder.create_survey(
        await builder.create_property("P-1", access_notes="Key safe 4821")
    )
    op = build_hazard_op(
        survey, "emergency", description="<b>Tŷ</b> {live}", recordedAt="2026-06-08T23:30:00Z"
    )

    await push_ops(surveyor_client, op)

    [mail] = await builder.list_rows(QueuedMail)
    case = await get_only_case(admin_client)
    assert mail.body.splitlines() == [
        "Sam Surveyor has recorded an emergency hazard.",
        "",
        "Property: 14 Alder Close, Leeds LS7 3PD (P-1)",
        "Hazard: Electrical hazards",
        "Description: <b>Tŷ</b> {live}",
        "Target to make it safe: 00:30 on Wednesday 10 June 2026",
        "",
        f"Open the case: http://gable.test/dashboard/hazards/{case['id']}",
    ]


async def test_significant_findings_send_no_email(surveyor_client, builder, survey):
    await push_ops(surveyor_client, build_hazard_op(survey), build_room_op(survey))

    assert await builder.list_rows(QueuedMail) == []


async def test_raising_to_emergency_sends_the_email(surveyor_client, builder, survey):
    op = build_hazard_op(survey)
    await push_ops(surveyor_client, op)

    await push_ops(surveyor_client, build_edit_op(op, urgency="emergency"))

    [mail] = await builder.list_rows(QueuedMail)
    assert mail.subject == "Emergency hazard: Electrical hazards"


async def test_replayed_emergency_sends_no_second_email(surveyor_client, builder, survey):
    op = build_hazard_op(survey, "emergency")
    await push_ops(surveyor_client, op)

    await push_ops(surveyor_client, op)

    assert len(await builder.list_rows(QueuedMail)) == 1


async def test_restored_emergency_sends_no_second_email(surveyor_client, builder, survey):
    op = build_hazard_op(survey, "emergency")
    await push_ops(surveyor_client, op)
    await push_ops(surveyor_client, build_edit_op(op, urgency="monitor"))

    await push_ops(surveyor_client, build_edit_op(op, updatedAt="2026-11-03T09:00:00Z"))

    assert len(await builder.list_rows(QueuedMail)) == 1
