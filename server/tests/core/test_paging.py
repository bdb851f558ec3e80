from datetime import date

import pytest


async def list_ids(client, path, **params):
    response = await client.get(path, params=params)
    return [item["id"] for item in response.json()["items"]]


@pytest.mark.parametrize("direction", ["asc", "desc"])
@pytest.mark.parametrize(("path", "sort"), [("/surveys", "dueDate"), ("/properties", "buildYear")])
async def test_pages_join_into_the_whole_list(admin_client, builder, path, sort, direction):
    for year in [1990, None, 1970, 1990, None, 1980, 1990]:
        property_ = await builder.create_property(build_year=year)
        await builder.create_survey(property_, due_date=year and date(year, 1, 1))
    order = {"sort": sort, "direction": direction}

    paged_ids = []
    for page in range(1, 6):
        paged_ids += await list_ids(admin_client, path, page=page, pageSize=2, **order)

    assert paged_ids == await list_ids(admin_client, path, **order)
