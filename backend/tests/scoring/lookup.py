"""Shorthands for reading the scores of a title."""

from app.scoring.scorer import score_headline


def get_directions(title):
    return {score.symbol: score.direction for score in score_headline(title)}


def get_score(title, symbol):
    (score,) = [score for score in score_headline(title) if score.symbol == symbol]
    return score


def get_weight(title, symbol):
    score = get_score(title, symbol)
    return score.strength * score.relevance


def list_directed_symbols(title):
    return [symbol for symbol, direction in get_directions(title).items() if direction != "neutral"]
