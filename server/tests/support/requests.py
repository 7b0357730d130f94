from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

from fastapi.testclient import TestClient
from httpx2 import Response

EMAIL = "reader@example.com"
OTHER_EMAIL = "other@example.com"


def request_code(client: TestClient, email: str = EMAIL, **fields) -> Response:
    return client.post("/auth/code/request", json={"email": email, **fields})


def verify_code(client: TestClient, code: str, email: str = EMAIL) -> Response:
    return client.post("/auth/code/verify", json={"email": email, "code": code})


def send_id_token(client: TestClient, provider: str, id_token: str, nonce="raw-nonce") -> Response:
    body = {"provider": provider, "idToken": id_token, "nonce": nonce}
    return client.post("/auth/oauth", json=body)


def refresh_tokens(client: TestClient, refresh_token: str, **fields) -> Response:
    return client.post("/auth/refresh", json={"refreshToken": refresh_token, **fields})


def log_out(client: TestClient, refresh_token: str) -> Response:
    return client.post("/auth/logout", json={"refreshToken": refresh_token})


def get_error(response: Response) -> tuple[int, str]:
    return response.status_code, response.json()["errorCode"]


def run_in_parallel(operation: Callable, thread_count: int) -> list:
    with ThreadPoolExecutor(thread_count) as executor:
        futures = [executor.submit(operation) for _ in range(thread_count)]
    return [future.result() for future in futures]
