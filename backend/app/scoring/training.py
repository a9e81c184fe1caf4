"""Trains the direction model. Needs the development dependency scikit-learn."""

import numpy as np
from sklearn.feature_extraction.text import CountVectorizer
from sklearn.linear_model import LogisticRegression

from app.scoring.classifier import Classifier
from app.scoring.datasets import Example
from app.scoring.evidence import get_features
from app.scoring.facts import extract_facts
from app.scoring.parser import parse_headline
from app.scoring.types import Direction

LABELS = {Direction.BULL: 1, Direction.NEUTRAL: 0, Direction.BEAR: -1}


def train_classifier(examples: list[Example]) -> Classifier:
    rows, labels = [], []
    for example in examples:
        headline = parse_headline(example.title)
        for subject in headline.subjects:
            asset = subject.term.entry.asset
            if asset and example.direction and example.symbol in asset.markets:
                rows.append(get_features(headline, subject, extract_facts(headline)))
                labels.append(LABELS[example.direction] * np.sign(asset.markets[example.symbol]))
                break
    vectorizer = CountVectorizer(analyzer=list, min_df=2)
    model = LogisticRegression(C=0.2, max_iter=300, fit_intercept=False)
    model.fit(vectorizer.fit_transform(rows), labels)
    features = vectorizer.get_feature_names_out()
    return Classifier({name: index for index, name in enumerate(features)}, model.coef_.T.copy())
