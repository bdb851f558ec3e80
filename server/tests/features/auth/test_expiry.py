from datetime import timedelta

from gable.features.auth.expiry import delete_expired_credentials
from gable.models.accounts import SignInState, UserSession


async def test_expired_code_is_deleted(driver, clock, builder, session_factory):
    await driver.request_code()
    clock.advance_time(minutes=10)

    await delete_expired_credentials(session_factory)

    assert await builder.list_rows(SignInState) == []


async def test_unexpired_code_is_kept(driver, clock, session_factory):
    code = await driver.request_code()
    clock.advance_time(minutes=9)

    await delete_expired_credentials(session_factory)

    assert (await driver.verify_code(code)).status_code == 200


async def test_lock_is_kept_across_midnight(driver, clock, session_factory):
    clock.current_time = clock.current_time.replace(hour=23, minute=55)
    await driver.send_wrong_codes(None, 5)
    clock.advance_time(minutes=10)

    await delete_expired_credentials(session_factory)

    assert (await driver.sign_in()).status_code == 429


async def test_only_idle_sessions_are_deleted(clock, builder, surveyor, session_factory):
    recent_time = clock.current_time - timedelta(days=29)
    for last_used_at in (recent_time, clock.current_time - timedelta(days=30)):
        await builder.insert_row(UserSession(user_id=surveyor.id, last_used_at=last_used_at))

    await delete_expired_credentials(session_factory)

    assert [row.last_used_at for row in await builder.list_rows(UserSession)] == [recent_time]
