"""Limits on requesting and guessing codes, which are the same for known and unknown addresses."""

import math
from datetime import datetime, timedelta

from gable.core.clock import get_uk_date
from gable.core.errors import RateLimitedError
from gable.models.accounts import SignInState

CODE_LIFETIME = timedelta(minutes=10)
MIN_CODE_REQUEST_INTERVAL = timedelta(seconds=30)
LOCK_DURATION = timedelta(minutes=15)
MAX_WRONG_CODE_COUNT = 5
MAX_DAILY_WRONG_CODE_COUNT = 20


def has_code_issued_after(state: SignInState, start_time: datetime) -> bool:
    return state.code_issued_at is not None and state.code_issued_at > start_time


def get_unexpired_code_hash(state: SignInState, current_time: datetime) -> str | None:
    return state.code_hash if has_code_issued_after(state, current_time - CODE_LIFETIME) else None


def get_daily_wrong_code_count(state: SignInState, current_time: datetime) -> int:
    is_same_day = state.last_wrong_code_date == get_uk_date(current_time)
    return state.daily_wrong_code_count if is_same_day else 0


def can_issue_code(state: SignInState, current_time: datetime) -> bool:
    if has_code_issued_after(state, current_time - MIN_CODE_REQUEST_INTERVAL):
        return False
    return get_daily_wrong_code_count(state, current_time) < MAX_DAILY_WRONG_CODE_COUNT


def check_not_locked(state: SignInState, current_time: datetime) -> None:
    if get_daily_wrong_code_count(state, current_time) >= MAX_DAILY_WRONG_CODE_COUNT:
        raise RateLimitedError(
            "locked",
            "Too many wrong codes today. Try again tomorrow, "
            "or ask your administrator to resend your invitation.",
        )
    if state.locked_until is not None and state.locked_until > current_time:
        minute_count = math.ceil((state.locked_until - current_time) / timedelta(minutes=1))
        duration = "1 minute" if minute_count == 1 else f"{minute_count} minutes"
        raise RateLimitedError("locked", f"Too many wrong codes. Try again in {duration}.")


def record_wrong_code(state: SignInState, current_time: datetime) -> None:
    state.daily_wrong_code_count = get_daily_wrong_code_count(state, current_time) + 1
    state.last_wrong_code_date = get_uk_date(current_time)
    state.wrong_code_count += 1
    if state.wrong_code_count >= MAX_WRONG_CODE_COUNT:
        state.wrong_code_count = 0
        state.locked_until = current_time + LOCK_DURATION
