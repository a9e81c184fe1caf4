"""Tokenization and longest-match lookup of a title in the vocabulary."""

import re
from dataclasses import dataclass
from functools import lru_cache

from app.scoring.vocabulary import Entry, Kind, get_phrase_trie

TOKEN_PATTERN = re.compile(
    r"""
      (?:[A-Za-z]\.){2,}                                    # U.S.
    | \$?[^\W\d_][^\W_]*(?:&[^\W_]+)?(?:['’][A-Za-z]{1,2}\b)?  # word, $AAPL, S&P, Japan's
    | (?:(?<![\w%])[-+−])?[$£€¥₹]?\d+(?:[.,]\d+)*[A-Za-z]*%?   # -0.3%, $1,250.50, 165K
    | [,;:?|&—–] | (?<=\s)--?(?=\s)
    | (?<=\w{5})\.(?=\s[A-Z])                               # full stop, but not "Dec. gold"
    """,
    re.VERBOSE,
)
PUNCTUATION_ENTRIES = {
    ",": Entry("connector", "list"),
    "&": Entry("connector", "list"),
    ";": Entry("connector", "parallel"),
    ".": Entry("connector", "parallel"),
    ":": Entry("connector", "colon"),
    "?": Entry("marker", "question"),
    **dict.fromkeys(("|", "—", "–", "-", "--"), Entry("connector", "dash")),
}
NUMBER = Entry("number")
WORD = Entry("word")
NAME = Entry("name")
SIGNED_NUMBERS = {
    "+": Entry("number", sign=1),
    "-": Entry("number", sign=-1),
    "−": Entry("number", sign=-1),
}


@dataclass(slots=True, eq=False)
class Term:
    """A vocabulary phrase or a single other token. `text` is normalized to lower case."""

    entry: Entry
    kind: Kind
    text: str
    start: int
    end: int

    def reassign_entry(self, entry: Entry) -> None:
        self.entry = entry
        self.kind = entry.kind


def match_terms(title: str) -> list[Term]:
    tokens = list(TOKEN_PATTERN.finditer(title))
    analyses = [_analyze_token(token[0]) for token in tokens]
    first_words = get_phrase_trie().children
    token_count = len(tokens)
    terms = []
    index = 0
    while index < token_count:
        text, entry = analyses[index]
        last_index = cursor = index
        node = first_words.get(text)
        while node is not None:
            if node.entry is not None:
                entry, last_index = node.entry, cursor
            cursor += 1
            node = node.children.get(analyses[cursor][0]) if cursor < token_count else None
        if last_index > index:
            text = " ".join([word for word, _ in analyses[index : last_index + 1]])
        terms.append(Term(entry, entry.kind, text, tokens[index].start(), tokens[last_index].end()))
        index = last_index + 1
    return terms


@lru_cache(maxsize=50_000)
def _analyze_token(token: str) -> tuple[str, Entry]:
    """Return the normalized `token` and the entry that applies when no phrase matches."""
    if token in PUNCTUATION_ENTRIES:
        return token, PUNCTUATION_ENTRIES[token]
    text = token.lower().replace("’", "'")
    if not text.lstrip("$")[0].isalpha():
        return text, SIGNED_NUMBERS.get(text[0], NUMBER)
    text = text.removesuffix("'s").replace("'", "").replace(".", "")
    return text, WORD if token[0].islower() else NAME
