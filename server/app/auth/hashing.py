import hashlib
import hmac

from app.settings import Settings


def compute_hash(value: str) -> str:
    """Hash a random value that is too long to guess."""
    return hashlib.sha256(value.encode()).hexdigest()


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> str:
    """Hash a guessable value, so that a copy of the database does not reveal it."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), hashlib.sha256).hexdigest()
