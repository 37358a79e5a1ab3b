"""The line recognizer: a small convolutional network with a CTC output."""

import torch
from torch import nn

from charset import ANY_KANJI, CLASSES, IDENTITY_INDEXES

LINE_HEIGHT = 40
FRAME_WIDTH = 4
CHANNEL_COUNT = 192


def create_convolution(input_count, output_count, kernel_size=3, stride=1, padding=1, dilation=1):
    return nn.Sequential(
        nn.Conv2d(input_count, output_count, kernel_size, stride, padding, dilation, bias=False),
        nn.BatchNorm2d(output_count),
        nn.ReLU(inplace=True),
    )


class LineRecognizer(nn.Module):
    def __init__(self):
        super().__init__()
        self.backbone = nn.Sequential(
            create_convolution(1, 24, 5, stride=2, padding=2),
            create_convolution(24, 48, stride=2),
            create_convolution(48, 48),
            create_convolution(48, 80, stride=(2, 1)),
            create_convolution(80, 128, padding=(0, 1)),
            create_convolution(128, CHANNEL_COUNT, padding=(0, 1)),
        )
        self.context_layers = nn.ModuleList(
            create_convolution(
                CHANNEL_COUNT, CHANNEL_COUNT, (1, 3), padding=(0, dilation), dilation=(1, dilation)
            )
            for dilation in (2, 4, 7, 1)
        )
        self.class_head = nn.Linear(CHANNEL_COUNT, len(CLASSES))
        self.identity_head = nn.Linear(CHANNEL_COUNT, len(IDENTITY_INDEXES))
        self.handwriting_head = nn.Linear(CHANNEL_COUNT, 1)
        self.normalization = nn.BatchNorm2d(CHANNEL_COUNT)

    def extract_features(self, ink):
        """Maps (batch, 1, LINE_HEIGHT, width) to (batch, width / FRAME_WIDTH, CHANNEL_COUNT)."""
        features = self.backbone(ink)
        for layer in self.context_layers:
            features = features + layer(features)
        return self.normalization(features)[:, :, 0].transpose(1, 2)

    def forward(self, ink):
        features = self.extract_features(ink)
        class_probabilities = self.class_head(features).softmax(-1)
        # The identity head is a third of the work, so it runs only where there may be a kanji.
        # The likeliest frame is always included, because ONNX Runtime's TopK fails on no rows.
        kanji_presence = class_probabilities[0, :, CLASSES.index(ANY_KANJI)]
        kanji_frames = (kanji_presence >= kanji_presence.max().clamp(max=5e-5)).nonzero()[:, 0]
        kanji = self.identity_head(features[0, kanji_frames])[:, len(CLASSES) :].softmax(-1)
        kanji_probabilities, kanji_indexes = kanji.topk(4)
        return (
            class_probabilities,
            kanji_frames.to(torch.int32),
            kanji_probabilities,
            kanji_indexes.to(torch.int32),
            self.handwriting_head(features).sigmoid(),
        )
