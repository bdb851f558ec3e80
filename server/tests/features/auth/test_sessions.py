from pydantic import HttpUrl


async def test_token_identifies_user(driver, anonymous_client, surveyor):
    token = (await driver.sign_in()).json()["token"]

    response = await anonymous_client.get(
        "/auth/session", headers={"Authorization": f"Bearer {token}"}
    )

    assert response.json()["user"]["id"] == str(surveyor.id)


async def test_token_transport_sets_no_cookie(driver):
    assert "set-cookie" not in (await driver.sign_in()).headers


async def test_cookie_transport_hides_token_from_scripts(driver):
    response = await driver.sign_in(sessionTransport="cookie")

    assert response.json()["token"] is None
    assert {"HttpOnly", "SameSite=lax"} <= set(response.headers["set-cookie"].split("; "))


async def test_cookie_is_secure_when_public_url_is_https(driver, settings, monkeypatch):
    monkeypatch.setattr(settings, "public_url", HttpUrl("https://gable.test"))

    response = await driver.sign_in(sessionTransport="cookie")

    assert "Secure" in response.headers["set-cookie"].split("; ")


async def test_cookie_identifies_user(driver, anonymous_client):
    await driver.sign_in(sessionTransport="cookie")

    assert (await anonymous_client.get("/auth/session")).status_code == 200


async def test_another_origin_cannot_start_cookie_session(driver):
    response = await driver.sign_in(
        sessionTransport="cookie", headers={"Origin": "http://other.test"}
    )

    assert (response.status_code, response.json()["code"]) == (403, "invalid_origin")


async def test_sign_out_ends_only_its_own_session(create_client, surveyor_client, surveyor):
    other_device_client = await create_client(surveyor)

    await surveyor_client.delete("/auth/session")

    assert (await surveyor_client.get("/auth/session")).status_code == 401
    assert (await other_device_client.get("/auth/session")).status_code == 200


async def test_sign_out_deletes_cookie(driver, anonymous_client, settings):
    await driver.sign_in(sessionTransport="cookie")

    await anonymous_client.delete("/auth/session", headers={"Origin": settings.public_origin})

    assert not anonymous_client.cookies
