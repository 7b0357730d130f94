import re
from pathlib import Path
from urllib.parse import quote

import anyio

from app.mailer import Mail


def extract_code(mail: Mail) -> str:
    code: str = re.findall(r"\b\d{6}\b", mail.body)[0]
    return code


class OutboxMailer:
    """Prints each code, and writes an address's latest mail to `<address>.txt`."""

    def __init__(self, outbox_directory: Path) -> None:
        self._outbox_directory = anyio.Path(outbox_directory)

    async def send_mail(self, mail: Mail) -> None:
        # An address can contain "/", and can be longer than a file name.
        file_stem = quote(mail.recipient, safe="@+")[:250]
        await self._outbox_directory.mkdir(parents=True, exist_ok=True)
        await (self._outbox_directory / f"{file_stem}.txt").write_text(
            f"Subject: {mail.subject}\n\n{mail.body}", encoding="utf-8"
        )
        print(f"Sign-in code for {mail.recipient}: {extract_code(mail)}", flush=True)
