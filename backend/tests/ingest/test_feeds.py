from datetime import UTC, datetime

import httpx
import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.services.sources.feeds import FeedSource
from app.workflows.ingest.feeds import parse_feed
from app.workflows.ingest.http import Document, FetchError

NOW = datetime(2027, 1, 12, 15, tzinfo=UTC)
FEED = FeedSource(name="Wire", url="https://wire.example/rss")


def parse_body(body):
    content = body if isinstance(body, bytes) else body.encode()
    return parse_feed(Document(FEED.url, httpx.Headers(), content), FEED, NOW)


def build_rss(title="Gold rises", link="https://wire.example/1", extra=""):
    return (
        '<rss version="2.0" xmlns:metadata="https://wire.example/metadata"><channel><item>'
        f"<title>{title}</title><link>{link}</link>{extra}</item></channel></rss>"
    )


@pytest.mark.parametrize(
    "date_text",
    [
        "Tue, 12 Jan 2027 14:30:00 GMT",
        "Tue, 12 Jan 2027 16:30:00 +0200",
        "Tue, 12 Jan 2027 09:30:00 EST",
        "Tue, 12 Jan 2027 14:30:00 -0000",
        "Tue, 12 Jan 2027 14:30 GMT",
        "<![CDATA[Tue, 12 Jan 2027 14:30:00 GMT]]>",
        "2027-01-12 14:30:00",
    ],
)
def test_dates_are_converted_to_utc(date_text):
    [item] = parse_body(build_rss(extra=f"<pubDate>{date_text}</pubDate>"))
    assert item.published_at == datetime(2027, 1, 12, 14, 30, tzinfo=UTC)


@pytest.mark.parametrize("extra", ["", "<pubDate>soon</pubDate>"])
def test_item_without_a_readable_date_gets_the_fetch_time(extra):
    assert parse_body(build_rss(extra=extra))[0].published_at == NOW


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("  Gold\n rises ", "Gold rises"),
        ("<![CDATA[AT&T rises ]]>", "AT&T rises"),
        ("S&amp;amp;P 500 rises", "S&P 500 rises"),
        ("S&P 500 rises", "S&P 500 rises"),
        ("&lt;b&gt;Gold&lt;/b&gt; rises", "Gold rises"),
        ("Oil &lt; $70 as Fed&#8217;s tone shifts", "Oil < $70 as Fed’s tone shifts"),
        ("Gold\x00rises", "Gold rises"),
        ("UPDATE 2-Gold rises", "Gold rises"),
        ("Correction-proof stocks rise", "Correction-proof stocks rise"),
        ("Gold rises - Wire", "Gold rises"),
        ("Gold rises - Commerzbank", "Gold rises - Commerzbank"),
    ],
)
def test_titles_become_plain_text(title, expected):
    assert parse_body(build_rss(title))[0].title == expected


def test_aggregator_item_takes_the_publisher_out_of_the_title():
    source = '<source url="https://oil.example">Oil - Daily | Live</source>'
    [item] = parse_body(build_rss("Oil falls - Oil - Daily | Live", extra=source))
    assert (item.title, item.source) == ("Oil falls", "Oil - Daily | Live")


@pytest.mark.parametrize("link", ["javascript:alert(1)", "ftp://wire.example/1", "", "http://["])
def test_item_without_a_web_link_is_skipped(link):
    assert parse_body(build_rss(link=link)) == []


def test_relative_link_is_resolved_against_the_feed():
    assert parse_body(build_rss(link="/news/1"))[0].url == "https://wire.example/news/1"


def test_guid_that_two_items_share_is_dropped():
    item = "<item><title>Filing</title><link>https://wire.example/{}</link><guid>7</guid></item>"
    items = parse_body(
        f'<rss version="2.0"><channel>{item.format(1)}{item.format(2)}</channel></rss>'
    )
    assert [item.guid for item in items] == [None, None]


def test_sponsored_item_is_skipped():
    assert parse_body(build_rss(extra="<metadata:sponsored>true</metadata:sponsored>")) == []


def test_byte_order_mark_is_accepted():
    assert len(parse_body('\ufeff<?xml version="1.0" encoding="utf-8"?>' + build_rss())) == 1


def test_latin_1_atom_entry_uses_its_updated_time():
    body = (
        '<?xml version="1.0" encoding="ISO-8859-1"?><feed xmlns="http://www.w3.org/2005/Atom">'
        '<entry><title>Société files</title><link rel="alternate" href="https://wire.example/1"/>'
        "<updated>2027-01-12T09:30:00-05:00</updated></entry></feed>"
    )
    [item] = parse_body(body.encode("latin-1"))
    assert (item.title, item.published_at.hour) == ("Société files", 14)


def test_rdf_item_outside_the_channel_is_read():
    [item] = parse_body(
        '<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" '
        'xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/">'
        "<channel><title>Bank</title></channel><item><title>Rates held</title>"
        "<link>https://bank.example/1</link><dc:date>2027-01-12T19:00:00+10:00</dc:date>"
        "</item></rdf:RDF>"
    )
    assert (item.title, item.published_at.hour) == ("Rates held", 9)


@pytest.mark.parametrize("body", ["<html><body>Checking your browser</body></html>", "{}", ""])
def test_document_that_is_not_a_feed_is_a_failure(body):
    with pytest.raises(FetchError, match="not an RSS or Atom feed"):
        parse_body(body)


FRAGMENTS = st.lists(
    st.text(max_size=5)
    | st.sampled_from(["&#0;", "&#xD800;", "&#99999999999;", "<![", "<b>", "]]>", "</item>", "&"])
).map("".join)


@given(title=FRAGMENTS, link=FRAGMENTS, date_text=FRAGMENTS)
def test_any_text_gives_storable_items_or_a_fetch_error(title, link, date_text):
    body = build_rss(title, f"https://wire.example/{link}", f"<pubDate>{date_text}</pubDate>")
    try:
        items = parse_body(body)
    except FetchError:
        items = []
    assert all(b"\x00" not in (item.title + item.url).encode() for item in items)
