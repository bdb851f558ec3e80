import re
from datetime import datetime

from sqlalchemy import ColumnElement, Computed, Index, UniqueConstraint, and_, false, text, true
from sqlalchemy.orm import Mapped, mapped_column

from gable.models.base import Base, InsertTime, NaturallyOrderedText, OrganisationId, PrimaryKey
from gable.models.enums import PropertyType


class Property(Base):
    __tablename__ = "properties"
    __table_args__ = (
        UniqueConstraint("org_id", "reference_key"),
        Index(None, "org_id", "reference"),
        Index(None, "org_id", "address"),
        Index(None, "org_id", "last_stock_survey_at", postgresql_where=text("NOT deleted")),
        Index("ix_properties_deleted", "id", postgresql_where=text("deleted")),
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
            "translate(lower(reference||' '||address||' '||replace(postcode,' ','')),'''’','')",
            persisted=True,
        )
    )


def match_property_search(search: str) -> ColumnElement[bool]:
    """Match properties whose reference, address or postcode contains every word of `search`."""
    words = re.sub("['’]", "", search).replace(",", " ").lower().split()
    # "2 alder" must not match 12 Alder Close, or every reference that contains a 2.
    # The last word can be incomplete while the user types.
    numbers = [word for word in words[:-1] if re.fullmatch("[0-9]{1,3}", word)]
    substrings = [f" {word}" if word in numbers else word for word in words]
    return and_(
        true(),
        *(Property.search_text.contains(substring, autoescape=True) for substring in substrings),
        # A regular expression is far slower than LIKE, so it runs last.
        *(Property.search_text.regexp_match(rf" {number}[a-z]?\M") for number in numbers),
    )
