"""Writes a checkpoint's averaged weights and the charset into the reader's model directory."""

import argparse
import json
from pathlib import Path

import torch
from torch.optim.swa_utils import AveragedModel

from charset import CLASSES, KANJI
from model import LINE_HEIGHT, LineRecognizer

MODEL_DIRECTORY = Path(__file__).parent.parent / 'Pintoku-Backend/generation/reader/models'
OUTPUT_NAMES = ['classProbabilities', 'kanjiProbabilities', 'kanjiIndexes', 'handwritingProbabilities']


def export_model(checkpoint_path, output_directory):
    averaged_model = AveragedModel(LineRecognizer())
    averaged_model.load_state_dict(torch.load(checkpoint_path)['averaged_model'])
    output_directory.mkdir(parents=True, exist_ok=True)
    torch.onnx.export(
        averaged_model.module.eval(), torch.zeros(1, 1, LINE_HEIGHT, 320), output_directory / 'recognizer.onnx',
        input_names=['ink'], output_names=OUTPUT_NAMES, opset_version=17, dynamo=False,
        dynamic_axes={'ink': {3: 'width'}, **{name: {1: 'frameCount'} for name in OUTPUT_NAMES}})
    charset = json.dumps({'classes': CLASSES, 'kanji': KANJI}, ensure_ascii=False, indent=2)
    (output_directory / 'charset.json').write_text(charset + '\n')


if __name__ == '__main__':
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument('checkpoint_path', type=Path)
    parser.add_argument('--output-directory', type=Path, default=MODEL_DIRECTORY)
    arguments = parser.parse_args()
    export_model(arguments.checkpoint_path, arguments.output_directory)
