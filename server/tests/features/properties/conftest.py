import pytest

from gable.core.clock import get_current_time
from gable.features.portfolio.conditions import refresh_property_condition
from gable.models.records import ElementFinding


@pytest.fixture
async def graded_property(builder, session_factory):
    """A property whose kitchen has just been approved at grade 3."""
    property_ = await builder.create_property("GRADED")
    survey = await builder.create_survey(
        property_, status="approved", completed_at=get_current_time()
    )
    await builder.create_record(ElementFinding, survey, element="kitchen", grade=3)
    async with session_factory.begin() as session:
        await refresh_property_condition(session, property_id=property_.id)
    return property_
