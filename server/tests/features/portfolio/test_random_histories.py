"""Compares the stored figures with a direct query, through seeded sequences of actions."""

from collections import Counter
from random import Random

import pytest
from sqlalchemy import text

from gable.core.clock import get_uk_date
from gable.reference_data.elements import ELEMENTS_BY_KEY
from tests.support.api_requests import count_list_items
from tests.support.portfolio import (
    NOT_PRESENT,
    create_completed_survey,
    get_current_year,
    get_grade_counts,
    get_renewal_counts,
)

ELEMENT_KEYS = ("chimney", "extractor_fans", "hot_water_cylinder")

LATEST_FINDINGS_QUERY = text("""
    SELECT DISTINCT ON (property_id, element) element_findings.*, completed_at
    FROM element_findings
    JOIN surveys ON surveys.id = survey_id AND status = 'approved'
    JOIN properties ON properties.id = property_id AND NOT properties.deleted
    WHERE NOT element_findings.deleted
    ORDER BY property_id, element, completed_at DESC
""")


async def query_expected_counts(session_factory):
    async with session_factory() as session:
        findings = [row for row in await session.execute(LATEST_FINDINGS_QUERY) if row.grade]

    renewal_counts, estimated_counts = Counter(), Counter()
    for finding in findings:
        element = ELEMENTS_BY_KEY[finding.element]
        suggested_year = get_uk_date(finding.completed_at).year + element.get_suggested_life(
            finding.grade
        )
        year = max(finding.renewal_year or suggested_year, get_current_year())
        while year < get_current_year() + 30:
            renewal_counts[element.key, year] += 1
            if finding.renewal_year is None:
                estimated_counts[element.key, year] += 1
            year += element.planning_life_years
    grade_counts = Counter((finding.element, finding.grade) for finding in findings)
    return grade_counts, renewal_counts, estimated_counts


def choose_finding(random):
    graded = {"grade": random.randint(1, 4)}
    dated = graded | {"renewal_year": get_current_year() + random.randint(-5, 35)}
    return random.choice([graded, dated, dated, NOT_PRESENT, graded | {"deleted": True}])


@pytest.fixture(params=range(4), ids="seed-{}".format)
async def shuffled_requests(request, builder, admin_client):
    random = Random(request.param)
    requests = []
    for _ in range(4):
        property_ = await builder.create_property()
        for age_days in random.sample(range(1, 3000), 3):
            findings = {key: choose_finding(random) for key in ELEMENT_KEYS}
            survey = await create_completed_survey(builder, property_, age_days, **findings)
            requests.append(("POST", f"/surveys/{survey.id}/approve", {"version": survey.version}))
        requests.append(("DELETE", f"/properties/{property_.id}", None))
        requests += [("POST", f"/properties/{property_.id}/restore", None)] * 2
    random.shuffle(requests)
    return [admin_client.build_request(method, path, json=body) for method, path, body in requests]


async def test_figures_equal_the_direct_query_after_every_action(
    admin_client, session_factory, shuffled_requests
):
    for request in shuffled_requests:
        (await admin_client.send(request)).raise_for_status()

        assert await query_expected_counts(session_factory) == (
            await get_grade_counts(admin_client),
            await get_renewal_counts(admin_client),
            await get_renewal_counts(admin_client, "estimatedCount"),
        )


async def test_each_figure_equals_the_length_of_its_list(admin_client, shuffled_requests):
    for request in shuffled_requests:
        await admin_client.send(request)

    for name, get_counts in (("grade", get_grade_counts), ("renewalYear", get_renewal_counts)):
        figures = await get_counts(admin_client)
        assert figures
        assert figures == {
            (element, value): await count_list_items(
                admin_client, "/properties", element=element, **{name: value}
            )
            for element, value in figures
        }
