"""Helpers for tests that need a real service on loopback."""

import os
import socket
import time
from contextlib import ExitStack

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


def find_free_ports(port_count: int) -> list[int]:
    with ExitStack() as stack:
        listeners = [
            stack.enter_context(socket.create_server((HOST, 0))) for _ in range(port_count)
        ]
        return [listener.getsockname()[1] for listener in listeners]


def find_free_port() -> int:
    return find_free_ports(1)[0]


def wait_until_listening(port: int) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with socket.socket() as connection:
            if connection.connect_ex((HOST, port)) == 0:
                return
        time.sleep(0.05)
    raise TimeoutError(f"port {port} is not listening after {STARTUP_TIMEOUT_SECONDS} seconds")
