"""Tokenization and longest-match lookup of a title in the lexicon."""

import re
from dataclasses import dataclass, field
from functools import lru_cache
from typing import NamedTuple

from app.scoring.lexicon.categories import Kind, Role
from app.scoring.lexicon.word_lists import get_common_words
from app.scoring.parsing.dictionary import Entry, TrieNode, get_phrase_trie

TOKEN_PATTERN = re.compile(
    r"""(
      [A-Za-z]++(?![\w.&'’])                                    # the common case, for speed
    | (?:[A-Za-z]\.){2,}                                        # U.S.
    | \$?[^\W\d_][^\W_]*(?:&[^\W_]+)?(?:['’][A-Za-z]{1,2}\b)?   # $AAPL, S&P, Japan's
    | (?:(?<![\w%])[-+−])?[$£€¥₹]?\d+(?:[.,]\d+)*[A-Za-z]*%?    # -0.3%, $1,250.50, 165K
    | [,;:?|&—–] | (?<=\s)--?(?=\s)
    | \.(?<=\w{5}\.)(?=\s[A-Z])                                 # a full stop, but not "Dec. Gold"
    )\s*""",
    re.VERBOSE,
)
DECIMAL_PATTERN = re.compile(r"\d+(?:\.\d+)?")
PUNCTUATION_ENTRIES = {
    ",": Entry(Kind.CONNECTOR, Role.LIST),
    "&": Entry(Kind.CONNECTOR, Role.LIST),
    ";": Entry(Kind.CONNECTOR, Role.PARALLEL),
    ".": Entry(Kind.CONNECTOR, Role.PARALLEL),
    ":": Entry(Kind.CONNECTOR, Role.COLON),
    "?": Entry(Kind.MARKER, Role.QUESTION),
    **dict.fromkeys(("|", "—", "–", "-", "--"), Entry(Kind.CONNECTOR, Role.DASH)),
}
NUMBER = Entry(Kind.NUMBER)
WORD = Entry(Kind.WORD)
NAME = Entry(Kind.NAME)
SIGNED_NUMBERS = {
    "+": Entry(Kind.NUMBER, sign=1),
    "-": Entry(Kind.NUMBER, sign=-1),
    "−": Entry(Kind.NUMBER, sign=-1),
}


class Token(NamedTuple):
    """`entry` is the token's meaning on its own, and `node` starts the phrases that it begins."""

    written: str
    text: str
    entry: Entry
    node: TrieNode | None


@dataclass(slots=True, eq=False)
class Term:
    """A lexicon phrase or a single other token. `text` is normalized to lower case."""

    entry: Entry
    text: str
    start: int
    end: int
    # Copies of the entry's fields, which every later step reads many times.
    kind: Kind = field(init=False)
    role: Role = field(init=False)

    def __post_init__(self) -> None:
        self.assign_entry(self.entry)

    def assign_entry(self, entry: Entry) -> None:
        self.entry, self.kind, self.role = entry, entry.kind, entry.role


def match_terms(title: str) -> list[Term]:
    """Split `title` into terms, preferring the longest phrase at each position."""
    tokens = [_analyze_token(written) for written in TOKEN_PATTERN.findall(title)]
    terms = []
    index = end = 0
    while index < len(tokens):
        entry, next_index = _match_phrase(tokens, index)
        phrase = tokens[index:next_index]
        start = title.find(phrase[0].written, end)
        for token in phrase:
            end = title.find(token.written, end) + len(token.written)
        terms.append(Term(entry, " ".join([token.text for token in phrase]), start, end))
        index = next_index
    return terms


def parse_percent(text: str) -> float | None:
    """Return the magnitude of a number term such as "-0.3%", or None if it is no percentage."""
    match = DECIMAL_PATTERN.search(text.replace(",", "")) if text.endswith("%") else None
    return float(match[0]) if match else None


def _match_phrase(tokens: list[Token], index: int) -> tuple[Entry, int]:
    """Return the entry of the longest phrase that starts at `index`, and the index after it."""
    entry, node = tokens[index].entry, tokens[index].node
    next_index = cursor = index + 1
    while node and cursor < len(tokens) and (node := node.children.get(tokens[cursor].text)):
        cursor += 1
        if node.entry is not None:
            entry, next_index = node.entry, cursor
    return entry, next_index


@lru_cache(maxsize=100_000)
def _analyze_token(written: str) -> Token:
    if written in PUNCTUATION_ENTRIES:
        return Token(written, written, PUNCTUATION_ENTRIES[written], None)
    text = written.lower().replace("’", "'")
    if text.lstrip("$")[0].isalpha():
        text = text.removesuffix("'s").replace("'", "").replace(".", "")
        entry = WORD if written[0].islower() or text in get_common_words() else NAME
    else:
        entry = SIGNED_NUMBERS.get(text[0], NUMBER)
    node = get_phrase_trie().children.get(text)
    return Token(written, text, node.entry or entry if node else entry, node)
