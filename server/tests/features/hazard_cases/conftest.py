import pytest


@pytest.fixture
async def survey(builder):
    return await builder.create_survey(type="damp_mould", status="in_progress")
