"""Interpreter settings for the API and the workers."""

import gc
import sys

# One event allocates a few short-lived objects per socket. Under the default first threshold of
# 700 they survive into the oldest generation, whose collections then stall every socket.
GC_THRESHOLDS = (25_000, 5, 5)
# After each query a thread waits this long for the GIL while another computes; the default is 5 ms.
THREAD_SWITCH_INTERVAL_SECONDS = 0.001


def tune_interpreter() -> None:
    """Call after the imports, whose objects later collections then skip."""
    gc.freeze()
    gc.set_threshold(*GC_THRESHOLDS)
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)
