"""The phrase dictionary: asset names, regions, topics, direction cues and function words."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from functools import cache
from typing import Any

from app.scoring.assets import Asset, get_assets
from app.scoring.lexicon.categories import Casing, Kind, Role, Scope, Topic
from app.scoring.lexicon.files import expand_phrase, read_table, split_phrases

PHRASE_FILES = ("topics.toml", "cues.toml", "regions.toml", "grammar.toml", "look_alikes.toml")
CATEGORY_FIELDS = {"kind": Kind, "role": Role, "topic": Topic, "scope": Scope}
JOINABLE_KINDS = frozenset({Kind.ASSET, Kind.TOPIC, Kind.CUE, Kind.SHORTFALL, Kind.UNCOVERED})


@dataclass(frozen=True, slots=True, eq=False)
class Entry:
    """The meaning of a phrase. Each lexicon file documents the fields that it sets."""

    kind: Kind
    role: Role = Role.NONE
    sign: int = 0
    size: int = 1
    topic: Topic | None = None
    scope: Scope | None = None
    is_event: bool = False
    is_policy: bool = False
    asset: Asset | None = None
    casing: Casing = Casing.ANY


@dataclass(slots=True)
class TrieNode:
    entry: Entry | None = None
    children: dict[str, "TrieNode"] = field(default_factory=dict)


@cache
def get_phrase_trie() -> TrieNode:
    """Return the root of a word trie over all phrases. The first entry of a phrase is kept."""
    root = TrieNode()
    phrases = [
        (words, entry) for pattern, entry in iterate_patterns() for words in expand_phrase(pattern)
    ]
    for words, entry in phrases:
        _insert_phrase(root, words, entry)
    # Some sources strip punctuation: "risk-off" arrives as "riskoff" and "ECB's" as "ECBs".
    for words, entry in phrases:
        if len(words) > 1 and entry.kind in JOINABLE_KINDS:
            _insert_phrase(root, ("".join(words),), entry)
        if entry.kind in (Kind.BANK, Kind.REGION):
            _insert_phrase(root, (*words[:-1], f"{words[-1]}s"), entry)
    return root


def iterate_patterns() -> Iterator[tuple[str, Entry]]:
    for asset in get_assets().values():
        for casing, aliases in asset.aliases.items():
            entry = create_asset_entry(asset, casing)
            yield from ((alias.replace(".", " "), entry) for alias in aliases)
    for file_name in PHRASE_FILES:
        for group in read_table(file_name)["groups"]:
            patterns = split_phrases(group.pop("phrases"))
            entry = parse_entry(group)
            yield from ((pattern, entry) for pattern in patterns)


@cache
def create_asset_entry(asset: Asset, casing: Casing = Casing.ANY) -> Entry:
    return Entry(Kind.ASSET, asset=asset, casing=casing, scope=asset.scope)


def parse_entry(group: dict[str, Any]) -> Entry:
    """Raise `ValueError` for an unknown category in `group`, `TypeError` for an unknown field."""
    categories: dict[str, Any] = {
        name: enum(group[name]) for name, enum in CATEGORY_FIELDS.items() if name in group
    }
    return Entry(**(group | categories))


def _insert_phrase(root: TrieNode, words: tuple[str, ...], entry: Entry) -> None:
    node = root
    for word in words:
        if word not in node.children:
            node.children[word] = TrieNode()
        node = node.children[word]
    node.entry = node.entry or entry
