import json

import pytest

from app.api import create_api
from tests.support.requests import EMAIL, get_error, request_code


def test_health_reports_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_unexpected_exception_returns_typed_500(create_client, monkeypatch):
    monkeypatch.setattr("app.auth.router.send_code", None)

    with create_client() as client:
        assert get_error(request_code(client)) == (500, "internal_error")


@pytest.mark.parametrize(
    ("path", "expected_error"),
    [("/unknown", (404, "not_found")), ("/sync/push", (405, "method_not_allowed"))],
)
def test_routing_errors_have_error_codes(client, path, expected_error):
    assert get_error(client.get(path)) == expected_error


@pytest.mark.parametrize("text", ["a\0", "a\ud800"], ids=ascii)
@pytest.mark.parametrize(
    ("path", "field"),
    [
        ("/auth/code/request", "email"),
        ("/auth/code/request", "language"),
        ("/auth/code/verify", "code"),
        ("/auth/oauth", "idToken"),
        ("/auth/oauth", "nonce"),
        ("/auth/refresh", "refreshToken"),
    ],
)
def test_unstorable_character_in_auth_request_is_a_client_error(client, path, field, text):
    body = {"email": EMAIL, "provider": "apple", "idToken": "a", "nonce": "a", field: text}

    response = client.post(
        path, content=json.dumps(body), headers={"Content-Type": "application/json"}
    )

    assert response.status_code in (401, 422)


def test_openapi_types_every_error_response():
    paths = create_api().openapi()["paths"]

    error_schemas = {
        response["content"]["application/json"]["schema"]["$ref"]
        for operations in paths.values()
        for operation in operations.values()
        for status_code, response in operation["responses"].items()
        if int(status_code) >= 400
    }

    assert error_schemas == {"#/components/schemas/ErrorResponse"}
