"""The network in PyTorch, and its export to the weights that `model/network.py` runs."""

import numpy as np
import torch
from torch import Tensor, nn

from app.scoring.lexicon.files import calculate_lexicon_checksum
from app.scoring.model.prediction import OUTPUT_COUNT
from app.scoring.model.weights import FloatArray, LayerWeights, Weights
from app.scoring.training.vocabulary import Vocabulary

HEAD_WIDTH = 128
EMBEDDING_DEVIATION = 0.05


class TrainableNetwork(nn.Module):
    def __init__(
        self, vocabulary: Vocabulary, width: int, unit_count: int, layer_count: int, dropout: float
    ) -> None:
        super().__init__()
        self.feature_indices = vocabulary.indices
        self.vectors = torch.from_numpy(vocabulary.vectors)
        self.projection = nn.Linear(self.vectors.shape[1], width, bias=False)
        # The last row is a constant zero, which every untrained feature uses.
        self.embeddings = nn.EmbeddingBag(
            vocabulary.trained_count + 1, width, mode="sum", padding_idx=vocabulary.trained_count
        )
        nn.init.normal_(self.embeddings.weight[:-1], std=EMBEDDING_DEVIATION)
        self.layers = nn.ModuleList(
            nn.LSTM(2 * unit_count if index else width, unit_count, bidirectional=True)
            for index in range(layer_count)
        )
        self.attention = nn.Linear(2 * unit_count, 1, bias=False)
        self.hidden = nn.Linear(4 * unit_count, HEAD_WIDTH)
        self.output = nn.Linear(HEAD_WIDTH, OUTPUT_COUNT)
        self.dropout = nn.Dropout(dropout)

    def forward(self, states: Tensor) -> Tensor:
        """Return the logits of each row of embeddings `states`, of shape (word, row, width)."""
        for layer in self.layers:
            # One dropout mask serves all words of a row.
            states, _ = layer(states * self.dropout(torch.ones_like(states[0])))
        attention = self.attention(states).softmax(dim=0)
        pooled = torch.cat([states.max(dim=0).values, (attention * states).sum(dim=0)], dim=1)
        return self.output(self.hidden(self.dropout(pooled)).relu())

    def embed_features(self, features: Tensor) -> Tensor:
        """Sum the embeddings along the last axis of `features`, whose first entry is the word."""
        trained = features.clamp(max=self.embeddings.padding_idx).flatten(end_dim=-2)
        embeddings = self.embeddings(trained).unflatten(0, features.shape[:-1])
        return embeddings + self.projection(self.vectors[features[..., 0]])

    def export_weights(self) -> Weights:
        all_features = torch.arange(len(self.feature_indices))[:, None]
        return Weights(
            lexicon_checksum=calculate_lexicon_checksum(),
            feature_indices=self.feature_indices,
            embeddings=_to_array(self.embed_features(all_features)),
            layers=[_export_layer(layer) for layer in self.layers],
            attention=_to_array(self.attention.weight[0]),
            hidden=_to_array(self.hidden.weight.T),
            hidden_bias=_to_array(self.hidden.bias),
            output=_to_array(self.output.weight.T),
            output_bias=_to_array(self.output.bias),
        )


def _export_layer(layer: nn.LSTM) -> LayerWeights:
    def stack_directions(name: str) -> FloatArray:
        directions = (getattr(layer, f"{name}_l0{suffix}") for suffix in ("", "_reverse"))
        return np.stack([_arrange_gates(parameter) for parameter in directions])

    return LayerWeights(
        input=stack_directions("weight_ih"),
        recurrent=stack_directions("weight_hh"),
        bias=stack_directions("bias_ih") + stack_directions("bias_hh"),
    )


def _arrange_gates(parameter: Tensor) -> FloatArray:
    """Convert PyTorch's layout to that of `LayerWeights`, with the gates halved."""
    input_gate, forget_gate, cell, output_gate = parameter.reshape(len(parameter), -1).chunk(4)
    return _to_array(torch.cat([cell, input_gate / 2, forget_gate / 2, output_gate / 2]).T)


def _to_array(tensor: Tensor) -> FloatArray:
    return np.ascontiguousarray(tensor.detach().numpy(), dtype=np.float32)
