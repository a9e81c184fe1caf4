import pytest

from app.scoring.drivers import get_driver_label
from app.scoring.scorer import score_headline
from tests.scoring.lookup import get_directions, get_score


@pytest.mark.parametrize(
    ("title", "symbol", "direction", "driver"),
    [
        ("Fed raises rates", "XAUUSD", "bear", "us_rates"),
        ("Fed rate cut bets fade", "XAUUSD", "bear", "us_rates"),
        ("Bank of Japan hikes again", "USDJPY", "bear", "jp_rates"),
        ("US inflation cools", "XAUUSD", "bull", "us_inflation"),
        ("Canadian unemployment jumps", "USDCAD", "bull", "ca_jobs"),
        ("German economy shrinks more than expected", "DAX", "bear", "de_growth"),
        ("Treasury yields climb", "USDJPY", "bull", "us_yields"),
        ("Dollar tumbles", "XAGUSD", "bull", "price_move"),
        ("Risk aversion returns", "AUDUSD", "bear", "risk_appetite"),
        ("US stocks plunge", "VIX", "bull", "price_move"),
        ("OPEC agrees to cut production", "BRENT", "bull", "oil_supply"),
        ("US eases sanctions on Iranian oil", "BRENT", "bear", "oil_supply"),
        ("Crude stockpiles jump", "WTI", "bear", "oil_inventories"),
        ("IEA lowers oil demand forecast", "WTI", "bear", "oil_demand"),
        ("Missile attack on Saudi Arabia", "BRENT", "bull", "oil_geopolitics"),
        ("Bitcoin funds see inflows", "BTCUSD", "bull", "crypto_flows"),
        ("Nike profit jumps", "NKE", "bull", "earnings"),
        ("Nike plunges after sales miss", "NKE", "bear", "price_move"),
        ("Nike cuts its outlook", "NKE", "bear", "guidance"),
        ("UBS upgrades Nike", "NKE", "bull", "rating"),
        ("Fitch cuts Nike's credit rating", "NKE", "bear", "credit"),
        ("Regulator sues Nike", "NKE", "bear", "regulation"),
        ("Gold falls", "XAUUSD", "bear", "price_move"),
        ("Gold may fall", "XAUUSD", "bear", "outlook"),
        ("Gold falls as dollar firms", "XAUUSD", "bear", "price_move"),
        ("Gold price analysis: bears target support", "XAUUSD", "bear", "technical"),
    ],
)
def test_score_names_its_driver(title, symbol, direction, driver):
    score = get_score(title, symbol)

    assert (score.direction, score.driver) == (direction, driver)


def test_stated_move_outranks_the_driver():
    assert get_directions("Oil rises despite inventory build")["WTI"] == "bull"


def test_cause_of_a_named_move_counts_for_less_than_the_move():
    scores = score_headline("Gold falls as Treasury yields climb")

    assert (scores[0].symbol, scores[0].direction) == ("XAUUSD", "bear")
    assert len(scores) <= 2


def test_preview_of_a_release_links_nothing():
    assert get_directions("US CPI preview: what to expect on Tuesday") == {}


def test_central_bank_administration_links_nothing():
    assert get_directions("Federal Reserve moves to reduce paperwork for small banks") == {}


def test_only_a_large_oil_move_links_the_canadian_dollar():
    assert "USDCAD" not in get_directions("Oil edges up")
    assert get_directions("Oil soars 6%")["USDCAD"] == "bear"


def test_driver_label_fits_mid_sentence():
    assert get_driver_label("uk_inflation") == "UK inflation"


def test_unknown_driver_has_a_generic_label():
    assert get_driver_label("removed_driver") == "market news"
