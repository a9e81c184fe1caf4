"""Enumerations that several layers share."""

from enum import StrEnum


class Provider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"
    TELEGRAM = "telegram"
