from tests.support.sync_ops import build_record_op


def build_hazard_op(survey, urgency="significant", **payload_fields):
    return build_record_op(survey, "hazard", urgency=urgency, **payload_fields)


def build_room_op(survey, severity="severe", **payload_fields):
    return build_record_op(survey, "damp_finding", severity=severity, **payload_fields)


async def list_cases(client, **params):
    response = await client.get("/hazard-cases", params=params)
    return response.json()["items"]


async def get_only_case(client, **params):
    [case] = await list_cases(client, **params)
    return case


async def update_case(client, case, **progress):
    return await client.patch(f"/hazard-cases/{case['id']}", json=progress)


async def close_case(client, case, note="Repaired"):
    return await client.post(f"/hazard-cases/{case['id']}/close", json={"note": note})


def list_completed_steps(case):
    return [step["name"] for step in case["steps"] if step["completedAt"]]
