"""Smooth pseudo-random curves that are the same in every process."""

from functools import lru_cache
from hashlib import blake2b


@lru_cache(maxsize=100_000)
def _get_lattice_value(seed: str, index: int) -> float:
    digest = blake2b(f"{seed}:{index}".encode(), digest_size=4).digest()
    return int.from_bytes(digest) / 2**31 - 1


def calculate_noise(seed: str, position: float) -> float:
    """Return a value from -1 to 1 that moves linearly between whole positions."""
    index, fraction = divmod(position, 1)
    left, right = (_get_lattice_value(seed, int(index) + step) for step in (0, 1))
    return left + (right - left) * fraction
