import asyncio

import pytest

from gable.features.auth.code_hashing import hash_context
from gable.models.accounts import SignInState


async def test_correct_code_returns_role_and_organisation(driver):
    body = (await driver.sign_in()).json()

    assert body["user"]["role"] == "surveyor"
    assert body["organisation"]["name"] == "Aire Valley Homes"


async def test_email_is_trimmed_and_case_insensitive(create_driver, surveyor):
    response = await create_driver(f"  {surveyor.email.upper()} ").sign_in()

    assert response.json()["user"]["id"] == str(surveyor.id)


async def test_wrong_code_is_refused(driver):
    [response] = await driver.send_wrong_codes(await driver.request_code(), 1)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


async def test_code_works_once_under_concurrent_requests(driver):
    code = await driver.request_code()

    responses = await asyncio.gather(driver.verify_code(code), driver.verify_code(code))

    assert sorted(response.status_code for response in responses) == [200, 401]


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 401)])
async def test_code_expires_after_ten_minutes(driver, clock, elapsed_seconds, expected_status):
    code = await driver.request_code()
    clock.advance_time(seconds=elapsed_seconds)

    assert (await driver.verify_code(code)).status_code == expected_status


async def test_new_code_replaces_previous_code(driver, clock):
    previous_code = await driver.request_code()
    clock.advance_time(seconds=30)
    await driver.request_code()

    assert (await driver.verify_code(previous_code)).status_code == 401


async def test_code_does_not_work_for_another_address(driver, create_driver, admin):
    response = await create_driver(admin.email).verify_code(await driver.request_code())

    assert response.status_code == 401


async def test_stored_hash_cannot_be_checked_without_secret_key(driver, builder):
    code = await driver.request_code()

    [state] = await builder.list_rows(SignInState)
    assert not hash_context.verify(code, state.code_hash)


async def test_unknown_address_gets_no_org_after_correct_code(create_driver):
    response = await create_driver("stranger@example.org").sign_in()

    assert response.status_code == 403
    assert response.json() == {"code": "no_org", "message": "Ask your administrator for an invite."}


async def test_wrong_codes_do_not_reveal_an_account(driver, create_driver):
    known_responses = await driver.send_wrong_codes(None, 6)
    unknown_responses = await create_driver("stranger@example.org").send_wrong_codes(None, 6)

    assert [response.json() for response in unknown_responses] == [
        response.json() for response in known_responses
    ]


async def test_deactivated_user_cannot_sign_in(driver, builder, surveyor):
    await builder.update_row(surveyor, active=False)

    response = await driver.sign_in()

    assert (response.status_code, response.json()["code"]) == (401, "deactivated")


async def test_invalid_email_names_its_field(anonymous_client):
    response = await anonymous_client.post("/auth/code", json={"email": "sam"})

    assert response.json()["fieldErrors"] == {"email": "Enter a valid email address."}
