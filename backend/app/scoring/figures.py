"""Reads figures in a headline: actual against expected, and percentage moves."""

import re

from app.scoring.terms import Term

NUMBER_PATTERN = re.compile(r"(\d+(?:\.\d+)?)([a-z]*)")
UNIT_MULTIPLIERS = {"k": 1e3, "m": 1e6, "mn": 1e6, "mln": 1e6, "b": 1e9, "bn": 1e9, "bln": 1e9}
MAX_FIGURE_DISTANCE = 4


def parse_number(term: Term) -> float:
    match = NUMBER_PATTERN.search(term.text.replace(",", ""))
    if match is None:
        return 0.0
    return float(match[1]) * UNIT_MULTIPLIERS.get(match[2], 1.0) * (term.entry.sign or 1)


def find_percent_move(terms: list[Term], cue: Term) -> float | None:
    """Return the percentage in "falls 3%" or "falls more than 3%", but not in "falls to 3%"."""
    if cue not in terms:
        return None
    index = terms.index(cue)
    for term in terms[index + 1 : index + MAX_FIGURE_DISTANCE]:
        if term.text.endswith("%"):
            return abs(parse_number(term))
        if term.text == "to":
            break
    return None


def compare_figures(terms: list[Term], versus_index: int) -> tuple[int, Term, Term] | None:
    """Compare the figures around the "vs" at `versus_index`.

    Returns the sign of actual minus reference with the first and last term of the comparison,
    or None when either figure is missing.
    """
    following = terms[versus_index + 1 : versus_index + 1 + MAX_FIGURE_DISTANCE]
    reference = next((term for term in following if term.kind == "number"), None)
    candidates = [term for term in terms[:versus_index] if term.kind == "number"]
    if terms[versus_index].entry.role == "reference" and following[:1] != [reference]:
        return None
    if reference is None or not candidates:
        return None
    has_percent = reference.text.endswith("%")
    same_unit = [term for term in candidates if term.text.endswith("%") == has_percent]
    actual = (same_unit or candidates)[-1]
    actual_value = parse_number(actual)
    if actual_value > 0 and _is_stated_as_fall(terms, terms.index(actual)):
        actual_value = -actual_value
        if not reference.entry.sign:
            return None
    difference = actual_value - parse_number(reference)
    return (difference > 0) - (difference < 0), actual, reference


def _is_stated_as_fall(terms: list[Term], index: int) -> bool:
    """Tell "falls 0.3%" and "falls by 0.3%", which are negative, from "falls to 0.3%"."""
    preceding = [term for term in terms[max(index - 2, 0) : index] if term.text != "by"]
    return bool(preceding) and preceding[-1].entry.role == "verb" and preceding[-1].entry.sign < 0
