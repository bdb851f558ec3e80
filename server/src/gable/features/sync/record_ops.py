from decimal import Decimal
from uuid import uuid5

from gable.change_tracking.survey_history import NewSurveyEvent
from gable.features.sync.op_errors import OpError
from gable.features.sync.pricing import calculate_line_total
from gable.features.sync.push_state import PushState, RecordRow, SurveyState
from gable.features.sync.schemas import ElementFindingOp, NoAccessVisitOp, RecordOp, RepairLineOp
from gable.models.enums import RecordEntity, SurveyEventKind
from gable.reference_data.labels import NO_ACCESS_REASON_LABELS


def apply_record_op(state: PushState, survey: SurveyState, op: RecordOp) -> None:
    if state.survey_ids_by_record_id.get(op.entity_id, survey.row.id) != survey.row.id:
        raise OpError("not_found", "This item does not belong to this survey.")

    entity = RecordEntity(op.entity)
    stored_row = survey.records[entity].get(op.entity_id)
    # This precedes the assignee and status checks, so that a replayed batch succeeds.
    if stored_row and stored_row["updated_at"] >= op.payload.updated_at:
        return

    survey.check_assignee(state.caller.user_id)
    survey.check_editable()
    if stored_row and op.op == "delete":
        check_deletable(state, entity, stored_row)

    row = vars(op.payload) | {
        "id": op.entity_id,
        "deleted": op.op == "delete",
        "updated_by_id": state.caller.user_id,
        "surveyor_id": stored_row["surveyor_id"] if stored_row else state.caller.user_id,
        "recorded_at": stored_row["recorded_at"] if stored_row else op.payload.recorded_at,
    }
    if op.entity == "element_finding":
        check_element_finding(survey, op)
    elif op.entity == "repair_line":
        row |= price_repair_line(state, survey, op)
    elif op.entity == "no_access_visit" and op.op == "upsert" and stored_row is None:
        state.events.append(build_no_access_event(op))

    if stored_row is None and op.entity != "repair_line":
        survey.verbatim_record_ids.append(op.entity_id)
    state.changed_records[entity][op.entity_id] = row
    state.survey_ids_by_record_id[op.entity_id] = survey.row.id
    survey.records[entity][op.entity_id] = (stored_row or {}) | row


def check_deletable(state: PushState, entity: RecordEntity, stored_row: RecordRow) -> None:
    is_photo_without_bytes = entity == RecordEntity.PHOTO and not stored_row.get("remote_key")
    if stored_row["surveyor_id"] != state.caller.user_id and not is_photo_without_bytes:
        raise OpError("not_owner", "Only the surveyor who recorded this can delete it.")


def check_element_finding(survey: SurveyState, op: ElementFindingOp) -> None:
    element_key = op.payload.element
    if element_key not in survey.element_list.keys:
        raise OpError("invalid_input", "This element is not on this survey's list.")
    if op.entity_id != uuid5(survey.row.id, element_key):
        raise OpError("invalid_input", "This finding does not match its element.")
    if op.payload.not_present and element_key in survey.element_list.required_keys:
        raise OpError("invalid_input", "This element must be graded.")


def price_repair_line(state: PushState, survey: SurveyState, op: RepairLineOp) -> RecordRow:
    rate_item = state.rate_items.get(op.payload.rate_item_id)
    if rate_item is None:
        raise OpError("invalid_input", "This item is not in your schedule of rates.")

    survey.row.rate_set_id = survey.row.rate_set_id or rate_item["rate_set_id"]
    quantity = Decimal(op.payload.quantity)
    return {
        "code": rate_item["code"],
        "description": rate_item["description"],
        "unit": rate_item["unit"],
        "unit_rate_pence": rate_item["rate_pence"],
        "quantity": quantity,
        "line_total_pence": calculate_line_total(
            unit_rate_pence=rate_item["rate_pence"], quantity=quantity
        ),
    }


def build_no_access_event(op: NoAccessVisitOp) -> NewSurveyEvent:
    return NewSurveyEvent(
        survey_id=op.payload.survey_id,
        kind=SurveyEventKind.NO_ACCESS,
        comment=NO_ACCESS_REASON_LABELS[op.payload.reason],
        occurred_at=op.payload.recorded_at,
    )
