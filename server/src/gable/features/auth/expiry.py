from datetime import timedelta

from sqlalchemy import delete, or_, update

from gable.authorization.tokens import SESSION_IDLE_TIMEOUT
from gable.core.clock import get_current_time, get_uk_date
from gable.core.database import SessionFactory
from gable.features.auth.limits import CODE_LIFETIME, LOCK_DURATION
from gable.models.accounts import SignInState, UnknownAddressCodeCount, UserSession


async def delete_expired_credentials(session_factory: SessionFactory) -> None:
    """Delete expired codes and sessions, and counts that no limit reads any longer."""
    current_time = get_current_time()
    statements = (
        update(SignInState)
        .where(SignInState.code_issued_at <= current_time - CODE_LIFETIME)
        .values(code_hash=None, code_issued_at=None),
        delete(SignInState).where(
            SignInState.code_hash.is_(None),
            or_(
                SignInState.last_wrong_code_date.is_(None),
                SignInState.last_wrong_code_date < get_uk_date(current_time - LOCK_DURATION),
            ),
        ),
        delete(UnknownAddressCodeCount).where(
            UnknownAddressCodeCount.hour_start < current_time - timedelta(hours=1)
        ),
        delete(UserSession).where(UserSession.last_used_at <= current_time - SESSION_IDLE_TIMEOUT),
    )
    async with session_factory.begin() as session:
        for statement in statements:
            await session.execute(statement)
