"""Interpreter settings for the API, the workers and the replay."""

import gc
import sys

# After each query a thread waits this long for the GIL while another computes; the default is 5 ms.
THREAD_SWITCH_INTERVAL_SECONDS = 0.001
GC_ALLOCATION_THRESHOLD = 100_000


def tune_interpreter() -> None:
    """Call after the imports, whose objects later collections then skip."""
    gc.freeze()
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)


def raise_gc_threshold() -> None:
    """For batch work, whose temporary objects would cause full collections at the default, 700."""
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
