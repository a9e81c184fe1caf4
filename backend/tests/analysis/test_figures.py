"""On seeded days of news, every figure in a note, a reason or a brief equals the scale's."""

import re
from collections import Counter
from datetime import UTC, datetime, timedelta
from random import Random

import pytest

from app.features.analysis.wording import NUMBER_WORDS
from tests.support.news import add_report, correct_report

SYMBOL = "XAUUSD"
# Monday 12:00 ET, the end of a brief's period.
FIRST_BOUNDARY = datetime(2027, 1, 11, 17, tzinfo=UTC)
PERIOD_COUNT = 9
SIDES = {"bullish": "bull", "bearish": "bear", "neutral": "neutral"}
NUMBERS = {"a": 1, "an": 1} | {word: number for number, word in enumerate(NUMBER_WORDS)}
FLOW_PATTERN = re.compile(
    r"(\w+) (older )?(bullish|bearish|neutral) headlines?( w\w+ corrected or withdrawn)?"
)


def parse_number(text):
    return NUMBERS[text] if text in NUMBERS else int(text.replace("−", "-"))


def play_period(scenario, random, current_reports, corrected_ids):
    """Add and correct random reports over four hours."""
    end = scenario.now + timedelta(hours=4)
    for _ in range(random.randint(0, 4)):
        scenario.advance_time(minutes=random.randint(1, 55), run_tasks=False)
        if current_reports and random.random() < 0.3:
            report = current_reports.pop(random.randrange(len(current_reports)))
            correct_report(scenario, report)
            if scenario.now <= report.published_at + timedelta(hours=24):
                corrected_ids.add(str(report.id))
        else:
            direction = random.choice(list(SIDES.values()))
            driver = random.choice([None, "us_rates", "price_move"])
            strength = random.randint(5, 100)
            current_reports.append(add_report(scenario, [SYMBOL], direction, strength, driver))
    scenario.set_time(end)


def count_flows(previous_scale, scale, corrected_ids):
    before, after = (
        {block["headlineId"]: block["direction"] for block in blocks}
        for blocks in (previous_scale["blocks"], scale["blocks"])
    )
    flows = Counter(("headline", after[headline_id]) for headline_id in after.keys() - before)
    for headline_id in before.keys() - after:
        flows["correction" if headline_id in corrected_ids else "expiry", before[headline_id]] += 1
    return flows


def assert_shift_matches(shift, previous_scale, scale, flows):
    for key in ("lean", "netWeight", "strength"):
        assert shift[key] == scale[key]
        assert shift[f"previous{key[0].upper()}{key[1:]}"] == previous_scale[key]
    reason = shift["reason"].lower()
    for count, older, side, corrected in FLOW_PATTERN.findall(reason.replace("no bullish or", "")):
        cause = "correction" if corrected else "expiry" if older else "headline"
        assert parse_number(count) == flows[cause, SIDES[side]], reason
    assert ("corrected" in reason) == any(cause == "correction" for cause, _ in flows)
    if match := re.search(r"strength from (\d+) to (\d+)", reason):
        assert list(map(int, match.groups())) == [previous_scale["strength"], scale["strength"]]


def assert_note_matches(note, previous_scale, scale):
    text = " ".join(note["paragraphs"])
    assert re.match(rf"News on gold (is|leans) {scale['lean']}", text)
    if scale["lean"] == "quiet":
        return
    net_weight, count = re.search(r"The net is (\S+) on (\w+) headline", text).groups()
    assert parse_number(net_weight) == scale["netWeight"]
    assert parse_number(count) == len(scale["blocks"])
    for percent, side in re.findall(r"(\d+)% (bullish|bearish|neutral)", text):
        assert int(percent) == scale[f"{SIDES[side]}Pct"]
    if match := re.search(r"Four hours ago the net was (\S+)\.", text):
        assert parse_number(match[1]) == previous_scale["netWeight"]


@pytest.mark.parametrize("seed", range(4))
def test_figures_match_the_scale(scenario, client, seed):
    random, current_reports, corrected_ids = Random(seed), [], set()
    scenario.set_time(FIRST_BOUNDARY)
    headers = scenario.create_user("pro", [SYMBOL]).headers

    def get_json(path):
        return client.get(path, headers=headers).json()

    scale = get_json(f"/markets/{SYMBOL}/weigh-in")
    for _ in range(PERIOD_COUNT):
        play_period(scenario, random, current_reports, corrected_ids)
        previous_scale, scale = scale, get_json(f"/markets/{SYMBOL}/weigh-in")
        flows = count_flows(previous_scale, scale, corrected_ids)
        brief = get_json(f"/briefs/{get_json('/briefs')['items'][0]['id']}")
        cards = get_json("/focus")["items"]

        assert bool(cards) == (abs(scale["netWeight"] - previous_scale["netWeight"]) >= 15)
        for key in ("lean", "netWeight", "strength"):
            assert brief["sections"] or scale[key] == previous_scale[key]
        for shift in brief["sections"] + cards:
            assert_shift_matches(shift, previous_scale, scale, flows)
        if note := get_json(f"/markets/{SYMBOL}")["note"]:
            assert_note_matches(note, previous_scale, scale)
