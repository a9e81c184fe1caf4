"""Target-aware features of one mention, shared by training and scoring."""

from functools import lru_cache
from itertools import pairwise

from app.scoring.clauses import BACKGROUND_RELATIONS
from app.scoring.mentions import Mention
from app.scoring.parser import ParsedHeadline
from app.scoring.vocabulary import Entry, get_word_polarities

DOMAINS = {
    "company": "company",
    "pair": "fx",
    "currency": "fx",
    "commodity": "price",
    "crypto": "price",
    "index": "price",
}
TARGET = "TARGET"
MASKS = {"asset": "OTHER", "uncovered": "OTHER", "name": "OTHER", "number": "0"}
SIGN_SYMBOLS = {1: "+", 0: "=", -1: "-"}
SUFFIXES = ("ing", "ed", "es", "s", "e")
MIN_STEM_LENGTH = 3
PREFIX_LENGTH = 4
# In characters after the target. Without a limit, a long title's filler words outvote its news.
MAX_WORD_DISTANCE = 70


def extract_features(headline: ParsedHeadline, mention: Mention) -> list[str]:
    return _extract_structure(headline, mention) + _extract_words(headline, mention)


def _extract_structure(headline: ParsedHeadline, mention: Mention) -> list[str]:
    """Describe what the rules read for the mention and for the other subjects."""
    subject = mention.subject
    features: list[str] = []
    readings: list[tuple[int, str]] = []
    for signal in mention.signals:
        sign = SIGN_SYMBOLS[signal.sign]
        features += (
            f"/role{signal.role}{sign}{signal.is_reversed}{len(readings) > 0}",
            f"/size{signal.size}{sign}{signal.relation}",
            f"/cue{signal.terms[0].text[:6]}{sign}",
        )
        readings.append((signal.terms[0].start, sign))
    for fact in mention.own_facts:
        features.append(f"/topic{fact.topic}{fact.sign}")
        if fact.sign:
            readings.append((fact.subject.term.start, SIGN_SYMBOLS[fact.owner_sign]))
    sequence = "".join([sign for _, sign in sorted(readings)])
    first = sequence[:1]
    other_sign = ""
    for other in headline.subjects:
        if other.signals and other.signals is not subject.signals and other not in subject.topics:
            other_sign = SIGN_SYMBOLS[other.signals[0].sign]
            break
    features += (
        f"/first{first}",
        f"/net{sequence.count('+') - sequence.count('-')}",
        f"/sequence{sequence[:3]}",
        f"/implied{first}{mention.implied_sign}",
        f"/clause{subject.clause.relation}{first},{other_sign}",
    )
    for marker in headline.markers:
        features.append(f"/marker{marker}{first}")
    return features


def _extract_words(headline: ParsedHeadline, mention: Mention) -> list[str]:
    """Describe the wording, with names masked. Single words count only in the mention's clauses."""
    target = mention.subject.term
    is_company = mention.asset.family == "company"
    window_end = max(target.end, mention.start) + MAX_WORD_DISTANCE
    features: list[str] = []
    words = ["^", "^"]
    classes = ["^"]
    for clause in headline.clauses:
        is_own = clause is mention.subject.clause or not (
            clause.has_named_subject or clause.relation in BACKGROUND_RELATIONS
        )
        if clause.relation != "lead":
            words.append(clause.relation)
            classes.append(clause.relation)
        for term in clause.terms:
            if term is target:
                words.append(TARGET)
                classes.append(TARGET)
            elif mention.start <= term.start <= window_end:
                word, word_class, term_features = _describe_term(term.text, term.entry, is_company)
                if is_own:
                    features += term_features
                if word != words[-1]:
                    words.append(word)
                if word_class and word_class != classes[-1]:
                    classes.append(word_class)
    words += ("$", "$")
    features += map(" ".join, pairwise(words))
    features += map("_".join, pairwise(classes))
    word_index = words.index(TARGET)
    class_index = classes.index(TARGET)
    features += (
        " ".join(words[word_index - 2 : word_index + 1]),
        " ".join(words[word_index : word_index + 3]),
        f"<{words[word_index - 2]}",
        f">{words[word_index + 2]}",
        "_".join(classes[class_index : class_index + 3]),
        "_".join(classes[max(class_index - 2, 0) : class_index + 1]),
    )
    return features


@lru_cache(maxsize=100_000)
def _describe_term(text: str, entry: Entry, is_company: bool) -> tuple[str, str, tuple[str, ...]]:
    """Return a term's masked stem, its class (empty for an ordinary word) and its own features."""
    kind = entry.kind
    if kind in MASKS:
        return MASKS[kind], "" if kind == "number" else MASKS[kind], (MASKS[kind],)
    if kind == "topic" and not is_company:
        # A topic's effect on a price depends on the asset, so only the driver table may read it.
        return "TOPIC", kind, ()
    stem = _stem_word(text)
    features = (stem, f"#{text[:PREFIX_LENGTH]}")
    if kind == "cue":
        return stem, entry.role + SIGN_SYMBOLS[entry.sign], features
    polarity = get_word_polarities().get(text)
    if polarity is not None:
        word_class = f"polarity{SIGN_SYMBOLS[polarity]}"
        return stem, word_class, (*features, word_class)
    return stem, "" if kind in ("word", "filler") else entry.role or kind, features


def _stem_word(text: str) -> str:
    for suffix in SUFFIXES:
        if text.endswith(suffix) and len(text) - len(suffix) >= MIN_STEM_LENGTH:
            return text.removesuffix(suffix)
    return text
