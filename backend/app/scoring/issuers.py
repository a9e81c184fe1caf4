"""Tells a bank that issues a rating or a view from a bank that is the subject of the news."""

from itertools import dropwhile

from app.scoring.terms import Term

SPEECH_WORDS = frozenset({"says", "said", "per", "according", "warns"})
AGENT_PREPOSITIONS = frozenset({"at", "by", "from"})
VIEW_VERBS = frozenset({"sees", "expects", "predicts", "forecasts", "names", "warns", "bets on"})
RATING_NOUNS = frozenset({"upgrade", "downgrade", "note"})
OTHER_SUBJECT_KINDS = frozenset({"asset", "name", "uncovered", "bank", "region"})
RATING_VERB_ROLES = frozenset({"transitive", "reverser", "tone"})


def is_issuer(terms: list[Term], index: int) -> bool:
    """Tell whether the bank at `index` of `terms` is only the source of the headline."""
    if _is_attribution(terms, index):
        return True
    following = list(dropwhile(lambda term: term.kind == "name", terms[index + 1 :]))
    if following and (following[0].entry.role == "analyst" or following[0].text in RATING_NOUNS):
        return True
    starts_clause = index == 0 or terms[index - 1].kind == "connector"
    return starts_clause and bool(following) and _is_stating_view(following)


def _is_attribution(terms: list[Term], index: int) -> bool:
    """Detect "...: Goldman", "..., says Goldman" and "upgraded at Goldman"."""
    if index == 0:
        return False
    previous = terms[index - 1].text
    remaining_roles = [term.entry.role for term in terms[index + 1 :]]
    if previous in (":", ",") and "colon" not in remaining_roles:
        is_list = terms[index - 2].kind == "asset" and previous == ","
        return remaining_roles == ["speech"] or (index > 2 and not remaining_roles and not is_list)
    if previous in AGENT_PREPOSITIONS:
        return any(term.entry.topic == "rating" for term in terms[:index])
    return previous in SPEECH_WORDS and not remaining_roles


def _is_stating_view(following: list[Term]) -> bool:
    """Tell whether the terms after a bank's name give its view of something else."""
    verb = following[0]
    if verb.text in ("turns", "stays", "remains", "is") and len(following) > 1:
        return following[1].text.endswith(" on")
    predicate = following[1:]
    for index, term in enumerate(predicate):
        if term.kind == "connector" and term.text != "on" and term.entry.role != "list":
            predicate = predicate[:index]
            break
    topics = {term.entry.topic for term in predicate}
    has_other_subject = any(term.kind in OTHER_SUBJECT_KINDS for term in predicate)
    if verb.entry.role == "speech" or verb.text in VIEW_VERBS:
        is_own_business = "earnings" in topics or any(term.text == "its" for term in predicate)
        return has_other_subject or not is_own_business
    if "rating" in topics and has_other_subject and verb.kind == "word":
        return True
    if verb.entry.role == "colon":
        return has_other_subject
    if verb.entry.role not in RATING_VERB_ROLES or (
        predicate and predicate[0].text in ("to", "at", "by")
    ):
        return False
    is_stance = verb.text.endswith(" on") and verb.entry.topic is None
    if verb.entry.topic == "rating" or is_stance:
        return has_other_subject or (bool(predicate) and "guidance" not in topics)
    is_forecast = "guidance" in topics or any(
        term.entry.role in ("technical", "flat") or term.text == "target" for term in predicate
    )
    return "rating" in topics or (has_other_subject and is_forecast)
