"""Writes a checkpoint's averaged weights and the vocabulary into the reader's model directory."""

import argparse
import json
import re
from pathlib import Path

import torch
from torch.optim.swa_utils import AveragedModel

from charset import CLASSES, KANJI
from corpus import load_common_words, load_curriculum_phrases
from model import LINE_HEIGHT, LineRecognizer

MODEL_DIRECTORY = Path(__file__).parent.parent / 'Pintoku-Backend/generation/reader/models'
OUTPUT_NAMES = [
    'classProbabilities',
    'kanjiFrames',
    'kanjiProbabilities',
    'kanjiIndexes',
    'handwritingProbabilities',
]


def list_pairs(words):
    return {pair for word in words for pair in re.findall('(?=([ぁ-ヶー一-龠]{2}))', word)}


def build_vocabulary():
    _, katakana_words, kanji_groups = load_common_words()
    math_pairs = list_pairs(load_curriculum_phrases())
    common_pairs = (
        list_pairs({word for group in [katakana_words, *kanji_groups] for word in group}) - math_pairs
    )
    return {
        'classes': CLASSES,
        'kanji': KANJI,
        'mathPairs': ''.join(sorted(math_pairs)),
        'commonPairs': ''.join(sorted(common_pairs)),
    }


def export_model(checkpoint_path, output_directory):
    averaged_model = AveragedModel(LineRecognizer())
    averaged_model.load_state_dict(torch.load(checkpoint_path)['averaged_model'])
    output_directory.mkdir(parents=True, exist_ok=True)
    torch.onnx.export(
        averaged_model.module.eval(),
        torch.zeros(1, 1, LINE_HEIGHT, 320),
        output_directory / 'recognizer.onnx',
        input_names=['ink'],
        output_names=OUTPUT_NAMES,
        opset_version=17,
        dynamo=False,
        dynamic_axes={
            'ink': {3: 'width'},
            **{name: {0 if 'kanji' in name else 1: f'{name}Length'} for name in OUTPUT_NAMES},
        },
    )
    vocabulary = json.dumps(build_vocabulary(), ensure_ascii=False, indent=2)
    (output_directory / 'vocabulary.json').write_text(vocabulary + '\n')


if __name__ == '__main__':
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument('checkpoint_path', type=Path)
    parser.add_argument('--output-directory', type=Path, default=MODEL_DIRECTORY)
    arguments = parser.parse_args()
    export_model(arguments.checkpoint_path, arguments.output_directory)
