"""Tells a name from the everyday word with the same spelling."""

from app.scoring.lexicon.categories import Casing, Family, Kind, Role, Topic
from app.scoring.lexicon.word_lists import get_word_lists
from app.scoring.parsing.terms import Term

COMPANY_TOPICS = frozenset({Topic.EARNINGS, Topic.RATING, Topic.PAYOUTS})
MIN_CAPITALIZED_WORD_LENGTH = 4


def is_written_as_name(title: str, terms: list[Term], index: int) -> bool:
    """Tell whether the alias at `index`, which may also be an ordinary word, is used as a name."""
    term = terms[index]
    casing = term.entry.casing
    written = title[term.start : term.end]
    if casing is Casing.ANY:
        return True
    if casing is Casing.UPPER:
        is_short_word = title.isupper() and len(written) < MIN_CAPITALIZED_WORD_LENGTH
        return written[: len(term.text)].isupper() and not is_short_word
    previous = terms[index - 1] if index else None
    following = terms[index + 1] if index + 1 < len(terms) else None
    starts_clause = previous is None or previous.kind is Kind.CONNECTOR
    if written.islower():
        is_company = term.entry.asset is not None and term.entry.asset.family is Family.COMPANY
        if is_company and not title.islower():
            return False
        return _is_market_word(following) and (
            starts_clause or casing is Casing.PROPER or not is_company
        )
    if casing is Casing.PROPER:
        return True
    if previous is None or starts_clause:
        is_possessive = len(written) > len(term.text)
        qualifies_noun = following is not None and is_plain_noun(following)
        return is_possessive or not qualifies_noun or has_company_context(terms)
    if not is_title_case(title):
        return previous.kind not in (Kind.NAME, Kind.REGION, Kind.NUMBER)
    is_rated = previous.kind is Kind.CUE and previous.entry.topic is Topic.RATING
    return is_rated or (following is not None and following.text in get_word_lists().company_nouns)


def has_company_context(terms: list[Term]) -> bool:
    return any(
        term.role is Role.CORPORATE
        or term.entry.topic in COMPANY_TOPICS
        or term.text in get_word_lists().share_words
        for term in terms
    )


def is_plain_noun(term: Term) -> bool:
    """Guess whether `term` is a noun that the word before it qualifies, as in "visa backlog"."""
    words = get_word_lists()
    is_verb = term.text.endswith(tuple(words.verb_endings)) or term.text in words.function_words
    return term.kind in (Kind.WORD, Kind.NAME) and not is_verb


def is_title_case(title: str) -> bool:
    long_words = [word for word in title.split() if len(word) >= MIN_CAPITALIZED_WORD_LENGTH]
    return len(long_words) > 2 and not any(word.islower() for word in long_words[:-1])


def _is_market_word(term: Term | None) -> bool:
    return term is not None and (
        term.kind in (Kind.CUE, Kind.TOPIC) or term.role in (Role.PRICE, Role.CORPORATE)
    )
