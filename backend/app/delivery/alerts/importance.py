"""Which strong reads alert at the Important level."""

from app.domain.market_state.weights import is_thin_news
from app.domain.reads.models import Read, TriggerType


def is_important_read(read: Read) -> bool:
    return (
        read.trigger_type == TriggerType.HEADLINE
        and not read.is_repeat
        and not is_thin_news(read.total_weight)
    )
