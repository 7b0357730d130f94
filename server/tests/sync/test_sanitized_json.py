import json

import pytest

from app.sync.sanitized_json import remove_invalid_escapes


@pytest.mark.parametrize(
    ("body", "expected_text"),
    [
        pytest.param(rb'"a\u0000b"', "ab", id="NUL"),
        pytest.param(rb'"\ud83c\udf19"', "🌙", id="pair"),
        pytest.param(rb'"\uD83C\uDF19\uD83C"', "🌙", id="upper case"),
        pytest.param(rb'"\ud83c\ud83c\udf19"', "🌙", id="high surrogate before pair"),
        pytest.param(rb'"\ud83c\udf19\udf19"', "🌙", id="low surrogate after pair"),
        pytest.param(rb'"\udf19\ud83c"', "", id="reversed pair"),
        pytest.param(rb'"\ud83c\u0000\udf19"', "", id="NUL inside pair"),
        pytest.param(rb'"\\u0000"', r"\u0000", id="text that resembles an escape"),
        pytest.param(rb'"\\\u0000"', "\\", id="NUL after backslash"),
        pytest.param(rb'"\\ud83c\udf19"', r"\ud83c", id="text that resembles half a pair"),
    ],
)
def test_only_nul_and_unpaired_surrogates_are_removed(body, expected_text):
    assert json.loads(remove_invalid_escapes(body)) == expected_text
