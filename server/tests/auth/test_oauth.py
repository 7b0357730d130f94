import hashlib
import json
import time
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler
from threading import Thread

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from app.auth.jwks_verifier import JwksIdTokenVerifier
from tests.support.requests import EMAIL, get_error, run_in_parallel, send_id_token
from tests.support.services import HOST

SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
UNKNOWN_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
ISSUERS = {"apple": "https://appleid.apple.com", "google": "https://accounts.google.com"}


@pytest.fixture
def key_set_path(tmp_path):
    public_key = RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
    path = tmp_path / "keys.json"
    path.write_text(json.dumps({"keys": [public_key | {"kid": "key-1", "use": "sig"}]}))
    return path


@pytest.fixture
def id_token_verifier(settings, key_set_path):
    """The real verifier, reading a key set served on loopback."""
    settings.apple_client_id, settings.google_client_id = "apple-client", "google-client"
    handler = partial(SimpleHTTPRequestHandler, directory=key_set_path.parent)
    with HTTPServer((HOST, 0), handler) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        url = f"http://{HOST}:{server.server_port}/{key_set_path.name}"
        yield JwksIdTokenVerifier(settings, {"apple": url, "google": url})
        server.shutdown()


def sign_id_token(provider, key=SIGNING_KEY, key_id="key-1", algorithm="RS256", **overrides):
    claims = {
        "iss": ISSUERS[provider],
        "aud": f"{provider}-client",
        "sub": "subject-1",
        "exp": time.time() + 3600,
        "nonce": hashlib.sha256(b"raw-nonce").hexdigest(),
    }
    return jwt.encode(claims | overrides, key, algorithm, headers={"kid": key_id})


def send_signed_token(client, provider, **overrides):
    return send_id_token(client, provider, sign_id_token(provider, **overrides))


@pytest.mark.parametrize(
    ("provider", "issuer"), [*ISSUERS.items(), ("google", "accounts.google.com")]
)
def test_valid_id_token_returns_tokens(client, provider, issuer):
    tokens = send_signed_token(client, provider, iss=issuer).json()

    assert tokens.keys() == {"accessToken", "refreshToken", "userId", "email"}


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"key": UNKNOWN_KEY}, id="wrong signature"),
        pytest.param({"key_id": "key-2"}, id="unknown key id"),
        pytest.param({"key": None, "algorithm": "none"}, id="unsigned"),
        pytest.param({"key": "x" * 32, "algorithm": "HS256"}, id="symmetric algorithm"),
        pytest.param({"iss": ISSUERS["apple"]}, id="wrong issuer"),
        pytest.param({"aud": "apple-client"}, id="wrong audience"),
        pytest.param({"exp": time.time() - 60}, id="expired"),
        pytest.param({"nonce": "raw-nonce"}, id="unhashed nonce"),
        pytest.param({"nonce": None}, id="no nonce"),
    ],
)
def test_invalid_id_token_is_rejected(client, overrides):
    assert get_error(send_signed_token(client, "google", **overrides)) == (401, "id_token_invalid")


@pytest.mark.parametrize("id_token", [f"test:{EMAIL}", "a.b.c", "é\0.."])
def test_malformed_id_token_is_rejected(client, id_token):
    assert get_error(send_id_token(client, "google", id_token)) == (401, "id_token_invalid")


def test_unreachable_key_set_returns_503(client, key_set_path):
    key_set_path.unlink()

    assert get_error(send_signed_token(client, "apple")) == (503, "provider_unavailable")


@pytest.mark.parametrize("content", ["<html>", "[]", '{"keys": []}'])
def test_unreadable_key_set_returns_503(client, key_set_path, content):
    key_set_path.write_text(content)

    assert get_error(send_signed_token(client, "apple")) == (503, "provider_unavailable")


def test_identity_keeps_its_account_when_email_changes(client):
    first = send_signed_token(client, "google", email="first@gmail.com").json()
    second = send_signed_token(client, "google", email="second@gmail.com").json()

    assert first["userId"] == second["userId"]


def test_response_has_email_of_account(client):
    send_signed_token(client, "apple", email=EMAIL, email_verified=True)

    assert send_signed_token(client, "apple").json()["email"] == EMAIL


def test_response_omits_non_authoritative_email(client):
    assert send_signed_token(client, "google", email=EMAIL).json()["email"] is None


def test_same_subject_at_other_provider_gets_own_account(client):
    apple, google = (
        send_signed_token(client, "apple").json(),
        send_signed_token(client, "google").json(),
    )

    assert apple["userId"] != google["userId"]


def test_parallel_first_sign_ins_create_one_account(client):
    responses = run_in_parallel(lambda: send_signed_token(client, "apple"), thread_count=6)

    assert len({response.json()["userId"] for response in responses}) == 1


@pytest.mark.parametrize(
    ("provider", "claims", "expected_is_linked"),
    [
        ("google", {"email": "Reader@Gmail.com"}, True),
        ("google", {"email": EMAIL, "email_verified": True, "hd": "example.com"}, True),
        ("google", {"email": EMAIL, "email_verified": True}, False),
        ("google", {"email": EMAIL, "email_verified": False, "hd": "example.com"}, False),
        ("apple", {"email": EMAIL, "email_verified": True}, True),
        ("apple", {"email": EMAIL, "email_verified": "true"}, True),
        ("apple", {"email": EMAIL, "email_verified": "false"}, False),
        ("apple", {"email": EMAIL}, False),
    ],
)
def test_identity_links_only_by_authoritative_email(
    client, sign_in, provider, claims, expected_is_linked
):
    existing_user_id = sign_in(claims["email"].lower()).user_id

    user_id = send_signed_token(client, provider, **claims).json()["userId"]

    assert (user_id == existing_user_id) is expected_is_linked


def test_non_authoritative_email_is_not_attached_to_new_account(client, sign_in):
    user_id = send_signed_token(client, "google", email=EMAIL, email_verified=True).json()["userId"]

    assert sign_in(EMAIL).user_id != user_id
