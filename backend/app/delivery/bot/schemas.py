from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import BaseModel, Field

from app.core.schemas import ApiModel

BigInteger = Annotated[int, Field(gt=-(2**53), lt=2**53)]


class UpdateChat(BaseModel):
    id: BigInteger
    type: str


class UpdateMessage(BaseModel):
    chat: UpdateChat
    # Empty for a photo, a sticker and the like.
    text: str = ""


class ChatMember(BaseModel):
    status: str


class ChatMemberChange(BaseModel):
    chat: UpdateChat
    new_chat_member: ChatMember


class BotUpdate(BaseModel):
    """The fields of the Bot API's Update that the bot reads."""

    update_id: BigInteger
    message: UpdateMessage | None = None
    my_chat_member: ChatMemberChange | None = None


class TelegramLinkStatus(StrEnum):
    # The server has no bot settings.
    UNAVAILABLE = "unavailable"
    UNLINKED = "unlinked"
    LINKED = "linked"
    # Linked, but the user sent /stop or blocked the bot.
    STOPPED = "stopped"


class TelegramLink(ApiModel):
    status: TelegramLinkStatus
    # Both are null while the bot is unavailable.
    bot_username: str | None
    chat_url: str | None


class TelegramInvitation(ApiModel):
    code: str
    # Opens the chat and sends `/start <code>`.
    url: str
    expires_at: datetime
