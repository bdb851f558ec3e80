"""Reads the invented rates, element profiles and defects in tables/."""

import csv
from decimal import Decimal
from functools import cache
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel

RowT = TypeVar("RowT", bound=BaseModel)


class Rate(BaseModel):
    code: str
    description: str
    unit: str
    rate: Decimal


class ElementProfile(BaseModel):
    element: str
    renewal_cost_pounds: int | None = None
    absence_probability: float
    # Above 1, the element tends to stay in use beyond its planning life.
    wear_factor: float
    description: str


class Defect(BaseModel):
    # An element key or a DampCause.
    subject: str
    notes: str
    location: str = ""
    rate_code: str
    max_quantity: int
    hazard_category: str | None = None
    hazard_description: str = ""


def read_table(file_name: str, model: type[RowT]) -> list[RowT]:
    with (Path(__file__).parent / "tables" / file_name).open(encoding="utf-8") as file:
        return [
            model.model_validate({name: value for name, value in row.items() if value})
            for row in csv.DictReader(file)
        ]


RATES = read_table("rates.csv", Rate)
DEFECTS = read_table("defects.csv", Defect)
ELEMENT_PROFILES = {row.element: row for row in read_table("elements.csv", ElementProfile)}


@cache
def list_defects(subject: str) -> list[Defect]:
    return [defect for defect in DEFECTS if defect.subject == subject]
