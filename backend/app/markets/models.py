from sqlalchemy import ARRAY, Column, String
from sqlmodel import Field, SQLModel

from app.markets.types import AssetClass, Desk


class Market(SQLModel, table=True):
    """The catalog file's entry in the database. `id` is the canonical symbol."""

    id: str = Field(primary_key=True)
    name: str
    asset_class: AssetClass
    desk: Desk
    aliases: list[str] = Field(sa_column=Column(ARRAY(String), nullable=False))
