"""Loads and validates the announcement data files."""

import re
import tomllib
from pathlib import Path
from typing import Annotated, Any, Literal

from pydantic import AfterValidator, BaseModel, ConfigDict

from app.scoring.lexicon.categories import Topic

DATA_DIRECTORY = Path(__file__).parent / "data"


def _join_alternatives(pattern: str) -> str:
    return f"(?:{'|'.join(pattern.splitlines())})"


Alternatives = Annotated[str, AfterValidator(_join_alternatives)]


class Economy(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)

    label: str
    bank_label: str | None = None
    names: Alternatives
    currency: str | None = None
    bank: Alternatives | None = None
    is_principal: bool = True
    share: float = 1


class Series(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)

    names: Alternatives
    release: str
    is_regional: bool = False
    topic: Topic = Topic.GROWTH
    tier: Literal[1, 2, 3]
    first_tier_in: list[str] | None = None
    home: str | None = None
    is_inverted: bool = False
    usual_surprise: float | None = None


def _read_table(file_name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))


ECONOMIES = {key: Economy(**table) for key, table in _read_table("economies.toml").items()}
SERIES = {key: Series(**table) for key, table in _read_table("series.toml").items()}
_WORDING = {key: _join_alternatives(text) for key, text in _read_table("wording.toml").items()}


def compile_pattern(template: str) -> re.Pattern[str]:
    """Compile `template`, in which `<key>` stands for that entry of wording.toml."""
    pattern = re.sub(r"(?<!\?P)<(\w+)>", lambda match: _WORDING[match[1]], template)
    return re.compile(pattern, re.IGNORECASE)


def join_named_groups(patterns: dict[str, str]) -> str:
    """Return an alternation whose match has the pattern's key as `lastgroup`."""
    return f"(?:{'|'.join(f'(?P<{key}>{pattern})' for key, pattern in patterns.items())})"
