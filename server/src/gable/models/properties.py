from datetime import datetime

from sqlalchemy import Computed, Index, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from gable.models.base import Base, InsertTime, NaturallyOrderedText, OrganisationId, PrimaryKey
from gable.models.enums import PropertyType


class Property(Base):
    __tablename__ = "properties"
    __table_args__ = (
        UniqueConstraint("org_id", "reference_key"),
        Index(None, "org_id", "reference"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganisationId]
    reference: Mapped[NaturallyOrderedText]
    # `reference` without letter case or leading zeros.
    reference_key: Mapped[str]
    address: Mapped[NaturallyOrderedText]
    postcode: Mapped[NaturallyOrderedText]
    property_type: Mapped[PropertyType]
    build_year: Mapped[int | None]
    bedrooms: Mapped[int | None]
    access_notes: Mapped[str] = mapped_column(server_default="")
    # completed_at of the latest approved stock condition survey.
    last_stock_survey_at: Mapped[datetime | None]
    updated_at: Mapped[InsertTime]
    deleted: Mapped[bool] = mapped_column(server_default=false())
    search_text: Mapped[str] = mapped_column(
        Computed(
            "lower(reference || ' ' || address || ' ' || replace(postcode, ' ', ''))",
            persisted=True,
        )
    )
