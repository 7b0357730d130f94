from datetime import UTC, datetime, timedelta

from app.mailer import Mail, SmtpConnectionError
from dev.outbox_mailer import extract_code

START_TIME = datetime(2025, 3, 1, 12, tzinfo=UTC)


class FakeClock:
    def __init__(self) -> None:
        self._now = START_TIME

    def __call__(self) -> datetime:
        return self._now

    def advance_time(self, duration: timedelta) -> None:
        self._now += duration


class FakeMailer:
    def __init__(self) -> None:
        self.latest_mails: dict[str, Mail] = {}
        self.is_failing = False

    async def send_mail(self, mail: Mail) -> None:
        self.latest_mails[mail.recipient] = mail
        if self.is_failing:
            raise SmtpConnectionError

    def get_code(self, email: str) -> str:
        return extract_code(self.latest_mails[email])
