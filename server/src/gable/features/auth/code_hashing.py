import hashlib
import hmac
import secrets

from anyio import to_thread
from passlib.context import CryptContext

from gable.core.settings import Settings

hash_context = CryptContext(schemes=["pbkdf2_sha256"])


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def compute_keyed_digest(email: str, code: str, settings: Settings) -> str:
    """Key `code` with SECRET_KEY, because an unkeyed six-digit code is quick to brute-force."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{email}:{code}".encode(), hashlib.sha256).hexdigest()


async def hash_code(*, email: str, code: str, settings: Settings) -> str:
    return await to_thread.run_sync(hash_context.hash, compute_keyed_digest(email, code, settings))


async def verify_code_hash(
    code_hash: str | None, *, email: str, code: str, settings: Settings
) -> bool:
    """Return whether `code` matches. A `code_hash` of None takes as long, and never matches."""
    digest = compute_keyed_digest(email, code, settings)
    return await to_thread.run_sync(hash_context.verify, digest, code_hash)
