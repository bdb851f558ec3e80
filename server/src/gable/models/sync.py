from uuid import UUID

from sqlalchemy import BigInteger, false
from sqlalchemy.orm import Mapped, mapped_column

from gable.models.base import Base, InsertTime, SurveyId, UserId


class ChangeCounter(Base):
    __tablename__ = "change_counters"

    surveyor_id: Mapped[UserId] = mapped_column(primary_key=True)
    value: Mapped[int] = mapped_column(BigInteger)


class RejectedRecord(Base):
    """A record still on a device because its survey was reassigned, completed or approved."""

    __tablename__ = "rejected_records"

    survey_id: Mapped[SurveyId] = mapped_column(primary_key=True)
    surveyor_id: Mapped[UserId] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Describes a hazard or a severe room. NULL for every other record.
    safety_summary: Mapped[str | None]
    rejected_at: Mapped[InsertTime]
    dismissed: Mapped[bool] = mapped_column(server_default=false())
