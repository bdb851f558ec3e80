from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.change_tracking.survey_changes import mark_surveys_changed
from gable.change_tracking.survey_history import NewSurveyEvent, append_survey_events
from gable.core.errors import NotFoundError
from gable.features.surveys.assignment import get_active_surveyor
from gable.features.surveys.schemas import NewSurvey, SurveyAssignment
from gable.features.surveys.updates import check_property_not_deleted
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
    if not properties:
        return []

    # Lists break ties by id, so ascending ids keep these surveys in the order of `properties`.
    survey_ids = sorted(uuid4() for _ in properties)
    rows = [
        {
            "id": survey_id,
            "org_id": caller.org_id,
            "property_id": property_.id,
            "surveyor_id": surveyor.id,
            "type": assignment.type,
            "element_list_name": get_element_list_name(assignment.type, property_.property_type),
            "due_date": assignment.due_date,
            "instructions": assignment.instructions.strip(),
        }
        for survey_id, property_ in zip(survey_ids, properties, strict=True)
    ]
    await session.execute(insert(Survey), rows)
    events = [
        NewSurveyEvent(survey_id, SurveyEventKind.ASSIGNED, f"To {surveyor.display_name}")
        for survey_id in survey_ids
    ]
    await append_survey_events(session, actor_id=caller.user_id, events=events)
    await mark_surveys_changed(session, org_id=caller.org_id, survey_ids=survey_ids)
    return survey_ids
