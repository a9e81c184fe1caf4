"""Composes the cues of a clause into signed signals: negation, reversal and surprise."""

from dataclasses import dataclass

from app.scoring.clauses import SUBJECT_KINDS
from app.scoring.figures import compare_figures
from app.scoring.terms import Term

MAX_MODIFIER_DISTANCE = 6
MAX_FADE_DISTANCE = 4
SIGNAL_KINDS = frozenset({"cue", "number", "negation", "shortfall", "comparator"})
FADING_ROLES = frozenset({"verb", "noun", "tone", "adjective"})
PREPOSITIONS = frozenset({"to", "at", "near", "with", "in", "on", "around", "for"})
# Verbs that describe a price, but act on a move that directly precedes them ("rally falters").
FADE_VERBS = frozenset({"falters", "fail", "fails", "ease", "eases", "ends", "ended", "pauses"})
MOVE_ROLES = frozenset({"verb", "noun", "level", "particle", "adjective", "fade"})
REVERSING_ROLES = frozenset({"reverser", "origin", "stopper", "fade"})
NOUN_ROLES = frozenset({"verb", "noun", "level", "sentiment"})


@dataclass(slots=True, eq=False)
class Signal:
    """A direction stated by the cue at `index` of a clause; `terms` includes its modifiers.

    `relation` is that of the signal's clause when its subject is in another clause, else empty.
    """

    sign: int
    size: int
    role: str
    index: int
    terms: list[Term]
    is_reversed: bool = False
    relation: str = ""

    @property
    def is_move(self) -> bool:
        return self.role in MOVE_ROLES

    def reverse_sign(self, modifier: Term) -> None:
        self.sign = -self.sign
        self.is_reversed = not self.is_reversed
        self.size = 1
        self.terms.append(modifier)


def compose_signals(terms: list[Term]) -> list[Signal]:
    """Return the signals of one clause. A negation or reverser is pending until a cue takes it."""
    signals: list[Signal] = []
    pending: Signal | None = None
    for index, term in enumerate(terms):
        kind = term.kind
        if kind not in SIGNAL_KINDS:
            continue
        if kind == "cue":
            pending = _add_cue(signals, pending, terms, index)
        elif kind == "number":
            _add_amount(signals, terms, index)
        elif kind == "negation":
            pending = Signal(-1, 1, "negation", index, [term])
            signals.append(pending)
        elif kind == "shortfall":
            pending = _apply_shortfall(signals, term, index)
        elif term.entry.role == "comparison" and signals:
            signals[-1].role = "surprise"
        elif term.entry.role in ("versus", "reference"):
            _add_figures(signals, terms, index)
    return [signal for signal in signals if signal.role not in ("origin", "stopper")]


def _add_cue(
    signals: list[Signal], pending: Signal | None, terms: list[Term], index: int
) -> Signal | None:
    """Add the cue at `index` to `signals`, and return the modifier that is pending after it."""
    term = terms[index]
    entry = term.entry
    signal = Signal(entry.sign, entry.size, entry.role, index, [term])
    if signals and _modifies_previous(signals[-1], signal, terms):
        if signal.sign <= 0:
            signals[-1].reverse_sign(term)
        return pending
    if pending is not None and _is_modified_by(pending, signal, terms):
        signals.remove(pending)
        signal.reverse_sign(pending.terms[0])
    if entry.role == "stopper" and _is_beside_event(terms, index):
        signal.sign, signal.role = -1, "fade"
    signals.append(signal)
    return signal if entry.role in REVERSING_ROLES else None


def _add_amount(signals: list[Signal], terms: list[Term], index: int) -> None:
    """Read "-0.3%" and "off $3" as moves, but not "at -0.5%"."""
    number = terms[index]
    previous_text = terms[index - 1].text if index else ""
    is_percent = number.text.endswith("%")
    if is_percent and number.entry.sign and previous_text != "at":
        signals.append(Signal(number.entry.sign, 1, "level", index, [number]))
    elif previous_text == "off" and (is_percent or number.text.startswith("$")):
        signals.append(Signal(-1, 1, "verb", index, [terms[index - 1]]))


def _add_figures(signals: list[Signal], terms: list[Term], index: int) -> None:
    if comparison := compare_figures(terms, index):
        sign, actual, reference = comparison
        # Bare integers may have lost a sign or a decimal point, so a verb outranks them.
        role = "level" if actual.text.isdigit() and reference.text.isdigit() else "figure"
        signals.append(Signal(sign, 2, role, index, [actual, terms[index], reference]))


def _is_beside_event(terms: list[Term], index: int) -> bool:
    """Detect "ends production cuts" and "strike ends"."""
    neighbours = [term for term in terms[max(index - 1, 0) : index + 3] if term.kind != "filler"]
    return any(term.entry.is_event for term in neighbours[:3]) and not any(
        term.text in PREPOSITIONS for term in terms[index + 1 : index + 2]
    )


def _modifies_previous(previous: Signal, signal: Signal, terms: list[Term]) -> bool:
    """Detect "rally fades" and "demand worries ease", where the second cue acts on the first."""
    distance = signal.index - previous.index
    if previous.role == "sentiment":
        return signal.role in ("verb", "fade") and (
            distance == 1
            or (
                distance < MAX_MODIFIER_DISTANCE
                and terms[previous.index + 1].text in ("of", "over")
            )
        )
    max_distance = MAX_FADE_DISTANCE if signal.role == "fade" else 1
    if distance > max_distance or (
        signal.role != "fade" and signal.terms[0].text not in FADE_VERBS
    ):
        return False
    can_fade = previous.role in FADING_ROLES or previous.terms[0].entry.is_policy
    between = terms[previous.index : signal.index]
    return (
        can_fade and previous.sign != 0 and not any(term.kind in SUBJECT_KINDS for term in between)
    )


def _is_modified_by(modifier: Signal, signal: Signal, terms: list[Term]) -> bool:
    if signal.index - modifier.index > MAX_MODIFIER_DISTANCE or signal.role == "flat":
        return False
    if modifier.role in ("negation", "shortfall"):
        return True
    between = terms[modifier.index + 1 : signal.index]
    if modifier.role in ("stopper", "fade") and signal.role == "level":
        return False
    return signal.role in NOUN_ROLES and not any(
        term.kind == "topic" or term.entry.role == "causative" or term.text in PREPOSITIONS
        for term in between
    )


def _apply_shortfall(signals: list[Signal], term: Term, index: int) -> Signal | None:
    """Apply "less than expected" to the move before it, or return it as a pending modifier."""
    if signals and signals[-1].role in ("verb", "transitive", "particle"):
        signals[-1].reverse_sign(term)
        signals[-1].role = "surprise"
        return None
    signals.append(Signal(-1, 2, "shortfall", index, [term]))
    return signals[-1]
