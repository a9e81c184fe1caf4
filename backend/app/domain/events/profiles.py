"""Reduces a report to the terms by which it is compared with other reports."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from enum import StrEnum
from functools import cached_property, lru_cache

from app.domain.events import wording
from app.domain.events.models import EventKind
from app.domain.headlines.weight import calculate_weight
from app.domain.headlines.wording import analyze_wording
from app.scoring.announcements.decisions import find_bank_economy
from app.scoring.announcements.figures import compare_figures
from app.scoring.announcements.reader import read_announcement
from app.scoring.announcements.types import RATE_DECISION, Stage
from app.scoring.announcements.vocabulary import SERIES
from app.scoring.drivers import COMMENTARY_DRIVERS
from app.scoring.drivers.table import PRICE_MOVE
from app.scoring.lexicon.categories import Family
from app.scoring.parsing.parser import parse_headline
from app.scoring.parsing.subjects import Subject
from app.scoring.types import Direction, MarketScore

# Longer words are cut, so that "investigating" and "investigation" are one term.
MAX_STEM_LENGTH = 7
# A company's name and ticker take at most this many words before its earnings verb.
MAX_COMPANY_WORD_COUNT = 5
# As in "Chipmaker Acme" or "Shares of Acme".
MAX_WORD_COUNT_BEFORE_COMPANY = 2
LEAD_WORD_COUNT = 5
MIN_STRONG_STRENGTH = 70
MIN_HEAVY_WEIGHT = 48
TERM_SEPARATOR = "|"
US = "us"
EARNINGS = "earnings"

_FIGURE_PATTERN = re.compile(r"-?\d[\d.]*")
_YEAR_PATTERN = re.compile(r"20\d\d")


class Facet(StrEnum):
    """A kind of term. A stored term is the facet's value followed by the text."""

    WORD = "w"
    # The first words in order, as one text. They usually name who or what the title is about.
    LEAD = "l"
    FIGURE = "f"
    # The announcement whose outcome the title states, one that it mentions, and one still to come.
    SUBJECT = "s"
    MENTION = "m"
    PREVIEWED = "v"
    COMPANY = "c"
    # The assets that the title names or implies, and the first of them.
    ASSET = "a"
    LEAD_ASSET = "o"
    BANK = "b"
    SPEAKER = "p"
    # The most relevant markets, each followed by its direction.
    EFFECT = "e"
    STYLE = "y"


class Style(StrEnum):
    COMMENTARY = "commentary"
    PRICE_MOVE = "price_move"
    OPINION = "opinion"
    ANALYSIS = "analysis"
    QUOTATION = "quotation"
    EARNINGS_TOPIC = "earnings_topic"
    # PREVIEW includes hedges such as "could". ANTICIPATION names something that is still to come.
    PREVIEW = "preview"
    ANTICIPATION = "anticipation"
    ROUNDUP = "roundup"
    # The title gives an announcement as the cause of something else.
    REACTION = "reaction"
    # A first-hand report of a rate decision, a first-tier release or a covered company's earnings.
    FIRST_TIER = "first_tier"
    # The title compares a figure with its forecast.
    FIGURES = "figures"
    UNSCHEDULED = "unscheduled"
    # The title has a direction and at least MIN_STRONG_STRENGTH on a most relevant market.
    STRONG = "strong"
    # The same, with a weight of at least MIN_HEAVY_WEIGHT.
    HEAVY = "heavy"


SECOND_HAND_STYLES = {Style.COMMENTARY, Style.PREVIEW, Style.ROUNDUP}
# A column or an explainer discusses news, and so neither breaks it nor titles it.
COLUMN_STYLES = {Style.OPINION, Style.ANALYSIS}


class Profile(dict[Facet, frozenset[str]]):
    """The texts of each facet. Instances are cached and shared, so callers must not change one."""

    def list_terms(self, facets: Iterable[Facet] = Facet) -> list[str]:
        return [f"{facet}{text}" for facet in facets for text in sorted(self[facet])]

    @cached_property
    def indexed_terms(self) -> list[str]:
        """The terms under which later reports look this one up."""
        return self.list_terms(
            [Facet.WORD, Facet.FIGURE, Facet.SUBJECT, Facet.COMPANY, Facet.SPEAKER]
        )

    def remove_styles(self, *styles: Style) -> "Profile":
        return Profile(self | {Facet.STYLE: self[Facet.STYLE].difference(styles)})

    @cached_property
    def subject(self) -> str | None:
        return min(self[Facet.SUBJECT], default=None)

    @cached_property
    def topics(self) -> frozenset[str]:
        """The announcements that the title states or mentions."""
        return self[Facet.SUBJECT] | self[Facet.MENTION]

    @cached_property
    def bank_decisions(self) -> list[str]:
        """The subject of a rate decision by each central bank that the title names."""
        return [f"{economy}:{RATE_DECISION}" for economy in self[Facet.BANK]]

    @cached_property
    def lead_words(self) -> list[str]:
        return " ".join(sorted(self[Facet.LEAD])).split()

    @cached_property
    def directions(self) -> dict[str, str]:
        """The direction of each effect, by symbol."""
        return dict(effect.split(":") for effect in self[Facet.EFFECT])


# A day's reports are compared again and again.
@lru_cache(maxsize=4096)
def parse_profile(joined_terms: str) -> Profile:
    """Return the profile of terms that are joined by TERM_SEPARATOR."""
    texts: dict[str, set[str]] = defaultdict(set)
    for term in joined_terms.split(TERM_SEPARATOR):
        texts[term[:1]].add(term[1:])
    return Profile({facet: frozenset(texts[facet]) for facet in Facet})


def find_event_kind(subject: str | None) -> EventKind:
    if subject is None:
        return EventKind.OTHER
    kinds = {RATE_DECISION: EventKind.RATE_DECISION, EARNINGS: EventKind.EARNINGS}
    return kinds.get(subject.partition(":")[2], EventKind.DATA_RELEASE)


def list_stems(title: str) -> list[str]:
    words = analyze_wording(wording.normalize_title(title)).sequence
    return [word[:MAX_STEM_LENGTH] for word in words if not _FIGURE_PATTERN.fullmatch(word)]


def build_profile(title: str, scores: Sequence[MarketScore]) -> Profile:
    top_relevance = max((score.relevance for score in scores), default=0)
    top_scores = [score for score in scores if score.relevance == top_relevance]
    subjects = parse_headline(title).subjects
    assets = [subject.asset.key for subject in subjects]
    company_starts = _find_companies(subjects, scores)
    figures = analyze_wording(title).figures
    stems = list_stems(title)
    speaker = wording.SPEAKER_PATTERN.search(title)
    bank_economy = find_bank_economy(title)
    texts: dict[Facet, list[str]] = {
        Facet.WORD: stems,
        Facet.LEAD: [" ".join(stems[:LEAD_WORD_COUNT])],
        Facet.FIGURE: [figure for figure in figures if not _YEAR_PATTERN.fullmatch(figure)],
        Facet.COMPANY: list(company_starts),
        Facet.ASSET: assets,
        Facet.LEAD_ASSET: assets[:1],
        Facet.BANK: [bank_economy] if bank_economy else [],
        Facet.SPEAKER: [speaker["name"].lower()] if speaker else [],
        Facet.EFFECT: [
            f"{score.symbol}:{score.direction}"
            for score in top_scores
            if score.direction != Direction.NEUTRAL
        ],
        Facet.STYLE: _list_styles(title, top_scores),
    }
    terms = [f"{facet}{text}" for facet, facet_texts in texts.items() for text in facet_texts]
    if Style.ROUNDUP not in texts[Facet.STYLE]:
        terms += _list_announcement_terms(title, scores) or _list_earnings_terms(
            title, company_starts
        )
    profile = parse_profile(TERM_SEPARATOR.join(terms))
    # A hedge in the report of an outcome is about what follows: "... says more could be needed".
    is_first_tier = Style.FIRST_TIER in profile[Facet.STYLE]
    is_outcome = is_first_tier or Style.FIGURES in profile[Facet.STYLE]
    return profile.remove_styles(Style.PREVIEW) if is_outcome else profile


def _list_styles(title: str, scores: Sequence[MarketScore]) -> list[str]:
    directed_scores = [score for score in scores if score.direction != Direction.NEUTRAL]
    has_style = {
        Style.COMMENTARY: any(score.driver in COMMENTARY_DRIVERS for score in scores),
        Style.PRICE_MOVE: any(score.driver == PRICE_MOVE for score in scores),
        Style.OPINION: wording.OPINION_PATTERN.search(title),
        Style.ANALYSIS: wording.ANALYSIS_PATTERN.search(title),
        Style.QUOTATION: wording.QUOTATION_PATTERN.search(title),
        Style.EARNINGS_TOPIC: wording.EARNINGS_TOPIC_PATTERN.search(title),
        Style.PREVIEW: wording.PREVIEW_PATTERN.search(title),
        Style.ANTICIPATION: wording.ANTICIPATION_PATTERN.search(title),
        Style.UNSCHEDULED: wording.UNSCHEDULED_PATTERN.search(title),
        Style.ROUNDUP: wording.ROUNDUP_PATTERN.search(title),
        Style.STRONG: any(score.strength >= MIN_STRONG_STRENGTH for score in directed_scores),
        Style.HEAVY: any(
            calculate_weight(score.strength, score.relevance) >= MIN_HEAVY_WEIGHT
            for score in directed_scores
        ),
    }
    return [style for style, is_present in has_style.items() if is_present]


def _list_announcement_terms(title: str, scores: Sequence[MarketScore]) -> list[str]:
    announcement = read_announcement(title)
    if announcement is None:
        return []
    if announcement.stage == Stage.PREVIEW:
        terms = [f"{Facet.STYLE}{Style.PREVIEW}", f"{Facet.PREVIEWED}{announcement.subject}"]
        return terms if announcement.subject else []
    if announcement.subject is None:
        # The scorer gives data that the title gives to no other economy a US driver.
        is_us_data = any((score.driver or "").startswith(f"{US}_") for score in scores)
        return [f"{Facet.MENTION}{US}:{announcement.release}"] if is_us_data else []
    if not announcement.is_outcome_stated:
        return [f"{Facet.MENTION}{announcement.subject}"]
    terms = [f"{Facet.SUBJECT}{announcement.subject}"]
    if wording.UNNAMED_MEASURE_PATTERN.search(title[slice(*announcement.name_span)]):
        terms.append(f"{Facet.MENTION}{announcement.economy}:{SERIES['pce'].release}")
    if announcement.stage == Stage.REACTION:
        terms.append(f"{Facet.STYLE}{Style.REACTION}")
    is_first_hand = announcement.stage == Stage.REPORT or announcement.release == RATE_DECISION
    if announcement.tier == 1 and (is_first_hand or announcement.outcome.is_against_forecast):
        terms.append(f"{Facet.STYLE}{Style.FIRST_TIER}")
    if compare_figures(title, announcement.name_span[1]):
        terms.append(f"{Facet.STYLE}{Style.FIGURES}")
    return terms


def _find_companies(subjects: Sequence[Subject], scores: Sequence[MarketScore]) -> dict[str, int]:
    """Return where each covered company is first named. A bank that only comments is left out."""
    scored_symbols = {score.symbol for score in scores}
    return {
        subject.asset.key: subject.terms[0].start
        for subject in subjects
        if subject.asset.family is Family.COMPANY
        and (not subject.asset.is_broker or subject.asset.key in scored_symbols)
    }


def _list_earnings_terms(title: str, company_starts: dict[str, int]) -> list[str]:
    if not company_starts:
        return []
    if wording.EARNINGS_PREVIEW_PATTERN.search(title):
        return [f"{Facet.STYLE}{Style.PREVIEW}"]
    symbol, start = next(iter(company_starts.items()))
    subject = f"{symbol}:{EARNINGS}"
    report = wording.EARNINGS_REPORT_PATTERN.search(title, start)
    words_before = title[:start].split()
    # "India's Acme" is a subsidiary or a namesake.
    is_lead = len(words_before) <= MAX_WORD_COUNT_BEFORE_COMPANY and not any(
        word.endswith(("'s", "’s")) for word in words_before
    )
    if is_lead and report and _is_company_phrase(title[: report.start()]) and "?" not in title:
        return [f"{Facet.SUBJECT}{subject}", f"{Facet.STYLE}{Style.FIRST_TIER}"]
    if len(company_starts) > 1:
        return []
    if is_lead and wording.EARNINGS_REACTION_PATTERN.search(title):
        return [f"{Facet.SUBJECT}{subject}"]
    if wording.EARNINGS_TOPIC_PATTERN.search(title) and not wording.PREVIEW_PATTERN.search(title):
        return [f"{Facet.MENTION}{subject}"]
    return []


def _is_company_phrase(text_before_verb: str) -> bool:
    return (
        len(text_before_verb.split()) <= MAX_COMPANY_WORD_COUNT
        and not wording.PREVIEW_PATTERN.search(text_before_verb)
        and not wording.OTHER_PARTY_PATTERN.search(text_before_verb)
    )
