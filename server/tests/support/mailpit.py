import shutil
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address
from pathlib import Path

import httpx2
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from tests.support.services import HOST, find_free_port, require_service, wait_until_listening

SMTP_USERNAME = "duskleaf"
SMTP_PASSWORD = "smtp-password"
TLS_FLAGS = {"starttls": "--smtp-require-starttls", "implicit": "--smtp-require-tls"}


@dataclass(frozen=True)
class Mailpit:
    smtp_port: int
    http_port: int
    certificate_path: Path

    def get_smtp_settings(self) -> dict:
        return {
            "smtp_host": HOST,
            "smtp_port": self.smtp_port,
            "smtp_ca_file": self.certificate_path,
            "smtp_username": SMTP_USERNAME,
            "smtp_password": SMTP_PASSWORD,
            "mail_sender": "Duskleaf <sign-in@example.com>",
        }

    def fetch_latest_message(self) -> dict:
        url = f"http://{HOST}:{self.http_port}/api/v1/message/latest"
        return httpx2.get(url, trust_env=False).raise_for_status().json()


@contextmanager
def run_mailpit(data_directory: Path, tls_mode: str | None) -> Iterator[Mailpit]:
    """Run Mailpit, which requires TLS and a password unless `tls_mode` is None."""
    executable = shutil.which("mailpit")
    require_service(executable is not None, "mailpit is not on PATH")
    mailpit = Mailpit(find_free_port(), find_free_port(), data_directory / "certificate.pem")
    mailpit.certificate_path.write_bytes(_create_certificate_with_key())
    password_path = data_directory / "passwords"
    password_path.write_text(f"{SMTP_USERNAME}:{SMTP_PASSWORD}")
    command = [
        executable,
        f"--smtp={HOST}:{mailpit.smtp_port}",
        f"--listen={HOST}:{mailpit.http_port}",
        f"--database={data_directory / 'mailpit.db'}",
        "--disable-version-check",
        "--smtp-disable-rdns",
        "--smtp-allowed-recipients=@example.com$",
    ]
    if tls_mode:
        command += [
            TLS_FLAGS[tls_mode],
            f"--smtp-tls-cert={mailpit.certificate_path}",
            f"--smtp-tls-key={mailpit.certificate_path}",
            f"--smtp-auth-file={password_path}",
        ]
    with subprocess.Popen(command) as process:
        try:
            wait_until_listening(mailpit.smtp_port)
            wait_until_listening(mailpit.http_port)
            yield mailpit
        finally:
            process.kill()


def _create_certificate_with_key() -> bytes:
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Mailpit")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - timedelta(hours=1))
        .not_valid_after(now + timedelta(hours=1))
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(HOST))]), False)
        .sign(key, SHA256())
    )
    key_bytes = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    return certificate.public_bytes(Encoding.PEM) + key_bytes
