from dataclasses import dataclass, field
from datetime import datetime

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gable.core.clock import get_current_time
from gable.core.database import SessionFactory
from gable.core.errors import UnauthenticatedError
from gable.core.settings import Settings
from gable.features.auth import limits
from gable.features.auth.code_hashing import generate_code, hash_code, verify_code_hash
from gable.models.accounts import SignInState, UnknownAddressCodeCount, User

MAX_HOURLY_UNKNOWN_ADDRESS_CODE_COUNT = 30


@dataclass(frozen=True)
class IssuedCode:
    email: str
    code: str = field(repr=False)
    issued_at: datetime


async def lock_sign_in_state(session: AsyncSession, email: str) -> SignInState:
    """Return the locked row of `email`, inserting it if there is none."""
    result = await session.scalars(
        insert(SignInState)
        .values(email=email)
        .on_conflict_do_update(index_elements=[SignInState.email], set_={"email": email})
        .returning(SignInState)
    )
    return result.one()


async def reserve_unknown_address_code(session: AsyncSession, current_time: datetime) -> bool:
    """Count one request, and return whether it is within the hourly cap."""
    result = await session.scalars(
        insert(UnknownAddressCodeCount)
        .values(hour_start=current_time.replace(minute=0, second=0, microsecond=0), request_count=1)
        .on_conflict_do_update(
            index_elements=[UnknownAddressCodeCount.hour_start],
            set_={"request_count": UnknownAddressCodeCount.request_count + 1},
        )
        .returning(UnknownAddressCodeCount.request_count)
    )
    return result.one() <= MAX_HOURLY_UNKNOWN_ADDRESS_CODE_COUNT


async def issue_code(session: AsyncSession, *, email: str, settings: Settings) -> IssuedCode | None:
    """Replace the code of `email` and return it, or return None when a limit applies."""
    # Hashing comes first, so a limited request takes as long as any other.
    code = generate_code()
    code_hash = await hash_code(email=email, code=code, settings=settings)

    state = await lock_sign_in_state(session, email)
    current_time = get_current_time()
    if not limits.can_issue_code(state, current_time):
        return None
    is_known_address = await session.scalar(select(exists().where(User.email == email)))
    if not is_known_address and not await reserve_unknown_address_code(session, current_time):
        return None

    state.code_hash = code_hash
    state.code_issued_at = current_time
    return IssuedCode(email, code, current_time)


async def is_code_current(session: AsyncSession, issued_code: IssuedCode) -> bool:
    state = await session.get(SignInState, issued_code.email)
    return state is not None and state.code_issued_at == issued_code.issued_at


async def redeem_code(
    session_factory: SessionFactory, *, email: str, code: str, settings: Settings
) -> None:
    """Consume `code` or raise. It has its own transaction, so that a wrong code is counted."""
    async with session_factory.begin() as session:
        state = await lock_sign_in_state(session, email)
        current_time = get_current_time()
        limits.check_not_locked(state, current_time)

        code_hash = limits.get_unexpired_code_hash(state, current_time)
        if await verify_code_hash(code_hash, email=email, code=code, settings=settings):
            state.code_hash = None
            state.code_issued_at = None
            state.wrong_code_count = 0
            return
        limits.record_wrong_code(state, current_time)

    limits.check_not_locked(state, current_time)
    raise UnauthenticatedError("invalid_code", "That code is wrong or has expired.")


async def reset_sign_in_state(session: AsyncSession, *, email: str) -> None:
    await session.execute(delete(SignInState).where(SignInState.email == email))
