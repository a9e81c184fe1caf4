"""The location of the example source list."""

from pathlib import Path

EXAMPLE_SOURCES_PATH = Path(__file__).parents[1] / "sources.example.toml"
