from tests.support.processes import run_dev_process, wait_until
from tests.support.sources import build_feed_reply


def test_feed_item_reaches_the_board_through_celery(
    settings, scenario, client, source_server, tmp_path
):
    user = scenario.create_user(pins=["XAUUSD"])
    source_server.replies["/rss"] = build_feed_reply(["Gold surges to a record"], scenario.now)
    sources_file = tmp_path / "sources.toml"
    sources_file.write_text(f'[[feeds]]\nname = "Wire"\nurl = "{source_server.url}/rss"\n')

    def get_lean():
        return client.get("/board", headers=user.headers).json()["entries"][0]["lean"]

    assert get_lean() == "quiet"
    with (
        run_dev_process(settings, "worker", SOURCES_FILE=sources_file),
        run_dev_process(settings, "beat", SOURCES_FILE=sources_file),
    ):
        wait_until(lambda: get_lean() != "quiet")
    assert get_lean() == "bullish"
