"""The texts of the mails and the web pages."""

import tomllib
from pathlib import Path
from typing import Any, Literal, get_args

Language = Literal["en", "de", "es", "fr"]

LOCALE_DIRECTORY = Path(__file__).parent / "locales"
TRANSLATIONS: dict[Language, dict[str, Any]] = {
    language: tomllib.loads((LOCALE_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8"))
    for language in get_args(Language)
}


def select_language(language_tags: str) -> Language:
    """Return the first supported language of an Accept-Language list, which browsers sort."""
    for tag in language_tags.lower().split(","):
        for language in TRANSLATIONS:
            if tag.strip().startswith(language):
                return language
    return "en"
