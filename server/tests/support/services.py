"""Helpers for tests that need a real service on loopback."""

import os
import socket
import time

import pytest

HOST = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 60


def require_service(is_available: bool, reason: str) -> None:
    """Skip the test if a service is missing, unless CI has set REQUIRE_SERVICE_TESTS."""
    if is_available:
        return
    if os.environ.get("REQUIRE_SERVICE_TESTS"):
        pytest.fail(reason)
    pytest.skip(reason)


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def wait_until_listening(port: int) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with socket.socket() as connection:
            if connection.connect_ex((HOST, port)) == 0:
                return
        time.sleep(0.05)
    raise TimeoutError(f"Nothing listens on port {port} after {STARTUP_TIMEOUT_SECONDS} seconds")
