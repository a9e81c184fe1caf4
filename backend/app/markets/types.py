"""Enumerations that classify a market."""

from enum import StrEnum


class Desk(StrEnum):
    MACRO = "macro"
    STOCKS = "stocks"
    INDICES = "indices"


class AssetClass(StrEnum):
    """Members are declared in the order of the Board's sections."""

    FX = "fx"
    METALS = "metals"
    ENERGY = "energy"
    CRYPTO = "crypto"
    INDICES = "indices"
    STOCKS = "stocks"


class Exchange(StrEnum):
    """The trading calendar that a market follows."""

    FX = "fx"
    COMMODITIES = "commodities"
    CRYPTO = "crypto"
    NYSE = "nyse"
    ICE_US = "ice_us"
    XETRA = "xetra"
    LSE = "lse"
    EURONEXT = "euronext"
    JPX = "jpx"
    HKEX = "hkex"
    ASX = "asx"
