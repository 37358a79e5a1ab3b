"""Packs synthetic lines side by side into fixed-size training batches."""

from dataclasses import replace
from random import random

import numpy as np
import torch

from corpus import sample_line
from defects import degrade_line, resample_line
from model import LINE_HEIGHT
from typesetting import Typesetter, is_japanese

ROW_WIDTH = 1280
# Kanji and voicing marks become illegible at a blur that digits survive.
JAPANESE_SEVERITY = 0.55


def generate_line():
    line = Typesetter(sample_line())
    pixels, centers = resample_line(line)
    has_japanese = any(is_japanese(label.character) for label in line.labels)
    severity = JAPANESE_SEVERITY * random() ** 1.5 if has_japanese else random() ** 1.2
    labels = [replace(label, center_x=center) for label, center in zip(line.labels, centers)]
    return degrade_line(pixels, severity), labels


def generate_row():
    row = np.zeros((LINE_HEIGHT, ROW_WIDTH), np.float32)
    row_labels = []
    x = 0
    while x < ROW_WIDTH - 60:
        pixels, labels = generate_line()
        width = min(pixels.shape[1], ROW_WIDTH - x)
        row[:, x : x + width] = pixels[:, :width]
        row_labels += [
            replace(label, center_x=label.center_x + x) for label in labels if 0 < label.center_x < width - 2
        ]
        x += width
    return row, row_labels


def generate_batch(row_count):
    rows, labels = zip(*(generate_row() for _ in range(row_count)))
    return torch.from_numpy(np.stack(rows))[:, None], labels
