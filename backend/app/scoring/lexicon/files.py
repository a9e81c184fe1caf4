"""Access to the lexicon's data files, and their phrase notation."""

import hashlib
import tomllib
from itertools import product
from pathlib import Path
from typing import Any

LEXICON_DIRECTORY = Path(__file__).parent / "data"


def read_table(file_name: str) -> dict[str, Any]:
    return tomllib.loads((LEXICON_DIRECTORY / file_name).read_text(encoding="utf-8"))


def calculate_lexicon_checksum() -> str:
    """Return a SHA-256 of the lexicon's content, without its comments and layout."""
    digest = hashlib.sha256()
    for path in sorted(LEXICON_DIRECTORY.iterdir()):
        for line in path.read_text(encoding="utf-8").splitlines():
            if not line.startswith("#"):
                digest.update("".join(line.split()).encode())
    return digest.hexdigest()


def split_phrases(phrase_list: str) -> list[str]:
    """Split a comma-separated `phrase_list`, which may span lines."""
    return [" ".join(phrase.split()) for phrase in phrase_list.split(",") if phrase.strip()]


def expand_phrase_list(phrase_list: str) -> frozenset[str]:
    """Return every phrase that a pattern in the comma-separated `phrase_list` matches."""
    return frozenset(
        " ".join(words)
        for pattern in split_phrases(phrase_list)
        for words in expand_phrase(pattern)
    )


def expand_phrase(pattern: str) -> list[tuple[str, ...]]:
    """Return each word sequence that `pattern` matches.

    `a|b` is an alternation, and a trailing `*` adds the regular -s, -ed and -ing forms.
    """
    slots = [
        [form for option in slot.split("|") for form in _inflect_word(option)]
        for slot in pattern.lower().split()
    ]
    return list(product(*slots))


def _inflect_word(option: str) -> list[str]:
    if not option.endswith("*"):
        return [option]
    word = option[:-1]
    if word.endswith("e"):
        return [word, f"{word}s", f"{word}d", f"{word[:-1]}ing"]
    if word.endswith("y") and word[-2] not in "aeiou":
        return [word, f"{word[:-1]}ies", f"{word[:-1]}ied", f"{word}ing"]
    plural = f"{word}es" if word.endswith(("s", "x", "z", "ch", "sh")) else f"{word}s"
    doubled = word + word[-1]
    return [word, plural, f"{word}ed", f"{word}ing", f"{doubled}ed", f"{doubled}ing"]
