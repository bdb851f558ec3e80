from sqlalchemy.orm import Mapped, mapped_column

from gable.models.base import Base, InsertTime, PrimaryKey


class QueuedMail(Base):
    __tablename__ = "queued_mail"

    id: Mapped[PrimaryKey]
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[InsertTime] = mapped_column(index=True)
