"""Target-aware features of one subject of a headline, shared by training and scoring."""

from functools import lru_cache
from itertools import pairwise

from app.scoring.facts import Fact
from app.scoring.parser import ParsedHeadline, Subject
from app.scoring.terms import Term

MASKS = {"asset": "OTHER", "uncovered": "OTHER", "name": "OTHER", "number": "0"}
STEM_LENGTH = 6


def extract_features(
    headline: ParsedHeadline, target: Subject, facts: list[Fact], domain: str, implied_sign: int
) -> list[str]:
    """Return the features of `target`; `implied_sign` is what the headline's drivers imply."""
    structural = _extract_structure(headline, target, facts, implied_sign)
    features = [*structural, *[f"{domain}/{feature}" for feature in structural]]
    for clause in headline.clauses:
        words = ["TARGET" if term is target.term else _get_word(term) for term in clause.terms]
        if clause is target.clause:
            features += words
            features += [f"{domain}/{word}" for word in words]
            features += [f"{left} {right}" for left, right in pairwise(["^", *words, "$"])]
        else:
            features += [f"~{word}" for word in words]
    return features


def _extract_structure(
    headline: ParsedHeadline, target: Subject, facts: list[Fact], implied_sign: int
) -> list[str]:
    signs = [signal.sign for signal in target.signals]
    signs += [fact.sign for fact in facts if fact.subject in target.topics and fact.sign]
    features = ["bias", f"signs={signs[:3]}", f"implied={implied_sign},{signs[:1]}"]
    features += [f"{signal.role}{signal.sign}{signal.is_reversed}" for signal in target.signals]
    features += [f"{marker}{signs[:1]}" for marker in headline.markers]
    return features


def _get_word(term: Term) -> str:
    return MASKS.get(term.kind) or _stem_word(term.text)


@lru_cache(maxsize=50_000)
def _stem_word(text: str) -> str:
    for suffix in ("ing", "ed", "es", "s", "e"):
        if text.endswith(suffix) and len(text) - len(suffix) >= 3:
            return text.removesuffix(suffix)
    return text
