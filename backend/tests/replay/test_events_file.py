import json

from tests.replay.test_replay import run_replay


def test_events_file_has_one_line_per_event(tmp_path, database_url):
    path = tmp_path / "events.jsonl"

    run_replay(tmp_path, database_url, "--events-file", str(path))

    events = [json.loads(line) for line in path.read_text().splitlines()]
    assert len(events) == 3
    assert events[-1] == {
        "firstPublishedAt": "2027-01-14T10:30:00Z",
        "isMajor": False,
        "symbols": ["BTCUSD"],
        "titles": ["Bitcoin ETFs post record outflows"],
    }
