"""One-way hashes of passwords, reset codes and banned addresses."""

import hashlib
import hmac
import unicodedata

from passlib.context import CryptContext  # type: ignore[import-untyped]
from sqlalchemy.orm import Session

from basta.core.database import release_connection
from basta.core.dependencies import get_dependencies
from basta.core.threads import run_in_thread

# The Argon2id parameters that the OWASP Password Storage Cheat Sheet recommends.
password_context = CryptContext(
    schemes=["argon2"],
    argon2__type="ID",
    argon2__memory_cost=19 * 1024,
    argon2__rounds=2,
    argon2__parallelism=1,
)


def hash_password(session: Session, password: str) -> str:
    """Call it before the transaction's first write: it releases the connection."""
    release_connection(session)
    password_hash: str = run_in_thread(password_context.hash, normalize_password(password))
    return password_hash


def verify_password(session: Session, password: str, password_hash: str | None) -> bool:
    """Take the same time whether or not there is a hash. It releases the connection."""
    release_connection(session)
    return bool(run_in_thread(password_context.verify, normalize_password(password), password_hash))


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they send a letter and its mark as one code point or two."""
    return unicodedata.normalize("NFC", password)


def compute_digest(text: str) -> str:
    """Return a hash keyed with SECRET_KEY, which the database alone cannot be searched against."""
    key = get_dependencies().settings.secret_key.get_secret_value()
    return hmac.new(key.encode(), f"digest:{text}".encode(), hashlib.sha256).hexdigest()
