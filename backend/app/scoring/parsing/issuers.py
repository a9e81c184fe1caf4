"""Tells a bank that issues a rating or a view from a bank that is the subject of the news."""

from itertools import dropwhile, takewhile

from app.scoring.lexicon.categories import Family, Kind, Role, Topic
from app.scoring.lexicon.word_lists import get_word_lists
from app.scoring.parsing.terms import Term

OTHER_SUBJECT_KINDS = frozenset({Kind.ASSET, Kind.NAME, Kind.UNCOVERED, Kind.BANK, Kind.REGION})
RESEARCH_TOPICS = frozenset({Topic.RATES, Topic.INFLATION, Topic.GROWTH, Topic.YIELDS})
RESEARCH_FAMILIES = frozenset({Family.CURRENCY, Family.PAIR, Family.COMMODITY})
RATING_VERB_ROLES = frozenset({Role.TRANSITIVE, Role.REVERSER, Role.TONE})


def is_issuer(terms: list[Term], index: int) -> bool:
    """Tell whether the bank at `index` of `terms` is only the source of the headline."""
    if _is_attribution(terms, index):
        return True
    following = list(dropwhile(lambda term: term.kind is Kind.NAME, terms[index + 1 :]))
    if not following:
        return False
    if following[0].role is Role.ANALYST or following[0].text in get_word_lists().rating_nouns:
        return True
    previous = terms[index - 1] if index else None
    starts_clause = previous is None or previous.kind is Kind.CONNECTOR or previous.text == "why"
    return starts_clause and (
        _is_stating_view(following[0], following[1:]) or _is_market_research(following)
    )


def _is_market_research(following: list[Term]) -> bool:
    """Detect "Citi on the yen": the rest is about a market or the economy, not its business."""
    if following[0].text == "on" and any(term.kind is Kind.BANK for term in following[1:2]):
        return True
    topics = {term.entry.topic for term in following if term.kind is Kind.TOPIC}
    families = {term.entry.asset.family for term in following if term.entry.asset}
    is_about_markets = bool(topics & RESEARCH_TOPICS or families & RESEARCH_FAMILIES)
    is_own_news = (
        following[0].kind is Kind.CUE
        or any(term.role is Role.CORPORATE for term in following)
        or not topics <= {Topic.GUIDANCE, *RESEARCH_TOPICS}
    )
    return is_about_markets and not is_own_news


def _is_attribution(terms: list[Term], index: int) -> bool:
    """Detect "...: Goldman", "..., says Goldman" and "upgraded at Goldman"."""
    if index == 0:
        return False
    words = get_word_lists()
    previous = terms[index - 1].text
    remaining_roles = [term.role for term in terms[index + 1 :] if term.kind is not Kind.NAME]
    if previous in (":", ",") and Role.COLON not in remaining_roles:
        is_list = terms[index - 2].kind is Kind.ASSET and previous == ","
        is_last = index > 2 and not remaining_roles and not is_list
        return is_last or remaining_roles == [Role.SPEECH]
    if previous in words.agent_prepositions:
        return any(term.entry.topic is Topic.RATING for term in terms[:index])
    return previous in words.attribution_words and not remaining_roles


def _is_stating_view(verb: Term, remainder: list[Term]) -> bool:
    """Tell whether the `verb` after a bank's name and the `remainder` are about something else."""
    words = get_word_lists()
    if verb.text in words.stance_verbs and remainder:
        return _is_stance(remainder[0])
    predicate = list(takewhile(_continues_predicate, remainder))
    topics = {term.entry.topic for term in predicate}
    has_other_subject = any(term.kind in OTHER_SUBJECT_KINDS for term in predicate)
    if verb.role is Role.SPEECH or verb.text in words.view_verbs:
        is_own_business = Topic.EARNINGS in topics or any(
            term.text in words.possessives for term in predicate
        )
        return has_other_subject or not is_own_business
    if verb.role is Role.COLON:
        # In title case, any rare word of "Citigroup: A Tangible Turnaround" reads as a name.
        return any(term.kind in OTHER_SUBJECT_KINDS - {Kind.NAME} for term in predicate) or (
            has_other_subject and Topic.RATING in topics and predicate[0].kind is Kind.NAME
        )
    if verb.kind is Kind.WORD and Topic.RATING in topics:
        return has_other_subject
    is_intransitive = bool(predicate) and predicate[0].text in words.intransitive_prepositions
    if verb.role not in RATING_VERB_ROLES or is_intransitive:
        return False
    if verb.entry.topic is Topic.RATING or _is_stance(verb):
        return has_other_subject or (bool(predicate) and Topic.GUIDANCE not in topics)
    is_forecast = Topic.GUIDANCE in topics or any(
        term.role in (Role.TECHNICAL, Role.FLAT) or term.text in words.forecast_nouns
        for term in predicate
    )
    return Topic.RATING in topics or (has_other_subject and is_forecast)


def _is_stance(term: Term) -> bool:
    """Detect "bullish on" and "cautious on"."""
    return term.role is Role.TRANSITIVE and term.entry.topic is None and " " in term.text


def _continues_predicate(term: Term) -> bool:
    return term.kind is not Kind.CONNECTOR or term.role in (Role.PREPOSITION, Role.LIST)
