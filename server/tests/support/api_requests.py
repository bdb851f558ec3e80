async def get_json(client, path, **params):
    response = await client.get(path, params=params)
    return response.raise_for_status().json()


async def count_list_items(client, path, **filters):
    return (await get_json(client, path, **filters))["totalCount"]


async def approve_survey(client, survey, **fields):
    body = {"version": survey.version} | fields
    return await client.post(f"/surveys/{survey.id}/approve", json=body)
