from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ColumnElement, Date, Text, Uuid, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.change_tracking.survey_changes import mark_surveys_changed
from gable.core.errors import NotFoundError
from gable.features.surveys.assignment import get_active_surveyor
from gable.features.surveys.schemas import NewSurvey, SurveyAssignment
from gable.features.surveys.updates import append_shared_event, check_property_not_deleted
from gable.models.enums import SurveyEventKind
from gable.models.properties import Property
from gable.models.surveys import Survey
from gable.reference_data.elements import get_element_list_name


async def create_survey(session: AsyncSession, *, caller: Caller, new_survey: NewSurvey) -> UUID:
    # The lock makes a concurrent deletion of the property wait, and then cancel this survey.
    property_ = await session.scalar(
        select(Property)
        .where(Property.id == new_survey.property_id, Property.org_id == caller.org_id)
        .with_for_update(key_share=True)
    )
    if property_ is None:
        raise NotFoundError("not_found", "This property could not be found.")
    check_property_not_deleted(property_)

    [survey_id] = await insert_surveys(
        session, caller=caller, properties=[property_], assignment=new_survey
    )
    return survey_id


async def insert_surveys(
    session: AsyncSession,
    *,
    caller: Caller,
    properties: Sequence[Property],
    assignment: SurveyAssignment,
) -> list[UUID]:
    """Create one survey for each of the locked `properties`."""
    surveyor = await get_active_surveyor(session, caller=caller, surveyor_id=assignment.surveyor_id)

    # Lists break ties by id, so ascending ids keep these surveys in the order of `properties`.
    survey_ids = sorted(uuid4() for _ in properties)
    property_ids = [property_.id for property_ in properties]
    list_names = [
        get_element_list_name(assignment.type, property_.property_type) for property_ in properties
    ]
    columns: dict[str, ColumnElement[Any]] = {
        "id": func.unnest(literal(survey_ids, ARRAY(Uuid))),
        "property_id": func.unnest(literal(property_ids, ARRAY(Uuid))),
        "element_list_name": func.unnest(literal(list_names, ARRAY(Text))),
        "org_id": literal(caller.org_id),
        "surveyor_id": literal(surveyor.id),
        "type": literal(assignment.type.value),
        "due_date": literal(assignment.due_date, Date),
        "instructions": literal(assignment.instructions.strip()),
    }
    await session.execute(insert(Survey).from_select(list(columns), select(*columns.values())))
    await append_shared_event(
        session,
        caller=caller,
        survey_ids=survey_ids,
        kind=SurveyEventKind.ASSIGNED,
        comment=f"To {surveyor.display_name}",
    )
    await mark_surveys_changed(session, org_id=caller.org_id, survey_ids=survey_ids)
    return survey_ids
