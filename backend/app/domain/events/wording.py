"""Loads the patterns and synonyms of wording.toml."""

import re
import tomllib
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"

_WORDING = tomllib.loads((DATA_DIRECTORY / "wording.toml").read_text(encoding="utf-8"))
_SYNONYM_LINES = [line.split(", ") for line in _WORDING["synonyms"]["lines"].strip().splitlines()]
_SYNONYMS = {phrase: phrases[0] for phrases in _SYNONYM_LINES for phrase in phrases}
_SYNONYM_PATTERN = re.compile(
    rf"\b(?:{'|'.join(map(re.escape, sorted(_SYNONYMS, key=len, reverse=True)))})(?!\w)"
)


def _get_alternatives(key: str) -> str:
    return f"(?:{'|'.join(_WORDING['patterns'][key].strip().splitlines())})"


def _compile_words(key: str) -> re.Pattern[str]:
    pattern = _get_alternatives(key).replace("@title", _get_alternatives("speaker_title"))
    return re.compile(rf"\b{pattern}(?!\w)", re.IGNORECASE)


SPEAKER_PATTERN = _compile_words("speaker")
EARNINGS_REPORT_PATTERN = _compile_words("earnings_report")
EARNINGS_TOPIC_PATTERN = _compile_words("earnings_topic")
EARNINGS_PREVIEW_PATTERN = _compile_words("earnings_preview")
EARNINGS_REACTION_PATTERN = _compile_words("earnings_reaction")
PREVIEW_PATTERN = _compile_words("preview")
ANTICIPATION_PATTERN = _compile_words("anticipation")
OPINION_PATTERN = _compile_words("opinion")
ANALYSIS_PATTERN = _compile_words("analysis")
QUOTATION_PATTERN = _compile_words("quotation")
OTHER_PARTY_PATTERN = _compile_words("other_party")
UNSCHEDULED_PATTERN = _compile_words("unscheduled")
UNNAMED_MEASURE_PATTERN = _compile_words("unnamed_measure")
ROUNDUP_PATTERN = _compile_words("roundup")
_TEMPLATE_PATTERN = _compile_words("template_word")


def normalize_title(title: str) -> str:
    """Return `title` in lower case, without template words, and with one word per meaning."""
    text = _TEMPLATE_PATTERN.sub(" ", title.lower())
    return _SYNONYM_PATTERN.sub(lambda match: _SYNONYMS[match[0]], text)
