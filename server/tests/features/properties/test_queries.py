import pytest


async def list_references(client, **params):
    response = await client.get("/properties", params=params)
    return [item["reference"] for item in response.json()["items"]]


@pytest.fixture
async def properties(builder, other_builder):
    await builder.create_property("P2", address="12 Alder Close", build_year=1964)
    await builder.create_property("P10", address="2 Alder Close", property_type="flat")
    await builder.create_property("P11", address="Tŷ Gwyn, St Anne’s Road", postcode="CF10 1AA")
    await builder.create_property("P12", deleted=True)
    await other_builder.create_property("P13")


@pytest.mark.usefixtures("properties")
@pytest.mark.parametrize(
    ("params", "expected_references"),
    [
        ({}, ["P2", "P10", "P11"]),
        ({"sort": "address"}, ["P10", "P2", "P11"]),
        ({"sort": "buildYear", "direction": "desc"}, ["P2", "P10", "P11"]),
        ({"page": 2, "pageSize": 2}, ["P11"]),
        ({"search": "2 alder"}, ["P10"]),
        ({"search": "p10"}, ["P10"]),
        ({"search": "cf101aa"}, ["P11"]),
        ({"search": "CF10 1AA"}, ["P11"]),
        ({"search": "anne's TŶ"}, ["P11"]),
        ({"search": "%"}, []),
        ({"search": "_"}, []),
        ({"propertyType": "flat"}, ["P10"]),
        ({"deleted": True}, ["P12"]),
    ],
)
async def test_query_selects_properties(admin_client, params, expected_references):
    assert await list_references(admin_client, **params) == expected_references


@pytest.mark.usefixtures("properties")
async def test_total_count_covers_every_page(admin_client):
    response = await admin_client.get("/properties", params={"pageSize": 1})

    assert response.json()["totalCount"] == 3


@pytest.mark.usefixtures("graded_property")
@pytest.mark.parametrize(
    ("params", "expected_references"),
    [
        ({"element": "kitchen", "grade": 3}, ["GRADED"]),
        ({"element": "kitchen", "grade": 4}, []),
        ({"notSurveyed": True}, ["NEW"]),
        ({"severeDamp": True}, []),
        ({"sort": "lastStockSurveyAt"}, ["NEW", "GRADED"]),
    ],
)
async def test_condition_query_selects_properties(
    admin_client, builder, params, expected_references
):
    await builder.create_property("NEW")

    assert await list_references(admin_client, **params) == expected_references


@pytest.mark.parametrize("params", [{"pageSize": 201}, {"grade": 3}, {"element": "moat"}])
async def test_invalid_query_is_refused(admin_client, params):
    response = await admin_client.get("/properties", params=params)

    assert response.status_code == 422


async def test_detail_has_latest_condition(admin_client, graded_property):
    response = await admin_client.get(f"/properties/{graded_property.id}")

    [condition] = response.json()["conditions"]
    assert (condition["element"], condition["grade"]) == ("kitchen", 3)


async def test_detail_lists_newest_survey_first(admin_client, builder, graded_property):
    await builder.create_survey(graded_property, type="repairs")

    response = await admin_client.get(f"/properties/{graded_property.id}")

    assert [row["type"] for row in response.json()["surveys"]] == ["repairs", "stock_condition"]
