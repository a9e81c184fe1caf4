"""Target-aware features of one mention, shared by training and scoring."""

from functools import lru_cache
from itertools import pairwise

from app.scoring.clauses import BACKGROUND_RELATIONS
from app.scoring.mentions import Mention
from app.scoring.parser import ParsedHeadline
from app.scoring.vocabulary import Entry, Kind, get_word_polarities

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
    sequence = _get_sign_sequence(mention)
    features = _extract_structure(headline, mention, sequence) + _extract_words(headline, mention)
    if DOMAINS[mention.asset.family] == "fx":
        for term in headline.terms:
            features += _extract_title_words(term.text, term.kind, sequence[:1])
    return features


def _get_sign_sequence(mention: Mention) -> str:
    """Return the signs of the mention's signals and facts in title order, such as "+=-"."""
    readings = [(signal.terms[0].start, SIGN_SYMBOLS[signal.sign]) for signal in mention.signals]
    for fact in mention.own_facts:
        if fact.sign:
            readings.append((fact.subject.term.start, SIGN_SYMBOLS[fact.owner_sign]))
    return "".join([sign for _, sign in sorted(readings)])


def _extract_structure(headline: ParsedHeadline, mention: Mention, sequence: str) -> list[str]:
    """Describe what the rules read for the mention and for the other subjects."""
    subject = mention.subject
    features: list[str] = []
    for index, signal in enumerate(mention.signals):
        sign = SIGN_SYMBOLS[signal.sign]
        features += (
            f"/role{signal.role}{sign}{signal.is_reversed}{index > 0}",
            f"/size{signal.size}{sign}{signal.relation}",
            f"/cue{signal.terms[0].text[:6]}{sign}",
        )
    for fact in mention.own_facts:
        features.append(f"/topic{fact.topic}{fact.sign}")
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


@lru_cache(maxsize=100_000)
def _extract_title_words(text: str, kind: Kind, first_sign: str) -> tuple[str, ...]:
    """Return each word of a term, alone and paired with the mention's `first_sign`.

    A currency headline often qualifies its move in another clause ("..., lacks follow-through"),
    so these features cover the whole title. Names, numbers and topics are excluded.
    """
    if kind in MASKS or kind == "topic":
        return ()
    return tuple(
        feature for word in text.split() for feature in (f"~{word}", f"~{word}/{first_sign}")
    )


def _stem_word(text: str) -> str:
    for suffix in SUFFIXES:
        if text.endswith(suffix) and len(text) - len(suffix) >= MIN_STEM_LENGTH:
            return text.removesuffix(suffix)
    return text
