import asyncio
import smtplib
import ssl
from contextlib import ExitStack
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from app.errors import ApiError, ErrorCode
from app.settings import Settings

SMTP_TIMEOUT_SECONDS = 8


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class SmtpConnectionError(ApiError):
    """The connection, TLS handshake or login failed, so the mail was never submitted."""

    def __init__(self) -> None:
        super().__init__(ErrorCode.MAIL_UNAVAILABLE, "SMTP connection failed")


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Deliver `mail`, or raise ApiError with MAIL_UNAVAILABLE."""


class SmtpMailer:
    """Sends over TLS with a verified certificate, and never falls back to plain text."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context(cafile=settings.smtp_ca_file)

    async def send_mail(self, mail: Mail) -> None:
        try:
            await asyncio.to_thread(self._send_message, self._build_message(mail))
        except OSError as error:  # Includes SMTPException and SSLError.
            raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "SMTP delivery failed") from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = str(self._settings.mail_sender)
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.body, cte="quoted-printable")
        return message

    def _send_message(self, message: EmailMessage) -> None:
        with ExitStack() as stack:
            try:
                connection = stack.enter_context(self._open_connection())
                self._start_session(connection)
            except OSError as error:
                raise SmtpConnectionError from error
            connection.send_message(message)

    def _start_session(self, connection: smtplib.SMTP) -> None:
        settings = self._settings
        if settings.smtp_tls_mode == "starttls":
            connection.starttls(context=self._tls_context)
        if settings.smtp_username:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_tls_mode == "starttls":
            return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context)
