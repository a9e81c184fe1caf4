import logging

import structlog
from structlog.typing import Processor


def configure_logging(level: str, renderer: Processor | None = None) -> None:
    """Write Heft's and its libraries' logs to stderr, as JSON lines unless `renderer` is given."""
    shared_processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=shared_processors,
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.format_exc_info,
                renderer or structlog.processors.JSONRenderer(),
            ],
        )
    )
    logging.basicConfig(level=level, handlers=[handler], force=True)
    logging.captureWarnings(True)
    # httpx logs request URLs, which hold the bot token and price API keys.
    # Celery logs two lines for each of several tasks a second.
    for logger_name in ("httpx", "celery", "alembic"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)
