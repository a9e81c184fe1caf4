"""The training loop. This module needs PyTorch, which the server does not install."""

import random
from collections import defaultdict
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from typing import NamedTuple

import torch
from torch import Tensor
from torch.nn import functional

from app.scoring.model.features import WordFeatures
from app.scoring.model.prediction import GENRE_OUTPUTS, MARK_OUTPUTS, Genre, Mark
from app.scoring.model.weights import Weights
from app.scoring.training.network import TrainableNetwork
from app.scoring.training.samples import Sample
from app.scoring.training.vocabulary import Vocabulary

BATCH_SIZE = 64
MAX_GRADIENT_NORM = 2.0
MISSING_LABEL = -1
AUXILIARY_LOSS_WEIGHT = 0.3
# The probability of hiding each feature, so that the network relies on none alone.
WORD_DROPOUT = 0.1
IDENTITY_DROPOUT = 0.3


@dataclass(frozen=True, slots=True)
class Hyperparameters:
    width: int = 96
    unit_count: int = 96
    dropout: float = 0.2
    # The adversarial step, as a share of the length of a row's embeddings.
    perturbation: float = 0.04
    # In the first half of training the LSTM also predicts each next word, with this loss weight.
    language_weight: float = 0.3
    epoch_count: int = 8
    learning_rate: float = 4e-3
    weight_decay: float = 0.05


class Batch(NamedTuple):
    """Samples with the same number of words, so that none is padded."""

    features: Tensor
    marks: Tensor
    genres: Tensor
    sizes: Tensor


def fit_network(
    samples: Sequence[Sample],
    vocabulary: Vocabulary,
    settings: Hyperparameters,
    report_epoch: Callable[[int, float], None],
    seed: int,
) -> Weights:
    """Train a network on one core. `report_epoch` gets each epoch's mean loss."""
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(seed)
    generator = random.Random(seed)
    groups = _encode_samples(samples, vocabulary)
    network = TrainableNetwork(vocabulary, settings.width, settings.unit_count, settings.dropout)
    optimizer = torch.optim.AdamW(
        network.parameters(), weight_decay=settings.weight_decay, fused=True
    )
    batch_count = len(list(_split_batches(groups)))
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer,
        settings.learning_rate,
        total_steps=settings.epoch_count * batch_count,
        pct_start=0.1,
        anneal_strategy="linear",
        cycle_momentum=False,
    )
    for epoch in range(1, settings.epoch_count + 1):
        total_loss = 0.0
        language_weight = settings.language_weight if epoch <= settings.epoch_count / 2 else 0
        batches = list(_split_batches(groups))
        generator.shuffle(batches)
        for batch in batches:
            optimizer.zero_grad()
            total_loss += _accumulate_gradients(
                network, batch, settings.perturbation, language_weight
            )
            torch.nn.utils.clip_grad_norm_(network.parameters(), MAX_GRADIENT_NORM)
            optimizer.step()
            schedule.step()
        report_epoch(epoch, total_loss / batch_count)
    return network.export_weights()


def _encode_samples(samples: Sequence[Sample], vocabulary: Vocabulary) -> list[Batch]:
    """Return one batch for each sample length."""
    samples_by_length: dict[int, list[Sample]] = defaultdict(list)
    for sample in samples:
        samples_by_length[len(sample.features)].append(sample)
    return [_encode_group(group, vocabulary.indices) for group in samples_by_length.values()]


def _encode_group(samples: list[Sample], indices: dict[str, int]) -> Batch:
    features = [
        [[indices.get(feature, 0) for feature in word] for word in sample.features]
        for sample in samples
    ]
    genres = [list(Genre).index(row.genre) if row.genre else MISSING_LABEL for row in samples]
    sizes = [MISSING_LABEL if row.is_large is None else row.is_large for row in samples]
    return Batch(
        features=torch.tensor(features),
        marks=torch.tensor([[mark in sample.marks for mark in Mark] for sample in samples]),
        genres=torch.tensor(genres),
        sizes=torch.tensor(sizes, dtype=torch.float32),
    )


def _split_batches(groups: list[Batch]) -> Iterator[Batch]:
    for group in groups:
        row_count = len(group.features)
        for rows in torch.randperm(row_count).tensor_split(-(-row_count // BATCH_SIZE)):
            yield Batch(*(tensor[rows] for tensor in group))


def _accumulate_gradients(
    network: TrainableNetwork, batch: Batch, perturbation: float, language_weight: float
) -> float:
    """Train on `batch` as it is and with adversarial embeddings, and return the first loss."""
    embeddings = network.embed_features(_hide_features(batch.features).transpose(0, 1))
    inputs = embeddings.detach().requires_grad_()
    states = network.run_lstm(inputs)
    loss = _calculate_loss(network.classify_states(states), batch)
    language_loss = 0
    if language_weight and len(states) > 1:
        language_loss = network.calculate_language_loss(states, batch.features[..., 0].T)
    (loss + language_weight * language_loss).backward()
    direction = inputs.grad / inputs.grad.norm(dim=(0, 2), keepdim=True).clamp(min=1e-12)
    distance = perturbation * inputs.detach().norm(dim=(0, 2), keepdim=True)
    perturbed_states = network.run_lstm(inputs + distance * direction)
    _calculate_loss(network.classify_states(perturbed_states), batch).backward()
    embeddings.backward(inputs.grad)
    return float(loss.item())


def _hide_features(features: Tensor) -> Tensor:
    row_count, word_count, _ = features.shape
    is_hidden = torch.zeros_like(features, dtype=torch.bool)
    is_hidden[..., WordFeatures._fields.index("word")] = (
        torch.rand(row_count, word_count) < WORD_DROPOUT
    )
    is_hidden[..., WordFeatures._fields.index("identity")] = (
        torch.rand(row_count, 1) < IDENTITY_DROPOUT
    )
    return features.masked_fill(is_hidden, 0)


def _calculate_loss(logits: Tensor, batch: Batch) -> Tensor:
    mark_log_probabilities = logits[:, MARK_OUTPUTS].log_softmax(dim=1)
    mark_loss = -mark_log_probabilities.masked_fill(~batch.marks, -torch.inf).logsumexp(dim=1).sum()
    genre_loss = functional.cross_entropy(
        logits[:, GENRE_OUTPUTS], batch.genres, ignore_index=MISSING_LABEL, reduction="sum"
    )
    has_size = batch.sizes != MISSING_LABEL
    size_loss = functional.binary_cross_entropy_with_logits(
        logits[has_size, -1], batch.sizes[has_size], reduction="sum"
    )
    return (mark_loss + AUXILIARY_LOSS_WEIGHT * (genre_loss + size_loss)) / BATCH_SIZE
