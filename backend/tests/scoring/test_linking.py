import pytest

from tests.scoring.lookup import get_directions


@pytest.mark.parametrize(
    ("title", "symbol"),
    [
        ("EUR/USD climbs to a weekly high", "EURUSD"),
        ("EURUSD climbs to a weekly high", "EURUSD"),
        ("Cable climbs to a weekly high", "GBPUSD"),
        ("Loonie climbs to a weekly high", "USDCAD"),
        ("bullion climbs to a weekly high", "XAUUSD"),
        ("S&P 500 climbs to a weekly high", "SPX"),
        ("Japanese stocks climb to a weekly high", "N225"),
        ("NVDA climbs to a weekly high", "NVDA"),
        ("$F climbs to a weekly high", "F"),
        ("Carmaker (NYSE: F) climbs to a weekly high", "F"),
        ("McDonald’s climbs to a weekly high", "MCD"),
        ("Johnson & Johnson climbs to a weekly high", "JNJ"),
        ("Target climbs to a weekly high", "TGT"),
        ("Why Visa Stock Is Climbing Today", "V"),
        ("RBNZ raises rates", "NZDUSD"),
        ("Lagarde signals a rate cut", "EURUSD"),
        ("ECBs Nagel backs further rate hikes", "EURUSD"),
        ("Nonfarm payrolls beat estimates", "DXY"),
    ],
)
def test_links_market_by_alias(title, symbol):
    assert symbol in get_directions(title)


@pytest.mark.parametrize(
    "title",
    [
        "Sprinter wins Olympic gold",
        "Marigold sales jump",
        "Gold miner names a new chief",
        "Palm oil futures slump",
        "Retailer raises its sales target",
        "Spain tightens visa rules",
        "Fires spread in the Amazon rainforest",
        "LOW turnout COST the party NOW",
        "Dollar General cuts its outlook",
        "Rupee slides against the dollar",
        "Dollar climbs against the peso",
        "Indian stocks rally",
        "Korean chip stocks rally",
        "Indian defence stocks slump",
        "Charter school enrolment climbs",
        "Crime rates fall",
        "Heart attack numbers rise",
        "Tesla rival posts record sales",
        "Kenyan lender raises USD 3.2 M in a seed round",
        "Payroll software maker hires a new chief",
        "Oman's non-oil exports climb",
        "Russia's wheat exports slump",
        "Ontario's Ford attacks the federal budget",
        "Mexico delays its ban on GM corn",
        "Citi Trends lifts its sales forecast",
        "Honeywell Aerospace wins an engine order",
        "Brazil raises interest rates",
    ],
)
def test_look_alike_links_nothing(title):
    assert get_directions(title) == {}


@pytest.mark.parametrize(
    "title",
    [
        "Goldman Sachs downgrades Nike",
        "Goldman Sachs cuts Nike price target",
        "Nike downgraded at Goldman Sachs",
        "Nike could fall further, Goldman Sachs says",
        "Nike could fall further: Goldman Sachs",
        "Nike could fall further – Goldman Sachs",
    ],
)
def test_issuing_bank_is_not_linked(title):
    assert get_directions(title) == {"NKE": "bear"}


@pytest.mark.parametrize(
    "title",
    [
        "Citi's take on yen weakness",
        "Citi 2028 outlook: UK GDP to reach 1.4%",
        "Citi on ECB Missed Chance to Cut",
        "Acme Stock Climbs. Why Citi Sees More Upside.",
    ],
)
def test_author_of_market_research_is_not_linked(title):
    assert "C" not in get_directions(title)


def test_bank_is_linked_to_its_own_news():
    assert get_directions("Goldman Sachs raises its dividend") == {"GS": "bull"}


def test_bank_is_linked_to_a_view_of_itself():
    assert get_directions("Citigroup: A Compelling Turnaround (Rating Upgrade)") == {"C": "bull"}


def test_sector_move_links_its_covered_members():
    assert get_directions("Defense stocks tumble") == {"LMT": "bear", "RTX": "bear", "GD": "bear"}


def test_exchange_prefix_is_not_the_index():
    assert get_directions("Apple (NASDAQ:AAPL) price target raised") == {"AAPL": "bull"}


def test_trailing_source_is_not_linked():
    title = "Apple shares jump on results - Crude Oil Prices Today | Example.com"

    assert get_directions(title) == {"AAPL": "bull"}


def test_counter_currency_narrows_the_link_to_one_pair():
    assert get_directions("Pound gains against the euro") == {"EURGBP": "bear"}
