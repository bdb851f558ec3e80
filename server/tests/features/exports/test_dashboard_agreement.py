import csv
from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest

from gable.models.enums import RepairPriority
from tests.support.portfolio import get_repair_value
from tests.support.sync_ops import build_record_op, push_ops


@pytest.fixture(autouse=True)
async def priced_surveys(builder, surveyor_client):
    """Pushes a line of each priority to surveys that the Dashboard counts and surveys it omits."""
    rate_item = await builder.create_rate_item(rate_pence=1250)
    now = datetime.now(UTC)
    deleted_property = await builder.create_property(deleted=True)
    variants = [
        {"status": "approved"},
        {"status": "completed"},
        {"status": "returned"},
        {"status": "completed", "cancelled_at": now},
        {"status": "approved", "property_id": deleted_property.id},
        {"status": "approved", "completed_at": now - timedelta(days=400)},
    ]
    for index, fields in enumerate(variants):
        survey = await builder.create_survey(type="repairs")
        ops = [
            build_record_op(
                survey,
                "repair_line",
                rateItemId=str(rate_item.id),
                quantity=f"{2**index}.5{digit}",
                priority=priority,
            )
            for digit, priority in enumerate(RepairPriority)
        ]
        await push_ops(surveyor_client, *ops)
        await builder.update_row(survey, **{"completed_at": now} | fields)


async def sum_exported_pence(client, repair_value, **params):
    params["status"] = ["completed", "approved"]
    if repair_value["completedFrom"]:
        params["completedFrom"] = repair_value["completedFrom"]
    response = await client.get("/exports/repairs.csv", params=params)
    return 100 * sum(Decimal(row["Line total"]) for row in csv.DictReader(response.iter_lines()))


@pytest.mark.parametrize("period", ["last_12_months", "all_time"])
async def test_repairs_export_sums_to_the_dashboard_total(admin_client, period):
    repair_value = await get_repair_value(admin_client, period=period)

    assert await sum_exported_pence(admin_client, repair_value) == repair_value["totalPence"] > 0


async def test_repairs_export_sums_to_each_priority_total(admin_client):
    repair_value = await get_repair_value(admin_client, period="last_12_months")

    exported_totals = {
        priority: await sum_exported_pence(admin_client, repair_value, repairPriority=priority)
        for priority in RepairPriority
    }

    assert exported_totals == {
        row["priority"]: row["totalPence"] for row in repair_value["priorities"]
    }
