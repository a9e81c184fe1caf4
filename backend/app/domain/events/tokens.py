"""Splits a title into the tokens that the pair network aligns."""

import re
from functools import lru_cache
from typing import NamedTuple

from app.domain.events.profiles import list_stems

MAX_TOKEN_COUNT = 28
NUMBER_WORD = "<number>"

_POSSESSIVE_PATTERN = re.compile(r"['’]s\b")
_TOKEN_PATTERN = re.compile(r"\d+(?:[.,]\d+)*|[^\W\d_]+(?:[.&][^\W\d_]+)*|[:?;%$]")


class Token(NamedTuple):
    # Selects the embedding.
    word: str
    # Two tokens match when their stems are equal. Stop words and punctuation have none.
    stem: str


@lru_cache(maxsize=4096)
def list_tokens(title: str) -> tuple[Token, ...]:
    """Return the first MAX_TOKEN_COUNT tokens of `title`."""
    texts = _TOKEN_PATTERN.findall(_POSSESSIVE_PATTERN.sub("", title.lower()))
    return tuple(map(_build_token, texts[:MAX_TOKEN_COUNT]))


@lru_cache(maxsize=50_000)
def _build_token(text: str) -> Token:
    if text[0].isdigit():
        return Token(NUMBER_WORD, text)
    return Token(text.replace(".", ""), next(iter(list_stems(text)), ""))
