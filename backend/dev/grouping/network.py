"""The pair network in PyTorch, and its export to the `PairNetwork` that the server runs."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from app.domain.events.pair_inputs import (
    COUNT_COLUMN,
    NAME_COLUMN,
    PADDING_INDEX,
    RARITY_COLUMN,
    TOKEN_FEATURE_COUNT,
    UNKNOWN_INDEX,
)
from app.domain.events.pair_network import SUM_DIVISOR, PairNetwork
from app.domain.events.tokens import MAX_TOKEN_COUNT
from app.scoring.model.weights import FloatArray
from app.scoring.training.vocabulary import Vocabulary

WIDTH = 64
HIDDEN_WIDTH = 96
SCALAR_COUNT = 5
DROPOUT = 0.15
# Names are hidden more often, since the next month's stories have others.
WORD_DROPOUT = 0.15
NAME_DROPOUT = 0.45
INITIAL_ALIGNMENT = (3.0, 4.0, 2.0)
INITIAL_DEVIATION = 0.05
INITIAL_PROJECTION_SCALE = 0.7
# Keeps a rare binary feature from being scaled up.
MIN_FEATURE_DEVIATION = 0.1


class TrainablePairNetwork(nn.Module):
    def __init__(self, vocabulary: Vocabulary, features: Tensor) -> None:
        """`features` are those of the training pairs, by which the inputs are standardized."""
        super().__init__()
        self.feature_means = features.mean(dim=0)
        self.feature_scales = 1 / (features.std(dim=0) + MIN_FEATURE_DEVIATION)
        self.vectors = torch.from_numpy(vocabulary.vectors)
        *_, components = torch.linalg.svd(
            self.vectors[: vocabulary.trained_count], full_matrices=False
        )
        self.projection = nn.Parameter(INITIAL_PROJECTION_SCALE * components[:WIDTH].T.contiguous())
        # The last row is a constant zero, which every untrained word uses.
        self.embeddings = nn.Embedding(vocabulary.trained_count + 1, WIDTH, padding_idx=-1)
        nn.init.normal_(self.embeddings.weight[:-1], std=INITIAL_DEVIATION)
        self.positions = nn.Parameter(INITIAL_DEVIATION * torch.randn(MAX_TOKEN_COUNT, WIDTH))
        self.alignment = nn.Parameter(torch.tensor(INITIAL_ALIGNMENT))
        self.token_input = nn.Linear(TOKEN_FEATURE_COUNT, WIDTH)
        self.convolution = nn.Linear(3 * WIDTH, WIDTH)
        self.comparison = nn.Linear(3 * WIDTH + SCALAR_COUNT, WIDTH)
        # One more input marks a written pair, whose features differ. It is not exported.
        self.feature_input = nn.Linear(features.shape[1] + 1, WIDTH)
        self.hidden = nn.Linear(5 * WIDTH, HIDDEN_WIDTH)
        self.output = nn.Linear(HIDDEN_WIDTH, 1)
        # A head on the tokens alone keeps the features from doing all the work. It is not exported.
        self.token_output = nn.Linear(4 * WIDTH, 1)
        self.dropout = nn.Dropout(DROPOUT)

    def forward(
        self,
        features: Tensor,
        word_indexes: Tensor,
        stem_ids: Tensor,
        token_features: Tensor,
        is_written: Tensor,
    ) -> Tensor:
        """Return the logits of the joint head and the token head, one column each."""
        comparisons = self._compare_tokens(word_indexes, stem_ids, token_features)
        pooled = torch.cat([comparisons.amax(dim=2), comparisons.sum(dim=2) / SUM_DIVISOR], dim=2)
        standardized = (features - self.feature_means) * self.feature_scales
        inputs = torch.cat([standardized, is_written[:, None]], dim=1)
        joint = self.dropout(torch.cat([self.feature_input(inputs).relu(), pooled.flatten(1)], 1))
        logits = self.output(self.hidden(joint).relu())
        return torch.cat([logits, self.token_output(joint[:, WIDTH:])], dim=1)

    def export_network(self) -> PairNetwork:
        # The exported layer includes the standardization.
        feature_weight = self.feature_input.weight[:, :-1] * self.feature_scales
        feature_bias = self.feature_input.bias - feature_weight @ self.feature_means
        return PairNetwork(
            embeddings=self._embed_words(torch.arange(len(self.vectors))).detach().numpy(),
            positions=self.positions.detach().numpy(),
            alignment=self.alignment.detach().numpy(),
            token_input=_join_layer(*self.token_input.parameters()),
            convolution=_join_layer(*self.convolution.parameters()),
            comparison=_join_layer(*self.comparison.parameters()),
            feature_input=_join_layer(feature_weight, feature_bias),
            hidden=_join_layer(*self.hidden.parameters()),
            output=_join_layer(*self.output.parameters()),
        )

    def _embed_words(self, word_indexes: Tensor) -> Tensor:
        words, inverse = word_indexes.unique(return_inverse=True)
        trained = self.embeddings(words.clamp(max=self.embeddings.padding_idx))
        return functional.embedding(inverse, self.vectors[words] @ self.projection + trained)

    def _compare_tokens(
        self, word_indexes: Tensor, stem_ids: Tensor, token_features: Tensor
    ) -> Tensor:
        mask = (word_indexes != PADDING_INDEX)[..., None]
        other_mask = mask.flip(1).mT
        if self.training:
            dropout = torch.where(token_features[..., NAME_COLUMN] > 0, NAME_DROPOUT, WORD_DROPOUT)
            word_indexes = word_indexes.masked_fill(dropout.bernoulli().bool(), UNKNOWN_INDEX)
        embeddings = self._embed_words(word_indexes)
        states = self._encode_tokens(embeddings, token_features, mask)
        units = functional.normalize(embeddings, dim=3)
        cosines = (units @ units.flip(1).mT) * other_mask
        matches = (stem_ids[..., None] == stem_ids.flip(1)[:, :, None]) & (stem_ids[..., None] > 0)
        match_weight, cosine_weight, unaligned_logit = self.alignment
        shares = (match_weight * matches + cosine_weight * cosines).exp() * other_mask
        shares = shares / (shares.sum(dim=3, keepdim=True) + unaligned_logit.exp())
        aligned = shares @ states.flip(1)
        is_matched = matches.any(dim=3)
        rarities, counts = token_features[..., RARITY_COLUMN], token_features[..., COUNT_COLUMN]
        scalars = [
            is_matched,
            cosines.amax(dim=3).relu(),
            rarities * is_matched,
            rarities * ~is_matched,
            counts * is_matched,
        ]
        parts = [states, aligned, states * aligned, torch.stack(scalars, dim=3)]
        return self.comparison(torch.cat(parts, dim=3)).relu() * mask

    def _encode_tokens(self, embeddings: Tensor, token_features: Tensor, mask: Tensor) -> Tensor:
        positions = self.positions[: embeddings.shape[2]]
        states = (embeddings + positions + self.token_input(token_features)) * mask
        # One dropout mask serves all tokens of a title.
        states = states * self.dropout(torch.ones_like(states[:, :, :1]))
        padded = functional.pad(states, (0, 0, 1, 1))
        windows = torch.cat([padded[:, :, :-2], states, padded[:, :, 2:]], dim=3)
        return (states + self.convolution(windows).relu()) * mask


def _join_layer(weight: Tensor, bias: Tensor) -> FloatArray:
    array: FloatArray = torch.cat([weight.T, bias[None]]).detach().numpy()
    return array
