"""Describes a pair of reports as numbers, for the model that tells whether they are one event."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import timedelta
from math import fsum, log1p, sqrt

from app.domain.events.profiles import Facet, Profile, Style

# Rarity is a word's inverse document frequency divided by that of an unseen word.
UNSEEN_RARITY = 1.0

_FACET_NAMES = {facet: facet.name.lower() for facet in Facet}


@dataclass(frozen=True)
class WordStatistics:
    rarities: dict[str, float]
    # The common words that are names of people, places and companies.
    names: frozenset[str]

    def get_rarity(self, word: str) -> float:
        return self.rarities.get(word, UNSEEN_RARITY)

    def sum_weights(self, words: Iterable[str]) -> float:
        return fsum([self.rarities.get(word, UNSEEN_RARITY) ** 2 for word in words])

    def sum_name_weights(self, words: Iterable[str]) -> float:
        return self.sum_weights(
            [word for word in words if word in self.names or word not in self.rarities]
        )


def _compare_facet(first: Profile, second: Profile, facet: Facet) -> dict[str, float]:
    is_shared = bool(first[facet] & second[facet])
    name = _FACET_NAMES[facet]
    return {
        f"same_{name}": is_shared,
        f"different_{name}": bool(first[facet] and second[facet]) and not is_shared,
    }


def has_opposite_effect(first: Profile, second: Profile) -> bool:
    shared_symbols = first.directions.keys() & second.directions.keys()
    return any(first.directions[symbol] != second.directions[symbol] for symbol in shared_symbols)


def calculate_features(
    first: Profile, second: Profile, gap: timedelta, statistics: WordStatistics
) -> dict[str, float]:
    words = first[Facet.WORD], second[Facet.WORD]
    shared_words = words[0] & words[1]
    shared_names = statistics.sum_name_weights(shared_words)
    shared_weight = statistics.sum_weights(shared_words)
    totals = [statistics.sum_weights(side) or 1 for side in words]
    other_names = [statistics.sum_name_weights(side - shared_words) for side in words]
    lead_conflicts = [
        statistics.sum_weights(side[Facet.LEAD] - shared_words) for side in (first, second)
    ]
    cosine = shared_weight / sqrt(totals[0] * totals[1])
    commentary_count = sum(Style.COMMENTARY in side[Facet.STYLE] for side in (first, second))
    differing_styles = first[Facet.STYLE] ^ second[Facet.STYLE]
    topics = [side[Facet.SUBJECT] | side[Facet.MENTION] for side in (first, second)]
    log_gap = log1p(abs(gap) / timedelta(minutes=10))
    shared_figures = first[Facet.FIGURE] & second[Facet.FIGURE]
    features = {
        "cosine": sqrt(cosine),
        "containment": shared_weight / min(totals),
        "shared_weight": log1p(shared_weight),
        "shared_word_count": log1p(len(shared_words)),
        "shared_names": log1p(shared_names),
        "shared_plain_words": log1p(shared_weight - shared_names),
        "conflicting_names": log1p(min(other_names)),
        "conflicting_leads": min(lead_conflicts),
        "other_names": log1p(max(other_names)),
        "shared_precise_figure": any(len(figure.strip("0.")) > 1 for figure in shared_figures),
        "same_announcement": bool(
            first[Facet.SUBJECT] & topics[1] or second[Facet.SUBJECT] & topics[0]
        ),
        "speaker_gap": log_gap if first[Facet.SPEAKER] & second[Facet.SPEAKER] else 0,
        "different_announcement": all(topics) and not topics[0] & topics[1],
        "gap": log_gap,
        "opposite_effect": has_opposite_effect(first, second),
        "one_commentary": commentary_count == 1,
        "both_commentary": commentary_count == 2,
        "one_preview": Style.PREVIEW in differing_styles,
        "one_speaker": bool(first[Facet.SPEAKER]) != bool(second[Facet.SPEAKER]),
    }
    for facet in (Facet.FIGURE, Facet.COMPANY, Facet.BANK, Facet.SPEAKER, Facet.EFFECT):
        features |= _compare_facet(first, second, facet)
    return features
