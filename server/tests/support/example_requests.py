"""A valid request for each operation in openapi.json, with the roles that may send it."""

import json
import re

from dev.openapi import OPENAPI_PATH
from tests.support.import_files import PROPERTY_HEADER, RATE_HEADER, build_csv
from tests.support.photo_uploads import build_jpeg
from tests.support.sync_ops import RECORDED_AT

OPENAPI_DOCUMENT = json.loads(OPENAPI_PATH.read_text())
ROUTES_BY_OPERATION_ID = {
    operation["operationId"]: (method, path)
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
PUBLIC_OPERATION_IDS = {"get_health", "request_code", "verify_code"}

ADMIN = ("admin",)
SURVEYOR = ("surveyor",)
ANY_ROLE = ("admin", "surveyor")


class ExampleRequest:
    def __init__(self, operation_id, roles, path_value="", **options):
        self.operation_id = operation_id
        self.roles = roles
        self.path_value = path_value
        self.method, path_template = ROUTES_BY_OPERATION_ID[operation_id]
        self.path = re.sub(r"{\w+}", path_value, path_template)
        self.options = options

    def contains_any_id(self, ids):
        return any(id_ in f"{self.path} {self.options}" for id_ in ids)

    async def send_with(self, client):
        return await client.request(self.method, self.path, **self.options)


def list_account_requests(ids):
    invitation = {"email": "new@example.org", "displayName": "New User", "role": "surveyor"}
    return [
        ExampleRequest("get_session", ANY_ROLE),
        ExampleRequest("list_users", ADMIN),
        ExampleRequest("invite_user", ADMIN, json=invitation),
        ExampleRequest("update_user", ADMIN, ids.surveyor, json={"displayName": "Renamed"}),
        ExampleRequest("resend_invitation", ADMIN, ids.surveyor),
    ]


def list_device_requests(ids):
    jpeg_bytes = build_jpeg()
    form = {
        "photoId": ids.pending_photo,
        "surveyId": ids.open_survey,
        "takenAt": RECORDED_AT,
        "byteCount": len(jpeg_bytes),
    }
    return [
        ExampleRequest("get_reference_data", ANY_ROLE),
        ExampleRequest("pull_changes", SURVEYOR),
        # test_op_access.py covers each kind of op.
        ExampleRequest("push_ops", SURVEYOR, json={"ops": []}),
        ExampleRequest("upload_photo", SURVEYOR, data=form, files={"file": jpeg_bytes}),
        ExampleRequest("get_photo", ANY_ROLE, ids.photo_key),
    ]


def list_property_requests(ids):
    new_property = {"reference": "N-1", "address": "1 Kiln Lane", "propertyType": "house"}
    files = {"file": ("properties.csv", build_csv(PROPERTY_HEADER, "N-2,2 Kiln Lane,,house,,"))}
    return [
        ExampleRequest("list_properties", ADMIN),
        ExampleRequest("create_property", ADMIN, json=new_property),
        ExampleRequest("import_properties", ADMIN, files=files),
        ExampleRequest("get_property", ADMIN, ids.property),
        ExampleRequest("update_property", ADMIN, ids.property, json={"bedrooms": 9}),
        ExampleRequest("restore_property", ADMIN, ids.deleted_property),
        ExampleRequest("delete_property", ADMIN, ids.property),
        *(
            ExampleRequest(operation_id, ADMIN, json=selection)
            for operation_id in ("preview_property_deletion", "delete_properties")
            for selection in ({"ids": [ids.property]}, {"filter": {}})
        ),
    ]


def list_rate_requests(ids):
    files = {"file": ("rates.csv", build_csv(RATE_HEADER, "1,Patch plaster,SM,12.50"))}
    return [
        ExampleRequest("list_rate_sets", ADMIN),
        ExampleRequest("import_rate_set", ADMIN, files=files, data={"name": "New rates"}),
        ExampleRequest("list_rate_items", ANY_ROLE, ids.active_rate_set),
        ExampleRequest("activate_rate_set", ADMIN, ids.draft_rate_set),
        ExampleRequest("delete_rate_set", ADMIN, ids.draft_rate_set),
    ]


def list_survey_requests(ids):
    assignment = {"type": "repairs", "surveyorId": ids.surveyor}
    change = {"surveyorId": ids.surveyor, "dueDate": "2030-01-31"}
    reason = {"reason": "Duplicate"}
    return [
        ExampleRequest("list_surveys", ANY_ROLE),
        ExampleRequest("list_surveys", ANY_ROLE, params={"surveyorId": ids.surveyor}),
        ExampleRequest("create_survey", ADMIN, json=assignment | {"propertyId": ids.property}),
        ExampleRequest("get_survey", ANY_ROLE, ids.open_survey),
        ExampleRequest("list_survey_history", ANY_ROLE, ids.open_survey),
        ExampleRequest("update_survey", ADMIN, ids.open_survey, json=change),
        ExampleRequest("cancel_survey", ADMIN, ids.open_survey, json=reason),
        ExampleRequest("reinstate_survey", ADMIN, ids.cancelled_survey),
        *(
            ExampleRequest(operation_id, ADMIN, json=body | {"selection": selection})
            for operation_id, body in (("update_surveys", change), ("cancel_surveys", reason))
            for selection in ({"ids": [ids.open_survey]}, {"filter": {"status": ["in_progress"]}})
        ),
        *(
            ExampleRequest("assign_surveys", ADMIN, json=assignment | {"selection": selection})
            for selection in ({"ids": [ids.property]}, {"filter": {}})
        ),
    ]


def list_review_requests(ids):
    survey_return = {"version": 1, "comment": "Recheck roof"}
    dismissal = {"surveyorId": ids.surveyor, "recordIds": [ids.rejected_record]}
    return [
        ExampleRequest("get_survey_review", ADMIN, ids.completed_survey),
        ExampleRequest("approve_survey", ADMIN, ids.completed_survey, json={"version": 1}),
        ExampleRequest("return_survey", ADMIN, ids.completed_survey, json=survey_return),
        ExampleRequest("list_rejected_work", ADMIN),
        ExampleRequest("dismiss_rejected_work", ADMIN, ids.open_survey, json=dismissal),
        ExampleRequest("get_report_html", ANY_ROLE, ids.completed_survey),
        ExampleRequest("get_report_pdf", ANY_ROLE, ids.completed_survey),
    ]


def list_portfolio_requests(ids):
    return [
        ExampleRequest("get_portfolio_summary", ADMIN),
        ExampleRequest("get_renewal_forecast", ADMIN),
        ExampleRequest("get_renewal_costs", ADMIN),
        ExampleRequest("replace_renewal_costs", ADMIN, json={"unitCostsPence": {"kitchen": 1}}),
        ExampleRequest("list_hazard_cases", ADMIN),
        ExampleRequest("get_hazard_case_overview", ADMIN),
        ExampleRequest("get_hazard_case", ADMIN, ids.hazard_case),
        ExampleRequest("update_hazard_case", ADMIN, ids.hazard_case, json={"madeSafe": True}),
        ExampleRequest("close_hazard_case", ADMIN, ids.hazard_case, json={"note": "Repaired"}),
        *(
            ExampleRequest(operation_id, ADMIN)
            for operation_id in ROUTES_BY_OPERATION_ID
            if operation_id.startswith("export_")
        ),
    ]


def list_example_requests(ids):
    return [
        *list_account_requests(ids),
        *list_device_requests(ids),
        *list_portfolio_requests(ids),
        *list_review_requests(ids),
        *list_survey_requests(ids),
        *list_rate_requests(ids),
        *list_property_requests(ids),
        # Last, because it ends the client's session.
        ExampleRequest("delete_session", ANY_ROLE),
    ]
