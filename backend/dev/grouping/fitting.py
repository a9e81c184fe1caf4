"""The training loop. This module needs PyTorch, which the server does not install."""

import numpy as np
import torch
from numpy.typing import NDArray
from torch.nn import functional

from app.domain.events.pair_inputs import PADDING_INDEX
from app.domain.events.pair_network import PairNetwork
from app.scoring.training.vocabulary import Vocabulary
from dev.grouping.examples import Examples
from dev.grouping.network import TrainablePairNetwork

# The share of the written pairs that each epoch draws. It uses every recorded pair.
WRITTEN_SHARES = (0.7, 0.7, 0.5, 0.3)
BATCH_SIZE = 256
LEARNING_RATE = 3e-3
WEIGHT_DECAY = 0.05
MAX_GRADIENT_NORM = 1.0
# For the joint head and the token head.
LOSS_WEIGHTS = (1.0, 0.3)


def fit_network(
    examples: Examples, recorded_count: int, vocabulary: Vocabulary, seed: int
) -> PairNetwork:
    """Train on one core. The first `recorded_count` examples are recorded, and the rest written."""
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(seed)
    features, *token_arrays = map(torch.from_numpy, examples.inputs)
    targets = torch.from_numpy(examples.targets)
    is_written = np.arange(len(targets)) >= recorded_count
    lengths = (examples.inputs.word_indexes != PADDING_INDEX).sum(axis=2).max(axis=1)
    batches = _list_batches(lengths, is_written, np.random.default_rng(seed))
    network = TrainablePairNetwork(vocabulary, features[:recorded_count])
    optimizer = torch.optim.AdamW(network.parameters(), weight_decay=WEIGHT_DECAY, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer,
        LEARNING_RATE,
        total_steps=len(batches),
        pct_start=0.1,
        anneal_strategy="linear",
        cycle_momentum=False,
    )
    for rows in batches:
        tokens = [array[rows, :, : lengths[rows].max()] for array in token_arrays]
        logits = network(features[rows], *tokens, torch.from_numpy(is_written[rows]))
        losses = functional.binary_cross_entropy_with_logits(
            logits, targets[rows, None].expand_as(logits), reduction="none"
        )
        optimizer.zero_grad()
        (losses.mean(dim=0) @ torch.tensor(LOSS_WEIGHTS)).backward()
        torch.nn.utils.clip_grad_norm_(network.parameters(), MAX_GRADIENT_NORM)
        optimizer.step()
        schedule.step()
    return network.export_network()


def _list_batches(
    lengths: NDArray[np.int_], is_written: NDArray[np.bool_], generator: np.random.Generator
) -> list[NDArray[np.intp]]:
    """Return the rows of every epoch's batches. A batch holds pairs of similar length."""
    batches = []
    for written_share in WRITTEN_SHARES:
        rows = np.flatnonzero(~is_written | (generator.random(len(lengths)) < written_share))
        rows = rows[np.argsort(lengths[rows] + 3 * generator.random(len(rows)))]
        epoch_batches = np.array_split(rows, len(rows) // BATCH_SIZE)
        batches += [epoch_batches[index] for index in generator.permutation(len(epoch_batches))]
    return batches
