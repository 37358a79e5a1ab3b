"""Trains the tutor's label classifier and subject embeddings from the output of exportFeatures.ts."""

import argparse
import base64
import json
import random
from collections import Counter, defaultdict
from pathlib import Path

import torch
from torch import nn
from torch.nn import functional

WEIGHTS_PATH = Path(__file__).parents[2] / 'Pintoku-Engine/tutor/model/weights.json'
FEATURE_DROPOUT = 0.55

CLASSIFIER_RANK = 32
CLASSIFIER_STEP_COUNT = 12000
CLASSIFIER_BATCH_SIZE = 128
# A message with one of these labels keeps it when a harmless message is appended.
DOMINANT_LABELS = ['danger', 'discouragement', 'personal']
# One of these features has to weigh against dozens of n-grams.
SUMMARY_PREFIXES = ('list:', 'class:', 'shown:', 'term:')
SUMMARY_WEIGHT = 3

SUBJECT_DIMENSION = 80
SUBJECT_STEP_COUNT = 5000
SUBJECT_UNITS_PER_STEP = 4
WORDINGS_PER_QUESTION = 6
SIMILARITY_SCALE = 12


class FeatureTable(nn.Module):
    """Sums one trainable row for each feature of a text."""

    def __init__(self, feature_lists, dimension, min_feature_count):
        super().__init__()
        counts = Counter(feature for features in feature_lists for feature in features)
        self.features = sorted(feature for feature, count in counts.items() if count >= min_feature_count)
        self.indices = {feature: index for index, feature in enumerate(self.features)}
        self.weights = torch.tensor(
            [SUMMARY_WEIGHT if feature.startswith(SUMMARY_PREFIXES) else 1.0 for feature in self.features]
        )
        self.rows = nn.EmbeddingBag(len(self.features), dimension, mode='sum', sparse=True)
        nn.init.normal_(self.rows.weight, std=0.02)

    def encode_features(self, features):
        return torch.tensor([self.indices[feature] for feature in features if feature in self.indices])

    def forward(self, texts):
        indices = torch.cat(texts)
        is_kept = torch.rand(len(indices)) >= (FEATURE_DROPOUT if self.training else 0)
        lengths = torch.tensor([len(text) for text in texts])
        kept_counts = torch.bincount(torch.repeat_interleave(lengths)[is_kept], minlength=len(texts))
        kept_indices = indices[is_kept]
        sums = self.rows(kept_indices, kept_counts.cumsum(0) - kept_counts, self.weights[kept_indices])
        return sums / (1 - FEATURE_DROPOUT) / lengths[:, None].sqrt()

    def get_rows(self):
        return self.rows.weight * self.weights[:, None]


def quantize_table(keys, rows):
    scale = rows.abs().max().item() / 127
    return {
        'keys': keys,
        'dimension': rows.shape[1],
        'scale': scale,
        'rows': base64.b64encode((rows / scale).round().to(torch.int8).numpy()).decode(),
    }


def minimize_loss(compute_loss, optimizers, step_count):
    schedulers = [torch.optim.lr_scheduler.LinearLR(optimizer, 1, 0, step_count) for optimizer in optimizers]
    for _ in range(step_count):
        compute_loss().backward()
        for optimizer, scheduler in zip(optimizers, schedulers):
            optimizer.step()
            optimizer.zero_grad()
            scheduler.step()


def train_classifier(labels, messages, questions):
    examples = messages + [
        {**example, 'label': question['label']} for question in questions for example in question['examples']
    ]
    # Counting the messages three times keeps their rare words, on which screening depends.
    table = FeatureTable([example['features'] for example in examples + messages * 2], CLASSIFIER_RANK, 9)
    head = nn.Linear(CLASSIFIER_RANK, len(labels))
    texts = [table.encode_features(example['features']) for example in examples]
    # The questions' examples are most of the data.
    sampling_weights = torch.where(torch.arange(len(examples)) < len(messages), 1.0, 0.3)

    def augment_text(index):
        is_extensible = examples[index]['label'] in DOMINANT_LABELS or index >= len(messages)
        if is_extensible and random.random() < 0.2:
            return torch.cat([texts[index], texts[random.randrange(len(messages), len(texts))]]).unique()
        return texts[index]

    def compute_loss():
        batch = torch.multinomial(sampling_weights, CLASSIFIER_BATCH_SIZE, replacement=True).tolist()
        targets = torch.tensor([labels.index(examples[index]['label']) for index in batch])
        log_probabilities = head(table([augment_text(index) for index in batch])).log_softmax(1)
        label_losses = functional.nll_loss(log_probabilities, targets, reduction='none')
        harmless_losses = -log_probabilities[:, labels.index('reason') :].logsumexp(1)
        # A question's label fits its examples only roughly, so they mainly teach what is harmless.
        label_shares = torch.where(torch.tensor(batch) < len(messages), 1.0, 0.2)
        return torch.lerp(harmless_losses, label_losses, label_shares).mean()

    optimizers = [
        torch.optim.Adagrad(table.parameters(), 0.1),
        torch.optim.AdamW(head.parameters(), 0.002),
    ]
    minimize_loss(compute_loss, optimizers, CLASSIFIER_STEP_COUNT)
    return {**quantize_table(table.features, table.get_rows() @ head.weight.T), 'biases': head.bias.tolist()}


def train_subjects(questions):
    """Moves each wording towards the mean of its question's other wordings, away from the unit's other questions."""
    wordings = [
        [text['spellings'] for text in [*question['examples'], question['reply']]] for question in questions
    ]
    table = FeatureTable(
        [{feature for spelling in text for feature in spelling} for texts in wordings for text in texts],
        SUBJECT_DIMENSION,
        14,
    )
    encoded_wordings = [
        [[table.encode_features(spelling) for spelling in text] for text in texts] for texts in wordings
    ]
    unit_questions = defaultdict(list)
    for index, question in enumerate(questions):
        for unit_id in question['unitIds']:
            unit_questions[unit_id].append(index)

    def compute_loss():
        units = random.sample(list(unit_questions.values()), SUBJECT_UNITS_PER_STEP)
        batch = [
            random.sample(encoded_wordings[index], WORDINGS_PER_QUESTION)
            for index in {index for unit in units for index in unit}
        ]
        targets = torch.repeat_interleave(torch.tensor([len(texts) for texts in batch]))
        vectors = functional.normalize(table([random.choice(text) for texts in batch for text in texts]))
        sums = torch.zeros(len(batch), SUBJECT_DIMENSION).index_add(0, targets, vectors)
        own_similarities = (vectors * functional.normalize(sums[targets] - vectors)).sum(1, keepdim=True)
        similarities = (vectors @ functional.normalize(sums).T).scatter(1, targets[:, None], own_similarities)
        return functional.cross_entropy(SIMILARITY_SCALE * similarities, targets)

    minimize_loss(compute_loss, [torch.optim.Adagrad(table.parameters(), 0.03)], SUBJECT_STEP_COUNT)
    table.eval()
    question_vectors = torch.stack(
        [
            functional.normalize(table([spelling for text in texts for spelling in text])).sum(0)
            for texts in encoded_wordings
        ]
    )
    return {
        'subjects': quantize_table(table.features, table.get_rows()),
        'questions': quantize_table(
            [question['id'] for question in questions], functional.normalize(question_vectors)
        ),
    }


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument('features_path', type=Path)
    data = json.loads(parser.parse_args().features_path.read_text())
    random.seed(0)
    torch.manual_seed(0)
    weights = {'labels': train_classifier(**data), **train_subjects(data['questions'])}
    WEIGHTS_PATH.write_text(json.dumps(weights, ensure_ascii=False, separators=(',', ':')))


if __name__ == '__main__':
    main()
