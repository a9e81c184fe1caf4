"""A PostgreSQL connection that times out when the server stops responding.

libpq has no read timeout, and TCP keepalives miss a proxy that acknowledges and does not forward.
"""

from typing import Any, TypeVar

import psycopg
from psycopg.abc import PQGen

PING_TIMEOUT_SECONDS = 2.0
REPLY_TIMEOUT_SECONDS = 30.0

Result = TypeVar("Result")


class BoundedConnection(psycopg.Connection):
    def wait(self, gen: PQGen[Result], *arguments: Any, **options: Any) -> Result:
        """psycopg runs every exchange with the server through this method."""
        # Only the pool's ping at checkout runs outside a transaction.
        timeout = PING_TIMEOUT_SECONDS if self.autocommit else REPLY_TIMEOUT_SECONDS
        options.setdefault("timeout", timeout)
        try:
            return super().wait(gen, *arguments, **options)
        except psycopg.OperationalError:
            if self.info.transaction_status == psycopg.pq.TransactionStatus.ACTIVE:
                # The reply is still outstanding. The pool discards a closed connection.
                self.close()
            raise
