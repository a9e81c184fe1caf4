"""Tokenization and longest-match lookup of a title in the vocabulary."""

import re
from dataclasses import dataclass
from functools import lru_cache

from app.scoring.vocabulary import Entry, Kind, TrieNode, get_common_words, get_phrase_trie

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

# A token, its normalized text, its entry on its own, and the trie node of the phrases it starts.
Token = tuple[str, str, Entry, TrieNode | None]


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
    """Split `title` into terms, preferring the longest phrase at each position."""
    tokens = [_analyze_token(token) for token in TOKEN_PATTERN.findall(title)]
    terms = []
    next_index = end = 0
    for index, (token, text, entry, node) in enumerate(tokens):
        if index < next_index:
            continue
        start = title.find(token, end)
        end = start + len(token)
        if node is not None and node.children:
            entry, next_index = _match_phrase(tokens, index, entry, node)
            for token, word, _, _ in tokens[index + 1 : next_index]:
                text = f"{text} {word}"
                end = title.find(token, end) + len(token)
        terms.append(Term(entry, entry.kind, text, start, end))
    return terms


def _match_phrase(
    tokens: list[Token], index: int, entry: Entry, node: TrieNode
) -> tuple[Entry, int]:
    """Return the entry of the longest phrase that starts at `index`, and the index after it."""
    next_index = cursor = index + 1
    while cursor < len(tokens) and (child := node.children.get(tokens[cursor][1])):
        node = child
        cursor += 1
        if node.entry is not None:
            entry, next_index = node.entry, cursor
    return entry, next_index


@lru_cache(maxsize=100_000)
def _analyze_token(token: str) -> Token:
    text = token.lower().replace("’", "'")
    if token in PUNCTUATION_ENTRIES:
        return token, token, PUNCTUATION_ENTRIES[token], None
    if text.lstrip("$")[0].isalpha():
        text = text.removesuffix("'s").replace("'", "").replace(".", "")
        entry = WORD if token[0].islower() or text in get_common_words() else NAME
    else:
        entry = SIGNED_NUMBERS.get(text[0], NUMBER)
    node = get_phrase_trie().children.get(text)
    return token, text, node.entry or entry if node else entry, node
