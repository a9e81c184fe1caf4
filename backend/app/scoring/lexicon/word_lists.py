"""Word lists that the parser consults, apart from the phrase dictionary."""

from dataclasses import dataclass
from functools import cache

from app.scoring.lexicon.files import LEXICON_DIRECTORY, expand_phrase_list, read_table


@dataclass(frozen=True, slots=True)
class WordLists:
    """The lists of `word_lists.toml`, which describes each."""

    verb_endings: frozenset[str]
    function_words: frozenset[str]
    share_words: frozenset[str]
    company_nouns: frozenset[str]
    equity_words: frozenset[str]
    loose_equity_words: frozenset[str]
    fuel_names: frozenset[str]
    locatives: frozenset[str]
    agency_verbs: frozenset[str]
    agency_names: frozenset[str]
    attribution_words: frozenset[str]
    agent_prepositions: frozenset[str]
    view_verbs: frozenset[str]
    stance_verbs: frozenset[str]
    rating_nouns: frozenset[str]
    possessives: frozenset[str]
    intransitive_prepositions: frozenset[str]
    forecast_nouns: frozenset[str]


@cache
def get_word_lists() -> WordLists:
    table = read_table("word_lists.toml")
    return WordLists(**{name: expand_phrase_list(phrases) for name, phrases in table.items()})


@cache
def get_common_words() -> frozenset[str]:
    """Return the words that do not become names by being capitalized."""
    return frozenset((LEXICON_DIRECTORY / "common_words.txt").read_text(encoding="utf-8").split())


@cache
def get_word_polarities() -> dict[str, int]:
    """Return +1 or -1 for words that hint at a direction without stating one."""
    table = read_table("connotations.toml")
    return {
        phrase: sign
        for sign, key in ((1, "positive"), (-1, "negative"))
        for phrase in expand_phrase_list(table[key])
    }
