from collections.abc import Mapping, Sequence
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, bindparam, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.core.database import SessionFactory, open_autocommit_session
from gable.core.dependencies import begin_snapshot
from gable.core.queries import enable_index_plan_reuse, execute_constant
from gable.features.surveys.details import load_survey_details
from gable.features.sync.schemas import PullResponse
from gable.models.accounts import User
from gable.models.rates import RateSet
from gable.models.surveys import Survey
from gable.models.sync import ChangeCounter
from gable.schemas.reference_data import REFERENCE_DATA

PULL_PAGE_SIZE = 100
APPROVED_SURVEY_RETENTION = timedelta(days=30)

UPDATE_LAST_SYNC_TIME = (
    update(User).where(User.id == bindparam("user_id")).values(last_synced_at=func.now())
)
SELECT_USER = (
    select(
        User,
        func.coalesce(ChangeCounter.value, 0).label("counter_value"),
        RateSet.id.label("active_rate_set_id"),
    )
    .outerjoin(ChangeCounter, ChangeCounter.surveyor_id == User.id)
    .outerjoin(RateSet, and_(RateSet.org_id == User.org_id, RateSet.active))
    .where(User.id == bindparam("user_id"))
)
SELECT_VISIBLE_REVISIONS = (
    select(Survey.id, Survey.change_sequence)
    .where(
        Survey.org_id == bindparam("org_id"),
        Survey.surveyor_id == bindparam("user_id"),
        Survey.cancelled_at.is_(None),
        or_(
            Survey.approved_at.is_(None),
            Survey.approved_at > func.now() - APPROVED_SURVEY_RETENTION,
        ),
    )
    .order_by(Survey.change_sequence)
)


class SurveyRevision(NamedTuple):
    survey_id: UUID
    change_sequence: int


# Records that the device holds exactly as a revision has them.
KnownRecordIds = Mapping[SurveyRevision, Sequence[UUID]]


async def pull_changes(
    session_factory: SessionFactory, *, caller: Caller, since: int, known_record_ids: KnownRecordIds
) -> PullResponse:
    """Read the page after `since`, which omits `known_record_ids` unless their survey changed."""
    # Inside the snapshot, this write would fail when two devices pull at once.
    async with open_autocommit_session(session_factory) as session:
        await execute_constant(session, UPDATE_LAST_SYNC_TIME, user_id=caller.user_id)
    async with session_factory() as session:
        return await read_page(await begin_snapshot(session), caller, since, known_record_ids)


async def read_page(
    session: AsyncSession, caller: Caller, since: int, known_record_ids: KnownRecordIds
) -> PullResponse:
    await enable_index_plan_reuse(session)
    user = (await execute_constant(session, SELECT_USER, user_id=caller.user_id)).one()
    # A cursor ahead of the counter was issued before a database restore.
    if since > user.counter_value:
        since = 0

    result = await execute_constant(
        session, SELECT_VISIBLE_REVISIONS, org_id=caller.org_id, user_id=caller.user_id
    )
    visible_revisions = [SurveyRevision(*row) for row in result]
    new_revisions = [revision for revision in visible_revisions if revision.change_sequence > since]
    page = new_revisions[:PULL_PAGE_SIZE]
    has_more = len(new_revisions) > PULL_PAGE_SIZE
    surveys = await load_survey_details(
        session,
        survey_ids=[revision.survey_id for revision in page],
        include_deleted=True,
        omitted_record_ids=[id_ for revision in page for id_ in known_record_ids.get(revision, ())],
    )
    return PullResponse(
        surveys=surveys,
        visible_survey_ids=[revision.survey_id for revision in visible_revisions],
        active_rate_set_id=user.active_rate_set_id,
        reference_data=REFERENCE_DATA,
        user=user,
        cursor=page[-1].change_sequence if has_more else user.counter_value,
        has_more=has_more,
    )
