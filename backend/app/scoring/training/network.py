"""The network in PyTorch, and its export to the weights that `model/network.py` runs."""

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from app.scoring.lexicon.files import calculate_lexicon_checksum
from app.scoring.model.features import MAX_WORD_COUNT
from app.scoring.model.network import DISTANCE_INDICES
from app.scoring.model.prediction import OUTPUT_COUNT
from app.scoring.model.weights import FloatArray, LayerWeights, Weights
from app.scoring.training.vocabulary import VECTOR_WIDTH, Vocabulary

HEAD_COUNT = 4
HIDDEN_WIDTH = 128
EMBEDDING_DEVIATION = 0.05


class TrainableNetwork(nn.Module):
    def __init__(self, vocabulary: Vocabulary, width: int, unit_count: int, dropout: float) -> None:
        super().__init__()
        self.feature_indices = vocabulary.indices
        self.vectors = torch.from_numpy(vocabulary.vectors)
        self.projection = nn.Linear(VECTOR_WIDTH, width, bias=False)
        # The last row is a constant zero, which every untrained feature uses.
        self.embeddings = nn.EmbeddingBag(
            vocabulary.trained_count + 1, width, mode="sum", padding_idx=vocabulary.trained_count
        )
        nn.init.normal_(self.embeddings.weight[:-1], std=EMBEDDING_DEVIATION)
        self.lstm = nn.LSTM(width, unit_count, bidirectional=True)
        self.attention_input = nn.Linear(2 * unit_count, 3 * width)
        self.attention_distances = nn.Parameter(torch.zeros(HEAD_COUNT, 2 * MAX_WORD_COUNT))
        self.attention_output = nn.Linear(width, 2 * unit_count)
        self.pooling = nn.Linear(2 * unit_count, 1, bias=False)
        self.hidden = nn.Linear(4 * unit_count, HIDDEN_WIDTH)
        self.output = nn.Linear(HIDDEN_WIDTH, OUTPUT_COUNT)
        self.dropout = nn.Dropout(dropout)
        # Only `calculate_language_loss` uses these two, so they are not exported.
        self.context_projection = nn.Linear(unit_count, HIDDEN_WIDTH)
        self.word_projection = nn.Linear(VECTOR_WIDTH, HIDDEN_WIDTH, bias=False)

    def embed_features(self, features: Tensor) -> Tensor:
        """Sum the embeddings along the last axis of `features`, whose first entry is the word."""
        trained = features.clamp(max=self.embeddings.padding_idx).flatten(end_dim=-2)
        embeddings = self.embeddings(trained).unflatten(0, features.shape[:-1])
        return embeddings + self.projection(self.vectors[features[..., 0]])

    def run_lstm(self, embeddings: Tensor) -> Tensor:
        """Return the states of `embeddings`. Both have the shape (word, row, width)."""
        # One dropout mask serves all words of a row.
        states, _ = self.lstm(embeddings * self.dropout(torch.ones_like(embeddings[0])))
        return states

    def classify_states(self, states: Tensor) -> Tensor:
        """Return the logits of each row of the LSTM's `states`."""
        states = states + self._attend_words(states)
        word_shares = self.pooling(states).softmax(dim=0)
        pooled = torch.cat([states.max(dim=0).values, (word_shares * states).sum(dim=0)], dim=1)
        return self.output(self.hidden(self.dropout(pooled)).relu())

    def calculate_language_loss(self, states: Tensor, words: Tensor) -> Tensor:
        """Return the loss of predicting each direction's next word, among those of the batch."""
        candidates, targets = words.unique(return_inverse=True)
        forward, backward = states.chunk(2, dim=-1)
        contexts = self.context_projection(torch.cat([forward[:-1], backward[1:]]))
        logits = contexts.flatten(end_dim=1) @ self.word_projection(self.vectors[candidates]).T
        return functional.cross_entropy(logits, torch.cat([targets[1:], targets[:-1]]).flatten())

    def export_weights(self) -> Weights:
        all_features = torch.arange(len(self.feature_indices))[:, None]
        layers = LayerWeights(
            lstm_input=self._export_lstm("weight_ih"),
            lstm_recurrent=self._export_lstm("weight_hh"),
            lstm_bias=self._export_lstm("bias_ih") + self._export_lstm("bias_hh"),
            attention_input=_to_array(self.attention_input.weight.T),
            attention_input_bias=_to_array(self.attention_input.bias),
            attention_distances=_to_array(self.attention_distances),
            attention_output=_to_array(self.attention_output.weight.T),
            attention_output_bias=_to_array(self.attention_output.bias),
            pooling=_to_array(self.pooling.weight[0]),
            hidden=_to_array(self.hidden.weight.T),
            hidden_bias=_to_array(self.hidden.bias),
            output=_to_array(self.output.weight.T),
            output_bias=_to_array(self.output.bias),
        )
        embeddings = _to_array(self.embed_features(all_features))
        return Weights(calculate_lexicon_checksum(), self.feature_indices, embeddings, layers)

    def _attend_words(self, states: Tensor) -> Tensor:
        word_count, row_count, _ = states.shape
        by_head = self.attention_input(states).view(word_count, row_count, 3, HEAD_COUNT, -1)
        queries, keys, values = by_head.permute(2, 1, 3, 0, 4)
        logits = queries @ keys.transpose(-1, -2) / queries.shape[-1] ** 0.5
        logits = logits + self.attention_distances[:, DISTANCE_INDICES[:word_count, :word_count]]
        attended = logits.softmax(dim=-1) @ values
        return self.attention_output(attended.permute(2, 0, 1, 3).flatten(start_dim=2))

    def _export_lstm(self, name: str) -> FloatArray:
        directions = (getattr(self.lstm, f"{name}_l0{suffix}") for suffix in ("", "_reverse"))
        return np.stack([_arrange_gates(parameter) for parameter in directions])


def _arrange_gates(parameter: Tensor) -> FloatArray:
    """Convert PyTorch's layout to that of `LayerWeights`, with the gates halved."""
    input_gate, forget_gate, cell, output_gate = parameter.reshape(len(parameter), -1).chunk(4)
    return _to_array(torch.cat([cell, input_gate / 2, forget_gate / 2, output_gate / 2]).T)


def _to_array(tensor: Tensor) -> FloatArray:
    return np.ascontiguousarray(tensor.detach().numpy(), dtype=np.float32)
