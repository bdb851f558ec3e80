"""Lock order, which prevents deadlocks: properties, surveys, then counters, each in id order."""

from collections.abc import Collection, Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Update, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gable.change_tracking.live_updates import UpdateTopic, publish_update
from gable.core.queries import execute_constant, match_id_parameter
from gable.models.surveys import Survey
from gable.models.sync import ChangeCounter


def build_lock_statement(*conditions: ColumnElement[bool]) -> Select[Survey]:
    return (
        select(Survey)
        .where(*conditions)
        .order_by(Survey.id)
        .with_for_update(of=Survey, key_share=True)
        .execution_options(populate_existing=True)
    )


async def lock_surveys(session: AsyncSession, *conditions: ColumnElement[bool]) -> Sequence[Survey]:
    return (await session.scalars(build_lock_statement(*conditions))).all()


@cache
def build_sequence_update() -> Update:
    row_number = func.row_number().over(partition_by=Survey.surveyor_id)
    changed = (
        select(Survey.id, Survey.surveyor_id, row_number.label("row_number"))
        .where(match_id_parameter(Survey.id, "survey_ids"))
        .cte("changed")
    )
    increment = insert(ChangeCounter).from_select(
        ["surveyor_id", "value"],
        select(changed.c.surveyor_id, func.count())
        .group_by(changed.c.surveyor_id)
        .order_by(changed.c.surveyor_id),
    )
    counters = (
        increment.on_conflict_do_update(
            index_elements=[ChangeCounter.surveyor_id],
            set_={"value": ChangeCounter.value + increment.excluded.value},
        )
        .returning(ChangeCounter.surveyor_id, ChangeCounter.value)
        .cte("counters")
    )
    return (
        update(Survey)
        .where(Survey.id == changed.c.id, changed.c.surveyor_id == counters.c.surveyor_id)
        .values(
            change_sequence=counters.c.value - changed.c.row_number + 1,
            # An approved survey never changes, although a replayed op resends it.
            updated_at=func.coalesce(Survey.approved_at, func.now()),
        )
        .returning(Survey.id, Survey.surveyor_id, Survey.change_sequence)
    )


async def mark_surveys_changed(
    session: AsyncSession, *, org_id: UUID, survey_ids: Collection[UUID]
) -> dict[UUID, int]:
    """Set and return a new change_sequence for each locked survey. Call once per transaction.

    The assignee's counter stays locked until commit, so sequences become visible in order and a
    pull cursor cannot skip one. Each survey gets a distinct value, so a page can end anywhere.
    """
    if not survey_ids:
        return {}

    result = await execute_constant(session, build_sequence_update(), survey_ids=list(survey_ids))
    surveys = result.all()
    surveyor_ids = [survey.surveyor_id for survey in surveys]
    await publish_update(session, topic=UpdateTopic.SURVEYS, org_id=org_id, user_ids=surveyor_ids)
    return {survey.id: survey.change_sequence for survey in surveys}
