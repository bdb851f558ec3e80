import asyncio

import pytest

from gable.models.accounts import SignInState


@pytest.fixture
async def daily_limit_reached(driver, clock):
    for _ in range(4):
        await driver.send_wrong_codes(None, 5)
        clock.advance_time(minutes=15)


@pytest.fixture
async def hourly_cap_reached(create_driver, monkeypatch):
    monkeypatch.setattr("gable.features.auth.codes.MAX_HOURLY_UNKNOWN_ADDRESS_CODE_COUNT", 2)
    for index in range(2):
        assert await create_driver(f"stranger{index}@example.org").request_code()


async def test_four_wrong_codes_do_not_lock(driver):
    code = await driver.request_code()
    await driver.send_wrong_codes(code, 4)

    assert (await driver.verify_code(code)).status_code == 200


async def test_five_wrong_codes_lock_out_correct_code(driver):
    code = await driver.request_code()
    await driver.send_wrong_codes(code, 5)

    response = await driver.verify_code(code)

    assert response.status_code == 429
    assert response.json()["message"] == "Too many wrong codes. Try again in 15 minutes."


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 429), (15, 200)])
async def test_lock_lasts_fifteen_minutes(driver, clock, elapsed_minutes, expected_status):
    await driver.send_wrong_codes(None, 5)
    clock.advance_time(minutes=elapsed_minutes)

    assert (await driver.sign_in()).status_code == expected_status


async def test_new_code_does_not_reset_wrong_code_count(driver, clock):
    await driver.send_wrong_codes(await driver.request_code(), 4)
    clock.advance_time(seconds=30)

    [response] = await driver.send_wrong_codes(await driver.request_code(), 1)

    assert response.status_code == 429


async def test_concurrent_guesses_cannot_exceed_limit(driver, builder):
    await asyncio.gather(*(driver.send_wrong_codes(None, 1) for _ in range(12)))

    [state] = await builder.list_rows(SignInState)
    assert state.daily_wrong_code_count == 5


async def test_lock_does_not_end_session(driver, surveyor_client):
    await driver.send_wrong_codes(None, 5)

    assert (await surveyor_client.get("/auth/session")).status_code == 200


@pytest.mark.usefixtures("daily_limit_reached")
async def test_daily_limit_stops_new_codes(driver):
    assert await driver.request_code() is None


@pytest.mark.usefixtures("daily_limit_reached")
async def test_daily_limit_ends_next_day(driver, clock):
    clock.advance_time(days=1)

    assert (await driver.sign_in()).status_code == 200


@pytest.mark.usefixtures("daily_limit_reached")
async def test_resent_invitation_lifts_daily_limit(driver, admin_client, surveyor):
    await admin_client.post(f"/users/{surveyor.id}/invitation")

    assert (await driver.sign_in()).status_code == 200


async def test_request_within_thirty_seconds_keeps_first_code(driver, clock):
    first_code = await driver.request_code()
    clock.advance_time(seconds=29)

    assert await driver.request_code() is None
    assert (await driver.verify_code(first_code)).status_code == 200


async def test_used_code_allows_immediate_request(driver):
    await driver.sign_in()

    assert await driver.request_code()


@pytest.mark.usefixtures("hourly_cap_reached")
async def test_hourly_cap_stops_codes_to_unknown_addresses(create_driver):
    assert await create_driver("another@example.org").request_code() is None


@pytest.mark.usefixtures("hourly_cap_reached")
async def test_hourly_cap_does_not_affect_users(driver):
    assert await driver.request_code()


@pytest.mark.usefixtures("hourly_cap_reached")
async def test_hourly_cap_ends_next_hour(create_driver, clock):
    clock.advance_time(hours=1)

    assert await create_driver("another@example.org").request_code()
