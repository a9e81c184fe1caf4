"""Selects the assets that a headline is about and summarizes what the rules read for each."""

from dataclasses import dataclass

from app.scoring.assets import Asset
from app.scoring.clauses import BACKGROUND_RELATIONS
from app.scoring.drivers import get_drivers, get_spillover
from app.scoring.facts import MACRO_TOPICS, Fact
from app.scoring.parser import ParsedHeadline
from app.scoring.signals import Signal
from app.scoring.subjects import Subject


@dataclass(slots=True)
class Mention:
    """A named asset.

    `markets` maps each market that the mention bears on to its signed relevance. `signals` and
    `own_facts` describe the asset itself, from character `start` of the title onward.
    `implied_sign` is the direction that the rest of the headline implies for the asset, and `cause`
    is the fact that the headline gives as the reason, if that fact has a driver.
    """

    asset: Asset
    subject: Subject
    markets: dict[str, float]
    signals: list[Signal]
    own_facts: list[Fact]
    is_lead: bool = False
    start: int = 0
    implied_sign: int = 0
    cause: Fact | None = None

    @property
    def is_background(self) -> bool:
        return self.subject.clause.relation in BACKGROUND_RELATIONS


def find_mentions(headline: ParsedHeadline, facts: list[Fact]) -> list[Mention]:
    """Return one mention per asset, in title order."""
    mentions: dict[str, Mention] = {}
    lead: Subject | None = None
    for subject in headline.subjects:
        asset = subject.term.entry.asset
        if lead is not None and _is_counter_currency(subject):
            _restrict_to_pair(mentions, lead, asset)
            continue
        if asset is None:
            lead = subject if lead is None and subject.term.kind == "uncovered" else lead
            continue
        own_facts = [
            fact
            for fact in facts
            if fact.subject in subject.topics
            and (asset.family == "company" or fact.topic not in MACRO_TOPICS)
        ]
        if _is_qualifier(asset, subject, own_facts):
            continue
        lead = lead or subject
        known = mentions.get(asset.key)
        if known is None:
            is_lead = subject.signals is lead.signals
            mentions[asset.key] = Mention(
                asset, subject, asset.markets, subject.signals, own_facts, is_lead
            )
        elif subject.signals and not known.subject.signals and not known.own_facts:
            known.subject, known.signals, known.own_facts = subject, subject.signals, own_facts
    _merge_currency_into_pair(mentions)
    for mention in mentions.values():
        if mention.asset.family == "company":
            _apply_contrast(mention, headline)
            mention.cause = (
                next(filter(_is_company_cause, facts), None) if mention.is_lead else None
            )
        else:
            _infer_implied_sign(mention, list(mentions.values()), facts)
    return list(mentions.values())


def _is_qualifier(asset: Asset, subject: Subject, own_facts: list[Fact]) -> bool:
    """Tell whether `subject` only qualifies a driver, as "oil" does in "oil output rises"."""
    return (
        asset.family in ("commodity", "crypto")
        and not subject.signals
        and any(fact.sign and fact.driver and fact.driver.effects for fact in own_facts)
    )


def _is_counter_currency(subject: Subject) -> bool:
    asset = subject.term.entry.asset
    if subject.term.kind != "uncovered" and (asset is None or asset.family != "currency"):
        return False
    preceding = subject.clause.terms[max(subject.index - 3, 0) : subject.index]
    return any(term.entry.role == "versus" for term in preceding)


def _restrict_to_pair(mentions: dict[str, Mention], lead: Subject, counter: Asset | None) -> None:
    """Narrow "the pound gains against the euro" to its pair, or drop it if that is not covered."""
    asset = lead.term.entry.asset
    if asset is None or asset.family != "currency" or asset.key not in mentions:
        return
    if counter is None:
        del mentions[asset.key]
        return
    mentions[asset.key].markets = {
        symbol: 1.0 if share > 0 else -1.0
        for symbol, share in asset.markets.items()
        if symbol in counter.markets
    } or asset.markets


def _merge_currency_into_pair(mentions: dict[str, Mention]) -> None:
    """In "USD/JPY: yen to strengthen", the currency is the subject and the pair is its market."""
    if len(mentions) < 2:
        return
    pair, currency = list(mentions.values())[:2]
    share = currency.asset.markets.get(pair.asset.key)
    is_silent_pair = pair.asset.family == "pair" and not pair.subject.signals
    if share and is_silent_pair and currency.subject.signals and not currency.is_background:
        currency.markets = {pair.asset.key: 1.0 if share > 0 else -1.0}
        currency.is_lead = pair.is_lead
        del mentions[pair.asset.key]


def _is_company_cause(fact: Fact) -> bool:
    """Detect the "deliveries" of "Tesla falls after deliveries miss"."""
    is_company_driver = fact.driver is not None and not fact.driver.effects
    return is_company_driver and fact.subject.clause.relation == "cause" and not fact.subject.owners


def _apply_contrast(mention: Mention, headline: ParsedHeadline) -> None:
    """In "beats estimates but cuts guidance", keep only what follows the "but"."""
    clause = next((clause for clause in headline.clauses if clause.relation == "contrast"), None)
    if clause is None or clause is mention.subject.clause or not clause.terms:
        return
    start = clause.terms[0].start
    signals = [signal for signal in mention.signals if signal.terms[0].start >= start]
    facts = [
        fact
        for fact in mention.own_facts
        if fact.sign and max(term.start for term in fact.terms) >= start
    ]
    if signals or facts:
        mention.signals, mention.own_facts, mention.start = signals, facts, start


def _infer_implied_sign(mention: Mention, mentions: list[Mention], facts: list[Fact]) -> None:
    """Set `implied_sign` from the first driver or other asset that bears on the same market."""
    symbol, share = next(iter(mention.markets.items()))
    candidates = [(fact, fact.driver.effects.get(symbol, 0.0)) for fact in facts if fact.driver]
    for other in mentions:
        if other is not mention and other.subject.signals:
            effect = other.markets.get(symbol) or get_spillover(other.asset).get(symbol, 0.0)
            if other.asset.family != mention.asset.family or other.asset.family == "currency":
                candidates.append((_convert_to_fact(other), effect))
    candidates = [
        (fact, effect) for fact, effect in candidates if effect and fact.sign and fact.priority
    ]
    if candidates:
        fact, effect = min(candidates, key=lambda candidate: candidate[0].subject.term.start)
        mention.implied_sign = fact.sign if effect * share > 0 else -fact.sign
        mention.cause = fact if fact.driver else None


def _convert_to_fact(mention: Mention) -> Fact:
    """Treat the move of an asset, such as the dollar, as a driver of other assets."""
    signal = mention.subject.signals[0]
    driver = get_drivers().get(mention.asset.driver or "")
    terms = [mention.subject.term, *signal.terms]
    return Fact(mention.subject, mention.asset.key, signal.sign, signal.size, terms, driver)
