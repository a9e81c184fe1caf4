"""Shorthands for reading the scores of a title."""

from app.scoring.scorer import score_headline


def get_directions(title):
    return {score.symbol: score.direction for score in score_headline(title)}


def get_score(title, symbol):
    (score,) = [score for score in score_headline(title) if score.symbol == symbol]
    return score
