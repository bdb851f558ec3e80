from datetime import timedelta

from sqlalchemy import ColumnElement, and_, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.authorization.survey_scope import build_survey_scope
from gable.core.database import SessionFactory
from gable.core.dependencies import begin_snapshot
from gable.features.surveys.details import load_survey_details
from gable.features.sync.schemas import PullResponse
from gable.models.accounts import User
from gable.models.rates import RateSet
from gable.models.surveys import Survey
from gable.models.sync import ChangeCounter
from gable.schemas.reference_data import REFERENCE_DATA

PULL_PAGE_SIZE = 100
APPROVED_SURVEY_RETENTION = timedelta(days=30)


def build_device_scope(caller: Caller) -> ColumnElement[bool]:
    return and_(
        build_survey_scope(caller),
        Survey.cancelled_at.is_(None),
        or_(
            Survey.approved_at.is_(None),
            Survey.approved_at > func.now() - APPROVED_SURVEY_RETENTION,
        ),
    )


async def pull_changes(
    session_factory: SessionFactory, *, caller: Caller, since: int
) -> PullResponse:
    # Inside the snapshot, this write would fail when two devices pull at once.
    async with session_factory.begin() as session:
        await session.execute(
            update(User).where(User.id == caller.user_id).values(last_synced_at=func.now())
        )
    async with session_factory() as session:
        return await read_page(await begin_snapshot(session), caller, since)


async def read_page(session: AsyncSession, caller: Caller, since: int) -> PullResponse:
    result = await session.execute(
        select(User, func.coalesce(ChangeCounter.value, 0), RateSet.id)
        .outerjoin(ChangeCounter, ChangeCounter.surveyor_id == User.id)
        .outerjoin(RateSet, and_(RateSet.org_id == User.org_id, RateSet.active))
        .where(User.id == caller.user_id)
    )
    user, counter_value, active_rate_set_id = result.one()
    # A cursor ahead of the counter was issued before a database restore.
    if since > counter_value:
        since = 0

    changed_surveys = list(
        await session.scalars(
            select(Survey)
            .where(build_device_scope(caller), Survey.change_sequence > since)
            .order_by(Survey.change_sequence)
            .limit(PULL_PAGE_SIZE + 1)
        )
    )
    surveys = changed_surveys[:PULL_PAGE_SIZE]
    has_more = len(changed_surveys) > PULL_PAGE_SIZE
    visible_survey_ids = await session.scalars(select(Survey.id).where(build_device_scope(caller)))
    return PullResponse(
        surveys=await load_survey_details(session, surveys=surveys, include_deleted=True),
        visible_survey_ids=visible_survey_ids.all(),
        active_rate_set_id=active_rate_set_id,
        reference_data=REFERENCE_DATA,
        user=user,
        cursor=surveys[-1].change_sequence if has_more else counter_value,
        has_more=has_more,
    )
