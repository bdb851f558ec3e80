"""Runs the table of cases that the app's tests also run."""

import json
from decimal import ROUND_HALF_UP, Decimal
from pathlib import Path

import pytest
from hypothesis import given, seed, settings, strategies
from pydantic.alias_generators import to_snake

from gable.features.sync.completion import list_completion_issues
from gable.features.sync.pricing import calculate_line_total
from gable.models.enums import RecordEntity

CASES = json.loads((Path(__file__).parents[4] / "test" / "sharedRuleCases.json").read_text())


def build_rows(records):
    return [{to_snake(name): value for name, value in record.items()} for record in records]


@pytest.mark.parametrize("case", CASES["lineTotals"], ids=str)
def test_line_total(case):
    total = calculate_line_total(
        unit_rate_pence=case["unitRatePence"], quantity=Decimal(case["quantity"])
    )

    assert total == case["expectedPence"]


@pytest.mark.parametrize("case", CASES["completions"], ids=lambda case: case["name"])
def test_completion_issues(case):
    records = {entity: build_rows(case["records"].get(entity, [])) for entity in RecordEntity}

    issues = list_completion_issues(
        survey_type=case["type"], element_keys=case["elementKeys"], records=records
    )

    assert issues == case["expectedIssues"]


@seed(1)
@settings(max_examples=1000, deadline=None)
@given(strategies.integers(0, 100_000_000), strategies.decimals("0.01", "10000", places=2))
def test_line_total_equals_exact_decimal_arithmetic(unit_rate_pence, quantity):
    expected_pence = (unit_rate_pence * quantity).quantize(Decimal(1), ROUND_HALF_UP)

    assert (
        calculate_line_total(unit_rate_pence=unit_rate_pence, quantity=quantity) == expected_pence
    )
