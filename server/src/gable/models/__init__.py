"""Importing this package registers every table on Base.metadata."""

from gable.models import (
    accounts,
    hazard_cases,
    mail,
    portfolio,
    properties,
    rates,
    records,
    surveys,
    sync,
)

__all__ = [
    "accounts",
    "hazard_cases",
    "mail",
    "portfolio",
    "properties",
    "rates",
    "records",
    "surveys",
    "sync",
]
