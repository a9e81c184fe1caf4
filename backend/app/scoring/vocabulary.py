"""The phrase dictionary: asset names, driver topics, direction cues and function words."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from functools import cache
from typing import Literal

from app.scoring.assets import Asset, get_assets
from app.scoring.resources import DATA_DIRECTORY, expand_phrase, read_table, split_phrases

Kind = Literal[
    "asset", "uncovered", "name", "region", "bank", "topic", "cue", "negation", "shortfall",
    "comparator", "connector", "marker", "filler", "number", "word",
]  # fmt: skip
Casing = Literal["any", "proper", "common", "upper"]

LEXICON_FILES = ("topics.toml", "cues.toml", "regions.toml", "grammar.toml", "look_alikes.toml")


@dataclass(frozen=True, slots=True, eq=False)
class Entry:
    """The meaning of a phrase. Each lexicon file documents the fields that it sets."""

    kind: Kind
    role: str = ""
    sign: int = 0
    size: int = 1
    topic: str | None = None
    scope: str | None = None
    is_event: bool = False
    is_policy: bool = False
    asset: Asset | None = None
    casing: Casing = "any"


@dataclass(slots=True)
class TrieNode:
    entry: Entry | None = None
    children: dict[str, "TrieNode"] = field(default_factory=dict)


@cache
def get_phrase_trie() -> TrieNode:
    """Return the root of a word trie over all phrases. The first entry of a phrase wins."""
    root = TrieNode()
    phrases = [
        (words, entry) for pattern, entry in iterate_patterns() for words in expand_phrase(pattern)
    ]
    for words, entry in phrases:
        _insert_phrase(root, words, entry)
    # Some sources strip punctuation: "risk-off" arrives as "riskoff" and "ECB's" as "ECBs".
    for words, entry in phrases:
        if len(words) > 1 and entry.kind in ("asset", "topic", "cue", "shortfall", "uncovered"):
            _insert_phrase(root, ("".join(words),), entry)
        if entry.kind in ("bank", "region"):
            _insert_phrase(root, (*words[:-1], f"{words[-1]}s"), entry)
    return root


@cache
def get_common_words() -> frozenset[str]:
    """Return the words that do not become names by being capitalized."""
    return frozenset((DATA_DIRECTORY / "common_words.txt").read_text(encoding="utf-8").split())


@cache
def get_word_polarities() -> dict[str, int]:
    """Return +1 or -1 for words that hint at a direction without stating one."""
    table = read_table("connotations.toml")
    return {
        " ".join(words): sign
        for sign, key in ((1, "positive"), (-1, "negative"))
        for pattern in split_phrases(table[key])
        for words in expand_phrase(pattern)
    }


def iterate_patterns() -> Iterator[tuple[str, Entry]]:
    for asset in get_assets().values():
        aliases: dict[Casing, list[str]] = {
            "any": asset.names,
            "proper": asset.proper_names,
            "common": asset.common_names,
            "upper": asset.tickers,
        }
        for casing, names in aliases.items():
            entry = Entry("asset", asset=asset, casing=casing, scope=asset.scope)
            yield from ((name.replace(".", " "), entry) for name in names)
    for file_name in LEXICON_FILES:
        for group in read_table(file_name)["groups"]:
            patterns = split_phrases(group.pop("phrases"))
            entry = Entry(**group)
            yield from ((pattern, entry) for pattern in patterns)


def _insert_phrase(root: TrieNode, words: tuple[str, ...], entry: Entry) -> None:
    node = root
    for word in words:
        if word not in node.children:
            node.children[word] = TrieNode()
        node = node.children[word]
    node.entry = node.entry or entry
