"""Parses a headline into terms, clauses and the assets that it may bear on."""

import re
from dataclasses import dataclass
from functools import lru_cache

from app.scoring.parsing.clauses import Clause, split_clauses
from app.scoring.parsing.linking import link_terms
from app.scoring.parsing.subjects import Subject, find_subjects
from app.scoring.parsing.terms import Term, match_terms

MAX_TITLE_LENGTH = 1_000
# The exchange in "(NASDAQ:AAPL)" is not a subject. It is blanked, so that spans stay valid.
EXCHANGE_PREFIX_PATTERN = re.compile(r"(?<=\()(?:NYSE|NASDAQ)\w*:", re.IGNORECASE)


@dataclass(slots=True)
class ParsedHeadline:
    title: str
    terms: list[Term]
    clauses: list[Clause]
    subjects: list[Subject]

    def get_clause(self, term: Term) -> Clause:
        return next(clause for clause in self.clauses if term in clause.terms)


# The scorer and the event grouping both parse each title. Callers must not change the result.
@lru_cache(maxsize=256)
def parse_headline(title: str) -> ParsedHeadline:
    """Parse the first `MAX_TITLE_LENGTH` characters of `title`."""
    title = title[:MAX_TITLE_LENGTH]
    if "(" in title:
        title = EXCHANGE_PREFIX_PATTERN.sub(lambda match: " " * len(match[0]), title)
    terms = link_terms(title, match_terms(title))
    return ParsedHeadline(title, terms, split_clauses(terms), find_subjects(terms))
