"""Composes the cues of a clause into signed signals: negation, reversal and surprise."""

from dataclasses import dataclass

from app.scoring.clauses import SUBJECT_KINDS
from app.scoring.figures import compare_figures
from app.scoring.terms import Term

MAX_MODIFIER_DISTANCE = 6
NOUN_ROLES = frozenset({"verb", "noun", "level", "sentiment"})


@dataclass(slots=True, eq=False)
class Signal:
    """A direction stated by the cue at `index` of a clause; `terms` includes its modifiers."""

    sign: int
    size: int
    role: str
    index: int
    terms: list[Term]
    is_reversed: bool = False

    def reverse_sign(self, modifier: Term) -> None:
        self.sign = -self.sign
        self.is_reversed = not self.is_reversed
        self.size = 1
        self.terms.append(modifier)


def compose_signals(terms: list[Term]) -> list[Signal]:
    signals: list[Signal] = []
    pending: Signal | None = None
    for index, term in enumerate(terms):
        entry = term.entry
        kind = term.kind
        if kind == "cue":
            signal = Signal(entry.sign, entry.size, entry.role, index, [term])
            if signals and pending is None and _modifies_previous(signals[-1], signal, terms):
                if signal.sign < 0:
                    signals[-1].reverse_sign(term)
                continue
            if pending is not None and _is_modified_by(pending, signal, terms):
                signals.remove(pending)
                signal.reverse_sign(pending.terms[0])
            signals.append(signal)
            pending = signal if entry.role in ("reverser", "origin") else None
        elif kind == "negation":
            pending = Signal(-1, 1, "negation", index, [term])
            signals.append(pending)
        elif kind == "shortfall":
            pending = _apply_shortfall(signals, term, index)
        elif kind == "number" and entry.sign and term.text.endswith("%"):
            signals.append(Signal(entry.sign, 1, "level", index, [term]))
        elif entry.role == "versus" and (comparison := compare_figures(terms, index)):
            sign, actual, reference = comparison
            signals.append(Signal(sign, 2, "figure", index, [actual, term, reference]))
    return [signal for signal in signals if signal.role != "origin"]


def _modifies_previous(previous: Signal, signal: Signal, terms: list[Term]) -> bool:
    """Detect "rally fades" and "demand worries ease", where the second cue acts on the first."""
    if previous.role == "sentiment":
        distance = signal.index - previous.index
        return signal.role in ("verb", "fade") and (
            distance == 1 or (distance <= 5 and terms[previous.index + 1].text in ("of", "over"))
        )
    return (
        signal.role == "fade"
        and previous.role in ("verb", "noun", "tone")
        and signal.index - previous.index <= 3
        and not any(term.kind in SUBJECT_KINDS for term in terms[previous.index : signal.index])
    )


def _is_modified_by(modifier: Signal, signal: Signal, terms: list[Term]) -> bool:
    if signal.index - modifier.index > MAX_MODIFIER_DISTANCE or signal.role == "flat":
        return False
    if modifier.role in ("negation", "shortfall"):
        return True
    between = terms[modifier.index + 1 : signal.index]
    return signal.role in NOUN_ROLES and not any(
        term.kind == "topic" or term.text == "to" for term in between
    )


def _apply_shortfall(signals: list[Signal], term: Term, index: int) -> Signal | None:
    """Apply "less than expected" to the move before it, or return it as a pending modifier."""
    if signals and signals[-1].role in ("verb", "transitive", "particle"):
        signals[-1].reverse_sign(term)
        signals[-1].role = "surprise"
        return None
    signals.append(Signal(-1, 2, "shortfall", index, [term]))
    return signals[-1]
