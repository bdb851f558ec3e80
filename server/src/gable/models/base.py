import enum
from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, DateTime, Enum, ForeignKey, MetaData, Text, func
from sqlalchemy.orm import DeclarativeBase, mapped_column

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4, sort_order=-1)]
OrganisationId = Annotated[UUID, mapped_column(ForeignKey("organisations.id"))]
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id"))]
PropertyId = Annotated[UUID, mapped_column(ForeignKey("properties.id"))]
SurveyId = Annotated[UUID, mapped_column(ForeignKey("surveys.id"))]
InsertTime = Annotated[datetime, mapped_column(server_default=func.now())]
Pence = Annotated[int, mapped_column(BigInteger)]
# Sorts "2 Alder Close" before "10 Alder Close".
NaturallyOrderedText = Annotated[str, mapped_column(Text(collation="natural_order"))]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }
