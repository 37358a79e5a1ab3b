"""Trains the line recognizer on lines generated on the fly. Run it with torchrun."""

import argparse
import random
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import distributed
from torch.nn import functional
from torch.nn.utils import clip_grad_norm_, parameters_to_vector
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from charset import ANY_KANJI, CLASSES, IDENTITY_INDEXES
from dataset import generate_batch
from model import FRAME_WIDTH, LineRecognizer

ROWS_PER_PROCESS = 4
WARMUP_STEP_COUNT = 40
CHECKPOINT_INTERVAL = 100
# Holding each label this many frames from its known position makes CTC converge quickly.
ALIGNMENT_TOLERANCE = 1.2
FORBIDDEN_LOG_PROBABILITY = -30.0


class Muon(torch.optim.Optimizer):
    """Orthogonalized momentum for convolution kernels, sharded over the processes.

    torch.optim.Muon takes only matrices and computes in bfloat16, which is slow on AVX2.
    """

    def __init__(self, parameters, lr):
        super().__init__(parameters, {'lr': lr})

    @torch.no_grad()
    def step(self):
        [group] = self.param_groups
        process_count = distributed.get_world_size()
        for index, parameter in enumerate(group['params']):
            momentum = self.state[parameter].setdefault('momentum', torch.zeros_like(parameter))
            momentum.lerp_(parameter.grad, 0.1)
            if index % process_count != distributed.get_rank():
                continue
            update = parameter.grad.lerp(momentum, 0.9).flatten(1)
            update = update / (update.norm() + 1e-7)
            for _ in range(5):
                gram = update @ update.T
                update = 3.4445 * update + (2.0315 * gram @ gram - 4.775 * gram) @ update
            parameter.mul_(1 - 0.03 * group['lr']).sub_(update.view(parameter.shape), alpha=group['lr'])
        for index, parameter in enumerate(group['params']):
            distributed.broadcast(parameter.permute(0, 2, 3, 1), index % process_count)


def compute_losses(model, ink, row_labels):
    features = model.extract_features(ink)
    row_count, frame_count, _ = features.shape
    labels = [label for row in row_labels for label in row]
    label_counts = torch.tensor([len(row) for row in row_labels])
    rows = torch.repeat_interleave(label_counts)
    positions = torch.tensor([label.center_x / FRAME_WIDTH for label in labels])
    identities = torch.tensor([IDENTITY_INDEXES[label.character] for label in labels])
    classes = identities.where(identities < len(CLASSES), CLASSES.index(ANY_KANJI))

    def find_frames(offset):
        return (positions + offset).round().long().clamp(0, frame_count - 1)

    mask = torch.full((row_count, frame_count, len(CLASSES)), FORBIDDEN_LOG_PROBABILITY)
    mask[..., 0] = 0
    for offset in np.linspace(0.5 - ALIGNMENT_TOLERANCE, ALIGNMENT_TOLERANCE - 0.5, 4):
        mask[rows, find_frames(offset), classes] = 0
    log_probabilities = model.class_head(features).log_softmax(-1) + mask
    ctc_loss = functional.ctc_loss(
        log_probabilities.transpose(0, 1),
        classes,
        torch.full((row_count,), frame_count),
        label_counts,
        reduction='sum',
        zero_infinity=True,
    )
    # ctc_loss's gradient assumes normalized input; this zero-valued term corrects it for the mask.
    allowed_mass = log_probabilities.exp().sum()
    ctc_loss = (ctc_loss - allowed_mass + allowed_mass.detach()) / len(labels)

    label_features = features[rows, find_frames(torch.empty(len(labels)).uniform_(-1.3, 1.3))]
    identity_loss = functional.cross_entropy(model.identity_head(label_features), identities)
    handwriting_loss = functional.binary_cross_entropy_with_logits(
        model.handwriting_head(label_features)[:, 0],
        torch.tensor([float(label.is_handwritten) for label in labels]),
    )
    return torch.stack([ctc_loss, identity_loss, 0.3 * handwriting_loss])


def average_gradients(parameters):
    gradients = parameters_to_vector(parameter.grad.contiguous() for parameter in parameters)
    distributed.all_reduce(gradients)
    gradients /= distributed.get_world_size()
    for parameter, gradient in zip(
        parameters, gradients.split([parameter.numel() for parameter in parameters])
    ):
        parameter.grad.copy_(gradient.view(parameter.shape))


def train_model(checkpoint_path, step_count):
    torch.manual_seed(0)
    model = LineRecognizer().to(memory_format=torch.channels_last)
    averaged_model = AveragedModel(model, multi_avg_fn=get_ema_multi_avg_fn(0.98), use_buffers=True)
    parameters = list(model.parameters())
    optimizers = [
        Muon([parameter for parameter in parameters if parameter.ndim == 4], lr=0.02),
        torch.optim.AdamW(
            [parameter for parameter in parameters if parameter.ndim < 4], 3e-3, (0.9, 0.99), fused=True
        ),
    ]
    stateful_parts = dict(
        zip(['model', 'averaged_model', 'muon', 'adam'], [model, averaged_model, *optimizers])
    )
    first_step = 1
    if checkpoint_path.exists():
        checkpoint = torch.load(checkpoint_path)
        first_step = checkpoint['step'] + 1
        for name, part in stateful_parts.items():
            part.load_state_dict(checkpoint[name])
    seed = first_step * 100 + distributed.get_rank()
    random.seed(seed)
    np.random.seed(seed)

    loss_sums = torch.zeros(3)
    for step in range(first_step, step_count + 1):
        losses = compute_losses(model, *generate_batch(ROWS_PER_PROCESS))
        model.zero_grad()
        losses.sum().backward()
        average_gradients(parameters)
        clip_grad_norm_(parameters, 3)
        rate_factor = min(step / WARMUP_STEP_COUNT, 1, 0.01 + (1 - step / step_count) / 0.7)
        for optimizer in optimizers:
            optimizer.param_groups[0]['lr'] = optimizer.defaults['lr'] * rate_factor
            optimizer.step()
        averaged_model.update_parameters(model)
        loss_sums += losses.detach()
        if step % CHECKPOINT_INTERVAL == 0 and distributed.get_rank() == 0:
            ctc_loss, identity_loss, handwriting_loss = (loss_sums / CHECKPOINT_INTERVAL).tolist()
            print(f'{step=} {ctc_loss=:.4f} {identity_loss=:.4f} {handwriting_loss=:.4f}', flush=True)
            loss_sums.zero_()
            temporary_path = checkpoint_path.with_suffix('.tmp')
            torch.save(
                {'step': step, **{name: part.state_dict() for name, part in stateful_parts.items()}},
                temporary_path,
            )
            temporary_path.replace(checkpoint_path)


if __name__ == '__main__':
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        'checkpoint_path', type=Path, help='written every 100 steps, and resumed if it exists'
    )
    parser.add_argument('--step-count', type=int, default=11000)
    arguments = parser.parse_args()
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(0)
    distributed.init_process_group('gloo')
    train_model(arguments.checkpoint_path, arguments.step_count)
    distributed.destroy_process_group()
