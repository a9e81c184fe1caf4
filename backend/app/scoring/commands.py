"""The `score` command."""

import json
import sys
from typing import Annotated, Any

import typer
from pydantic import BaseModel, ValidationError

from app.scoring.model.ensemble import load_ensemble
from app.scoring.scorer import Analysis, analyze_headline

commands = typer.Typer()


class ScoreRequest(BaseModel):
    title: str


@commands.command("score")
def score_lines(
    explain: Annotated[
        bool, typer.Option("--explain", help="Add the parse and the reason for each score.")
    ] = False,
) -> None:
    """Score one {"title"} JSON object per line of stdin. Exits with 1 if any line is invalid."""
    has_invalid_line = False
    for line_number, line in enumerate(sys.stdin.buffer, start=1):
        if not line.strip():
            continue
        try:
            title = ScoreRequest.model_validate_json(line).title
        except ValidationError as error:
            has_invalid_line = True
            reason = error.errors()[0]["msg"]
            typer.echo(f'Line {line_number}: expected {{"title": string}}: {reason}', err=True)
            continue
        analysis = analyze_headline(title, load_ensemble())
        output: dict[str, Any] = {"title": title}
        output["scores"] = _format_scores(title, analysis, explain)
        if explain:
            output["parse"] = _format_parse(analysis)
        sys.stdout.write(json.dumps(output) + "\n")
    if has_invalid_line:
        raise typer.Exit(1)


def _format_scores(title: str, analysis: Analysis, explain: bool) -> list[dict[str, Any]]:
    rows = []
    for score in analysis.scores:
        row: dict[str, Any] = {
            "symbol": score.symbol,
            "direction": score.direction,
            "strength": score.strength,
            "relevance": score.relevance,
        }
        if explain:
            evidence = analysis.evidence_by_symbol[score.symbol]
            row |= {
                "driver": score.driver,
                "phrases": [title[start:end] for start, end in score.phrases],
                "explanation": score.explanation,
                "subject": evidence.asset.key,
                "reason": evidence.reason,
            }
        rows.append(row)
    return rows


def _format_parse(analysis: Analysis) -> dict[str, Any]:
    headline, announcement = analysis.headline, analysis.announcement
    return {
        "clauses": [
            [
                {"text": term.text, "kind": term.kind, "role": term.role, "topic": term.entry.topic}
                for term in clause.terms
            ]
            for clause in headline.clauses
        ],
        "subjects": [
            {
                "asset": subject.asset.key,
                "isNamed": subject.is_named,
                "riseProbability": round(prediction.sum_probability(1), 3),
                "fallProbability": round(prediction.sum_probability(-1), 3),
            }
            for subject, prediction in zip(headline.subjects, analysis.predictions, strict=True)
        ],
        "announcement": announcement
        and {
            "subject": announcement.subject,
            "stage": announcement.stage,
            "tier": announcement.tier,
            "sign": announcement.outcome.sign,
        },
    }
