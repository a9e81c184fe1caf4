from datetime import UTC, datetime

import httpx
import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.services.sources.feeds import FeedSource
from app.workflows.ingest.feeds import parse_feed
from app.workflows.ingest.http import Document, FetchError

NOW = datetime(2027, 1, 12, 15, tzinfo=UTC)
FEED = FeedSource(name="Wire", url="https://user:key@wire.example/news/rss?key=SECRET")
DATE = "<pubDate>Tue, 12 Jan 2027 14:30:00 GMT</pubDate>"
UPDATED = "<updated>2027-01-12T14:30:00Z</updated>"


def parse_body(body, headers=None):
    content = body if isinstance(body, bytes) else body.encode()
    return parse_feed(Document(FEED.url, httpx.Headers(headers), content), FEED, NOW).items


def build_rss(title="Gold rises", link="https://wire.example/1", extra=""):
    return (
        '<rss version="2.0" xmlns:metadata="https://wire.example/metadata"><channel><item>'
        f"<title>{title}</title><link>{link}</link>{extra}</item></channel></rss>"
    )


def build_channel(*items):
    body = "".join(
        f"<item><link>https://wire.example/{index}</link>{item}</item>"
        for index, item in enumerate(items)
    )
    return f'<rss version="2.0"><channel>{body}</channel></rss>'


def list_titles(body):
    return [item.title for item in parse_body(body)]


@pytest.mark.parametrize("text", ["12 Jan 2027 15:30 CET", "<![CDATA[ 2027-01-12 14:30:00 ]]>"])
def test_date_is_converted_to_utc(text):
    [item] = parse_body(build_rss(extra=f"<pubDate>{text}</pubDate>"))
    assert item.published_at == datetime(2027, 1, 12, 14, 30, tzinfo=UTC)


def test_item_of_an_undated_feed_gets_the_fetch_time():
    [item] = parse_body(build_rss())
    assert (item.published_at, item.is_undated) == (NOW, True)


@pytest.mark.parametrize(
    "date", ["", "<pubDate/>", "<pubDate>soon</pubDate>", f"<published>?</published>{UPDATED}"]
)
def test_item_of_a_dated_feed_needs_a_readable_date(date):
    body = build_channel(f"<title>Gold rises</title>{DATE}", f"<title>Oil falls</title>{date}")
    assert list_titles(body) == ["Gold rises"]


@pytest.mark.parametrize("date", [DATE, ""])
def test_item_that_is_cut_off_at_any_point_is_skipped(date):
    body = build_channel(f"<title>Gold rises</title>{date}", f"<title>Oil falls</title>{DATE}")
    start, end = body.rindex("<item>"), body.rindex("</item>")
    assert {tuple(list_titles(body[:index])) for index in range(start, end)} == {("Gold rises",)}


@pytest.mark.parametrize("declaration", ["", '<?xml version="1.0" encoding="UTF-8"?>'])
def test_invalid_byte_affects_no_other_item(declaration):
    body = declaration + build_channel(
        "<title>Gold won’t rally</title>", "<title>Caf# opens</title>"
    )
    assert list_titles(body.encode().replace(b"#", b"\xe9"))[0] == "Gold won’t rally"


def test_title_with_an_invalid_byte_inside_a_word_is_skipped():
    assert parse_body(build_rss("Gold won’t rally").encode("cp1252")) == []


@pytest.mark.parametrize(
    ("declared", "charset", "encoding"),
    [
        ("UTF-8", "ISO-8859-1", "utf-8"),
        ("ISO-8859-1", "", "cp1252"),
        ("UTF-16", "", "utf-16"),
        ("UTF-16", "", "utf-8"),
        (None, "windows-1252", "cp1252"),
        (None, "unknown", "utf-8"),
    ],
)
def test_body_is_decoded_as_declared(declared, charset, encoding):
    declaration = f'<?xml version="1.0" encoding="{declared}"?>' if declared else ""
    body = (declaration + build_rss("Gold won’t rally")).encode(encoding)
    [item] = parse_body(body, {"Content-Type": f"text/xml; charset={charset}"})
    assert item.title == "Gold won’t rally"


@pytest.mark.parametrize(
    "fault",
    [
        "<description>a<br>b <p>c</description>",
        "<description>&#0; &bogus; \x01 a < b</description>",
        "<undeclared:note>a</undeclared:note>",
        "<category>unclosed",
        '<media:thumbnail url="https://wire.example/?a=1&b=2"/>',
    ],
)
def test_malformed_item_affects_no_other_text(fault):
    body = build_channel(f"{fault}<title>A &amp; B</title>{DATE}", f"<title>C &lt; D</title>{DATE}")
    assert list_titles(body) == ["A & B", "C < D"]


def test_dtd_entities_are_not_expanded():
    body = '<!DOCTYPE rss [<!ENTITY name "expanded">]>' + build_rss("Gold &name;")
    assert list_titles(body) == ["Gold &name;"]


@pytest.mark.parametrize("title", ["", "<title> </title>"])
def test_description_replaces_a_missing_title(title):
    description = "<description><![CDATA[<p>Gold rises</p><p>by 2%</p>]]></description>"
    assert list_titles(build_channel(title + description)) == ["Gold rises by 2%"]


def test_title_of_an_attachment_is_not_the_headline():
    item = '<media:title xmlns:media="urn:m">Photo</media:title><title>Gold rises</title>'
    assert list_titles(build_channel(item)) == ["Gold rises"]


@given(st.text(alphabet="SP>&%=25 "))
def test_plain_title_is_kept_as_written(text):
    title = " ".join(f"CPI < {text} end".split())
    assert list_titles(build_rss(title)) == [title]


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("  Gold\n rises ", "Gold rises"),
        ("<![CDATA[AT&T rises ]]>", "AT&T rises"),
        ("S&amp;amp;P 500 rises", "S&P 500 rises"),
        ("S&P 500 rises", "S&P 500 rises"),
        ("&lt;b&gt;Gold&lt;/b&gt; rises", "Gold rises"),
        ("Oil &lt; $70 as Fed&#8217;s tone shifts", "Oil < $70 as Fed’s tone shifts"),
        ("S&P500 up & away", "S&P500 up & away"),
        ("Banks&notes, M&A; R&D", "Banks&notes, M&A; R&D"),
        ("Fed&rsquo;s&nbsp;tone &#150; firm", "Fed’s tone – firm"),
        ("<![CDATA[CPI < 2% &amp; wages > 3%]]>", "CPI < 2% & wages > 3%"),
        ("CPI <2% while wages >3%", "CPI <2% while wages >3%"),
        ("<![CDATA[P<B while EPS > 3]]>", "P<B while EPS > 3"),
        ("Apple <AAPL.O> rises", "Apple <AAPL.O> rises"),
        ('<a href="/gold?a=1&b=2">Gold</a> rises', "Gold rises"),
        ("Nestle\u0301 rises", "Nestlé rises"),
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


@pytest.mark.parametrize(
    ("link", "expected"),
    [
        ("/1", "https://wire.example/1"),
        ("gold-rises/", "https://wire.example/news/gold-rises/"),
        ("../1?a=1&region=US&#038;b=2", "https://wire.example/1?a=1&region=US&b=2"),
        ("//other.example/1", "https://other.example/1"),
        ("www.other.example/1", "https://www.other.example/1"),
        ("#post-1", "https://wire.example/news/rss#post-1"),
    ],
)
def test_relative_link_is_resolved_without_the_feed_credentials(link, expected):
    assert parse_body(build_rss(link=link))[0].url == expected


def test_relative_xml_base_is_resolved_at_each_level():
    [item] = parse_body(
        '<feed xmlns="http://www.w3.org/2005/Atom" xml:base="/markets/"><entry xml:base="2027/">'
        '<title>Gold rises</title><link rel="enclosure" href="a.png"/><link href="gold-rises/"/>'
        "</entry></feed>"
    )
    assert item.url == "https://wire.example/markets/2027/gold-rises/"


@pytest.mark.parametrize("link", ["", "<link/>"])
def test_permalink_guid_replaces_a_missing_link(link):
    item = f"<item><title>Gold rises</title>{link}<guid>https://wire.example/7</guid></item>"
    assert parse_body(f"<rss><channel>{item}</channel></rss>")[0].url == "https://wire.example/7"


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


@pytest.mark.parametrize("name", ["publishDate", "dcterms:created", "news:publication_date"])
def test_date_under_another_name_is_not_replaced_by_the_fetch_time(name):
    [item] = parse_body(build_rss(extra=f"<{name}>2026-12-01T08:00:00Z</{name}>"))
    assert item.published_at == datetime(2026, 12, 1, 8, tzinfo=UTC)


@pytest.mark.parametrize("title", ["Gold won’t rally", "Payrolls –20K"])
@pytest.mark.parametrize(("encoding", "label"), [("utf-8", "iso-8859-1"), ("cp1252", "utf-8")])
def test_title_whose_meaning_a_wrong_charset_changes_is_skipped(title, encoding, label):
    body = build_rss(title).encode(encoding)
    assert parse_body(body, {"Content-Type": f"text/xml; charset={label}"}) == []
