from gable.change_tracking.survey_changes import mark_surveys_changed
from gable.models.surveys import Survey


async def test_surveys_changed_together_get_distinct_sequences(builder, session_factory):
    survey_ids = [(await builder.create_survey()).id for _ in range(3)]

    async with session_factory.begin() as session:
        await mark_surveys_changed(session, org_id=builder.organisation.id, survey_ids=survey_ids)

    assert {survey.change_sequence for survey in await builder.list_rows(Survey)} == {4, 5, 6}


async def test_each_surveyor_has_a_separate_counter(builder):
    await builder.create_survey()
    other_surveyor = await builder.create_user()

    survey = await builder.create_survey(surveyor_id=other_surveyor.id)

    assert (await builder.reload_row(survey)).change_sequence == 1
