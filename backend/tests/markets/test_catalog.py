from app.markets.catalog import get_catalog, list_desk_symbols
from app.markets.types import AssetClass, Desk


def test_desks_cover_133_markets():
    counts = {desk: len(list_desk_symbols(desk)) for desk in Desk}

    assert counts == {Desk.MACRO: 17, Desk.INDICES: 13, Desk.STOCKS: 103}


def test_each_asset_class_belongs_to_one_desk():
    pairs = {(market.asset_class, market.desk) for market in get_catalog().values()}

    assert pairs == {
        (AssetClass.FX, Desk.MACRO),
        (AssetClass.METALS, Desk.MACRO),
        (AssetClass.ENERGY, Desk.MACRO),
        (AssetClass.CRYPTO, Desk.MACRO),
        (AssetClass.INDICES, Desk.INDICES),
        (AssetClass.STOCKS, Desk.STOCKS),
    }


def test_no_futures_root_belongs_to_two_markets():
    roots = [root for market in get_catalog().values() for root in market.futures_roots]

    assert len(roots) == len(set(roots))
