async def test_valid_token_is_accepted(surveyor_client):
    response = await surveyor_client.get("/reference-data")

    assert response.status_code == 200


async def test_malformed_token_is_refused(anonymous_client):
    response = await anonymous_client.get("/reference-data", headers={"Authorization": "Bearer x"})

    assert response.status_code == 401


async def test_deactivated_user_is_refused(builder, surveyor, surveyor_client):
    await builder.update_row(surveyor, active=False)

    response = await surveyor_client.get("/reference-data")

    assert (response.status_code, response.json()["code"]) == (401, "deactivated")
