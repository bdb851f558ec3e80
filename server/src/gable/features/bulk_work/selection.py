from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.authorization.survey_scope import build_survey_scope
from gable.change_tracking.survey_changes import lock_surveys
from gable.core.queries import count_rows, enable_plan_reuse, match_any_id
from gable.features.bulk_work.limits import check_survey_count
from gable.features.bulk_work.schemas import SurveySelection
from gable.features.surveys.filters import build_survey_conditions
from gable.models.surveys import Survey


async def lock_selected_surveys(
    session: AsyncSession, *, caller: Caller, selection: SurveySelection
) -> Sequence[Survey]:
    if selection.filter:
        conditions = build_survey_conditions(caller, selection.filter)
    else:
        conditions = [build_survey_scope(caller), match_any_id(Survey.id, selection.ids or [])]
    check_survey_count(await count_rows(session, Survey, *conditions))

    surveys = await lock_surveys(session, *conditions)
    selection.check_ids_found(found_count=len(surveys), noun="surveys")
    await enable_plan_reuse(session)
    return surveys
