"""Turns a feed's bytes into an XML tree, and its HTML into text, without losing characters.

Publishers leave `&` and `<` unescaped, and a recovering XML parser drops the text around them:
"S&P500" becomes "S". So everything but the feed's own tags is escaped before parsing.
"""

import html
import re
from email.message import Message

import webencodings
from lxml import etree

from app.workflows.ingest.http import Document, FetchError

# A declaration that can be read as ASCII is not in UTF-16, whatever it says.
DECLARED_ENCODING_PATTERN = re.compile(
    rb"""<\?xml[^>]*encoding\s*=\s*["'](?!(?i:utf-16))([\w-]+)"""
)
ROOT_PATTERN = re.compile(r"<(?:\w+:)?(?:rss|feed|RDF)[\s>]")
ENTRY_END_PATTERN = re.compile(r"</(?:\w+:)?(?:item|entry)\s*>")
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
# Element names without their prefix, in order of preference.
DATE_NAMES = (
    *("pubdate", "published", "issued", "date", "created"),
    # No standard has these. Ignored, they would make a feed undated and its old items fresh.
    *("publishdate", "publisheddate", "publish_date", "published_at", "pub_date", "pubtime"),
    *("publicationdate", "publication_date", "datetime", "timestamp"),
    *("updated", "modified"),
)
FEED_TAG_NAMES = (
    r"[a-z][\w-]*:[\w-]+|(?i:rss|feed|channel|item|entry|title|link|guid|id|source|description"
    rf"|summary|content|image|author|{'|'.join(DATE_NAMES)})"
)
# A CDATA section or a comment in group 1; otherwise a character that needs escaping.
UNESCAPED_PATTERN = re.compile(
    r"(<!\[CDATA\[.*?(?:\]\]>|\Z)|<!--.*?(?:-->|\Z))"
    r"|&(?!(?:amp|lt|gt|quot|apos);)"
    rf"|<(?!/?(?:{FEED_TAG_NAMES})(?:\s[^<>]*)?/?>)",
    re.DOTALL,
)

ENTITY_PATTERN = re.compile(r"&#?\w{1,32};")
# Each attribute needs a value, so that "P<B and wages > 3%" is text.
HTML_ATTRIBUTES = r"""(?:\s+[\w:-]+\s*=\s*(?:"[^"<]*"|'[^'<]*'|[^\s"'<>]+))*\s*/?"""
INLINE_TAG_PATTERN = re.compile(
    r"</?(?:a|abbr|b|cite|code|em|font|i|mark|s|small|span|strong|sub|sup|time|u|wbr)"
    rf"{HTML_ATTRIBUTES}>",
    re.IGNORECASE,
)
BLOCK_TAG_PATTERN = re.compile(
    r"</?(?:blockquote|br|div|figcaption|figure|h[1-6r]|iframe|img|li|[ou]l|p|pre|table|tbody"
    rf"|t[dhr]){HTML_ATTRIBUTES}>|<(script|style)\b.*?(?:</\1>|\Z)",
    re.IGNORECASE | re.DOTALL,
)


def read_entries(document: Document) -> list[etree._Element]:
    """Return the RSS items or Atom entries, without one that the document's end cuts off."""
    text = _decode_body(document)
    root_match = ROOT_PATTERN.search(text)
    if root_match is None:
        raise FetchError("response is not an RSS or Atom feed")
    # Starting at the root element also leaves out any DTD, and with it entity expansion.
    entry_ends = [match.end() for match in ENTRY_END_PATTERN.finditer(text, root_match.start())]
    if not entry_ends:
        return []
    text = CONTROL_CHARACTER_PATTERN.sub(" ", text[root_match.start() : entry_ends[-1]])
    text = UNESCAPED_PATTERN.sub(lambda match: match[1] or html.escape(match[0]), text)
    root = etree.fromstring(text, etree.XMLParser(recover=True, remove_comments=True))
    return [] if root is None else list(root.iter("{*}item", "{*}entry"))


def read_text(element: etree._Element) -> str:
    """Return the element's text, with the HTML entities that XML does not define decoded."""
    return decode_entities("".join(element.itertext())).strip()


def decode_entities(text: str) -> str:
    # `html.unescape` alone also accepts entities without a semicolon, as in "?id=1&region=US".
    return ENTITY_PATTERN.sub(lambda match: html.unescape(match[0]), text)


def strip_html(text: str) -> str:
    return BLOCK_TAG_PATTERN.sub(" ", INLINE_TAG_PATTERN.sub("", text))


def _decode_body(document: Document) -> str:
    """Decode as the document declares, since a server's header is often only its default."""
    body = document.body or b""
    header = Message()
    header["Content-Type"] = document.headers.get("Content-Type", "")
    declaration = DECLARED_ENCODING_PATTERN.search(body[:1024])
    label = declaration[1].decode() if declaration else header.get_content_charset("")
    text, _ = webencodings.decode(body, webencodings.lookup(label) or webencodings.UTF8)
    return text
