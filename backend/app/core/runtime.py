"""Interpreter settings for the API and the workers."""

import gc
import sys

# After each query a thread waits this long for the GIL while another computes; the default is 5 ms.
THREAD_SWITCH_INTERVAL_SECONDS = 0.001


def tune_interpreter() -> None:
    """Call after the imports, whose objects later collections then skip."""
    gc.freeze()
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)
