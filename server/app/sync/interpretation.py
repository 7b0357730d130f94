"""The rich text of a reading.

Markup is validated, never rewritten. That returns the author's text unchanged and takes linear
time, whereas an HTML5 parser takes quadratic time on deeply nested tags.
"""

import html
import re
from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic_core import PydanticKnownError

from app.sync.fields import Sanitized

MAX_MARKUP_BYTES = 200_000
MAX_VISIBLE_LENGTH = 10_000
ALLOWED_TAGS = ("p", "br", "b", "i", "u", "s", "ul", "ol", "li", "blockquote")
ALLOWED_TAG_PATTERN = re.compile(f"</?(?:{'|'.join(ALLOWED_TAGS)}) ?/?>")


def _validate_markup(markup: str) -> str:
    if len(markup.encode()) > MAX_MARKUP_BYTES:
        raise PydanticKnownError("string_too_long", {"max_length": MAX_MARKUP_BYTES})
    escaped_text = ALLOWED_TAG_PATTERN.sub("", markup)
    # A remaining "<" starts a disallowed tag, a tag with attributes or a comment.
    if "<" in escaped_text:
        raise ValueError(f"only the tags {ALLOWED_TAGS} are allowed, without attributes")
    visible_text = html.unescape(escaped_text).replace("\n", "")
    if len(visible_text) > MAX_VISIBLE_LENGTH:
        raise PydanticKnownError("string_too_long", {"max_length": MAX_VISIBLE_LENGTH})
    return markup


Interpretation = Annotated[
    str,
    Field(
        description=(
            f"HTML of at most {MAX_MARKUP_BYTES} bytes and {MAX_VISIBLE_LENGTH} visible code "
            f"points. Tags: {' '.join(ALLOWED_TAGS)}. No attributes."
        )
    ),
    Sanitized,
    AfterValidator(_validate_markup),
]
