import hashlib
import hmac

from app.settings import Settings


def compute_hash(value: str) -> str:
    """Return the SHA-256 digest of a high-entropy `value`."""
    return hashlib.sha256(value.encode()).hexdigest()


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> str:
    """Return the HMAC of a low-entropy `value`, whose plain digest could be brute-forced."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), hashlib.sha256).hexdigest()
