from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from gable.core.clock import get_current_time
from gable.models.enums import SurveyEventKind
from gable.models.surveys import SurveyEvent

# A Core statement, because the ORM splits a bulk insert wherever op_id is None.
INSERT_EVENT = SurveyEvent.metadata.tables[SurveyEvent.__tablename__].insert()


@dataclass(frozen=True)
class NewSurveyEvent:
    survey_id: UUID
    kind: SurveyEventKind
    comment: str = ""
    occurred_at: datetime = field(default_factory=get_current_time)
    op_id: UUID | None = None


async def append_survey_events(
    session: AsyncSession, *, actor_id: UUID, events: Sequence[NewSurveyEvent]
) -> None:
    if events:
        rows = [{**vars(event), "actor_id": actor_id} for event in events]
        await session.execute(INSERT_EVENT, rows)
