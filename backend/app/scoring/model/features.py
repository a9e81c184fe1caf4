"""Describes each word of a headline from the point of view of one subject.

The features say how a word relates to the subject and not which asset it names, so that what the
model learns of one currency or company serves all.
"""

import re
from functools import lru_cache
from typing import NamedTuple

from app.scoring.lexicon.categories import Family, Kind, Role
from app.scoring.lexicon.word_lists import get_word_polarities
from app.scoring.model.hints import find_relation, list_effects
from app.scoring.parsing.dictionary import Entry
from app.scoring.parsing.parser import ParsedHeadline
from app.scoring.parsing.subjects import Subject
from app.scoring.parsing.terms import Term, parse_percent

MAX_WORD_COUNT = 64
YEAR_PATTERN = re.compile(r"(?:19|20)\d\d")
PERCENT_BOUNDS = (0.5, 2, 5, 15)
# Families whose members differ in what moves them, so that the model is told which one it reads.
DISTINCT_FAMILIES = frozenset({Family.CURRENCY, Family.COMMODITY, Family.INDEX})


class WordFeatures(NamedTuple):
    """One word's categorical features. The model adds up one embedding for each."""

    word: str
    category: str
    direction: str
    topic: str
    relation: str
    effect: str
    clause: str
    family: str
    identity: str


def extract_features(headline: ParsedHeadline, subject: Subject) -> list[WordFeatures]:
    """Return the features of the first `MAX_WORD_COUNT` words of `headline`."""
    asset = subject.asset
    family = f"family={asset.family}:{subject.is_named}"
    identity = (
        f"identity={next(iter(asset.factors), '') if asset.family in DISTINCT_FAMILIES else ''}"
    )
    rows = []
    for clause in headline.clauses:
        has_subject = any(term in clause.terms for term in subject.terms)
        clause_feature = f"clause={clause.relation}:{has_subject}"
        for term, effect in zip(clause.terms, list_effects(clause, subject), strict=True):
            meaning = _describe_meaning(term.entry, term.text)
            relation = f"relation={find_relation(term, subject)}:{term.kind}"
            rows += [
                WordFeatures(
                    word, *meaning, relation, f"effect={effect}", clause_feature, family, identity
                )
                for word in list_words(term)
            ]
    return rows[:MAX_WORD_COUNT]


def list_words(term: Term) -> list[str]:
    """Return the words that stand for `term`: a placeholder for an asset or a number."""
    if term.entry.asset is not None:
        return [f"<{term.entry.asset.family}>"]
    if term.kind is Kind.NUMBER:
        return [_classify_number(term.text)]
    if term.text.startswith("$"):
        return ["<ticker>"]
    return (
        ["<issuer>"] if term.kind is Kind.NAME and term.role is Role.ANALYST else term.text.split()
    )


def _classify_number(text: str) -> str:
    if (percent := parse_percent(text)) is not None:
        return f"<percent {sum(percent >= bound for bound in PERCENT_BOUNDS)}>"
    if YEAR_PATTERN.fullmatch(text):
        return "<year>"
    suffix = text.lstrip("+-−$£€¥₹0123456789.,")
    if len(suffix) > 3:
        return suffix  # A stripped hyphen: "3week".
    is_money = not text.lstrip("+-−")[0].isdigit()
    return "<money>" if is_money else "<decimal>" if "." in text else "<integer>"


@lru_cache(maxsize=50_000)
def _describe_meaning(entry: Entry, text: str) -> tuple[str, str, str]:
    is_signed = entry.kind in (Kind.CUE, Kind.NUMBER)
    direction = (
        f"{entry.sign}:{entry.size}:{entry.is_policy}"
        if is_signed
        else f"hint:{get_word_polarities().get(text, 0)}"
    )
    topic = f"{entry.topic}:{entry.sign}:{entry.is_event}" if entry.topic else ""
    return f"category={entry.kind}:{entry.role}", f"direction={direction}", f"topic={topic}"
