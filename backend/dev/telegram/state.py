"""What the dev Telegram API remembers, shared between processes."""

from app.core.schemas import ApiModel
from dev.json_log import JsonLog
from dev.settings import DevSettings


class ChatMessage(ApiModel):
    chat_id: int
    is_from_bot: bool
    # As sent, and as the user reads it once the tags are parsed.
    html: str
    text: str


class ChatFault(ApiModel):
    """How `sendMessage` fails for a chat from now on; no `error_code` lifts the fault."""

    chat_id: int
    error_code: int | None = None
    retry_after: int | None = None


class TelegramState:
    def __init__(self, settings: DevSettings) -> None:
        self.messages = JsonLog(settings.state_directory / "telegram-messages.jsonl", ChatMessage)
        self.faults = JsonLog(settings.state_directory / "telegram-faults.jsonl", ChatFault)

    def list_messages(self, chat_id: int) -> list[ChatMessage]:
        return [message for message in self.messages.read_all() if message.chat_id == chat_id]

    def get_fault(self, chat_id: int) -> ChatFault:
        latest_faults = {fault.chat_id: fault for fault in self.faults.read_all()}
        return latest_faults.get(chat_id, ChatFault(chat_id=chat_id))

    def clear(self) -> None:
        self.messages.clear()
        self.faults.clear()
