import json

import pytest
from typer.testing import CliRunner

from app.scoring.commands import commands

runner = CliRunner()


def format_lines(rows):
    return "".join(json.dumps(row) + "\n" for row in rows)


def test_score_writes_one_line_per_title():
    titles = ["Nike profit jumps", "Café reopens"]

    result = runner.invoke(commands, [], input=format_lines({"title": t} for t in titles))

    linked, unlinked = map(json.loads, result.stdout.splitlines())
    (score,) = linked["scores"]
    assert result.exit_code == 0
    assert list(score) == ["symbol", "direction", "strength", "relevance"]
    assert (linked["title"], score["symbol"], score["direction"]) == (titles[0], "NKE", "bull")
    assert unlinked == {"title": "Café reopens", "scores": []}


@pytest.mark.parametrize("invalid_line", [b"{", b"[]", b"{}", b'{"title": 5}', b'"\xff"'])
def test_score_reports_an_invalid_line_and_keeps_the_others(invalid_line):
    lines = [b'{"title": "first"}', invalid_line, b"", b'{"title": "last"}']

    result = runner.invoke(commands, [], input=b"\n".join(lines))

    assert [json.loads(line)["title"] for line in result.stdout.splitlines()] == ["first", "last"]
    assert result.stderr.startswith("Line 2: ")
    assert result.exit_code == 1


def test_explain_adds_the_parse_and_each_reason():
    title_line = format_lines([{"title": "Nike profit jumps"}])

    output = json.loads(runner.invoke(commands, ["--explain"], input=title_line).stdout)

    (score,) = output["scores"]
    assert (score["driver"], score["phrases"]) == ("earnings", ["Nike profit jumps"])
    assert score["reason"].startswith("model: ")
    assert [term["kind"] for term in output["parse"]["clauses"][0]] == ["asset", "topic", "cue"]
    assert output["parse"]["subjects"][0]["asset"] == "NKE"
