"""Turns a typeset line into what the reader cuts out of a photo: 0 is paper, 1 is ink."""

from random import choice, gauss, randint, random, uniform

import cv2
import numpy as np

from fonts import DIGIT_HEIGHT
from model import LINE_HEIGHT
from typesetting import BASELINE, MARGIN


def create_smooth_noise(width, cell_size):
    grid = np.random.randn(LINE_HEIGHT // cell_size + 2, width // cell_size + 2).astype(np.float32)
    return cv2.resize(grid, (width, LINE_HEIGHT), interpolation=cv2.INTER_CUBIC)


def add_stray_ink(canvas):
    """Adds ruled lines, a grid, a teacher's tick or slivers of the neighbouring lines."""
    height, width = canvas.shape
    *_, ink_height = cv2.boundingRect(canvas)
    layer = np.zeros_like(canvas)
    if random() < 0.12:
        y = BASELINE + choice([randint(1, 16), randint(-40, 16)])
        start = (choice([0, 0, randint(0, width)]), y)
        cv2.line(
            layer,
            start,
            (width, y + randint(-3, 3)),
            randint(40, 220 if y > BASELINE else 110),
            randint(1, 2),
            cv2.LINE_AA,
        )
    if random() < 0.05:
        spacing, level = randint(35, 70), randint(30, 110)
        layer[:, randint(0, spacing) :: spacing] = level
        layer[randint(0, spacing) :: spacing] = level
    if random() < 0.03:
        x, y = width - MARGIN - randint(-10, 40), BASELINE + randint(4, 20)
        points = np.array([(x - 14, y - 12), (x, y), (x + randint(30, 60), y - randint(25, 60))])
        cv2.polylines(layer, [points], False, randint(60, 170), 2, cv2.LINE_AA)
    if random() < 0.1:
        shift = np.float32(
            [[1, 0, randint(-60, 60)], [0, 1, choice([-1, 1]) * (ink_height + randint(1, 10))]]
        )
        layer = np.maximum(layer, cv2.warpAffine(canvas[:, ::-1], shift, (width, height)))
    return np.maximum(canvas, layer)


def resample_line(line):
    """Returns the line at LINE_HEIGHT, distorted, and the x of each label in it."""
    is_handwritten = all(label.is_handwritten for label in line.labels)
    glyph_xs, glyph_ys, glyph_heights = np.array(line.glyph_extents).T
    typical_height = max(np.percentile(glyph_heights, 75), DIGIT_HEIGHT * 0.9)
    target_height = uniform(22, 28) if random() < 0.75 else uniform(17, 30)
    y_scale = min(target_height / typical_height, LINE_HEIGHT * 1.05 / glyph_heights.max())
    x_scale = y_scale * np.exp(gauss(0, 0.09))

    canvas = line.canvas
    if random() < 0.2:
        canvas = cv2.addWeighted(canvas, 0.4, cv2.dilate(canvas, np.ones((2, 2))), 0.6, 0)
    canvas = cv2.resize(add_stray_ink(canvas), None, fx=x_scale, fy=y_scale, interpolation=cv2.INTER_AREA)

    left = MARGIN * x_scale - uniform(8, 18)
    width = int(canvas.shape[1] - 2 * left)
    columns = np.arange(width, dtype=np.float32)[None]
    rows = np.arange(LINE_HEIGHT, dtype=np.float32)[:, None] - LINE_HEIGHT / 2
    slant = gauss(0.08, 0.15) if is_handwritten else gauss(0, 0.045)
    drift = gauss(0, 1.3) + gauss(0, 1.3) * np.sin(columns / uniform(50, 200) + uniform(0, 7))
    source_x = columns + left + slant * rows
    # Like the reader, follow the centres of the tall glyphs nearby.
    distances = ((columns + left) / x_scale - glyph_xs[:, None]) / (typical_height * uniform(2, 8))
    weights = np.where(glyph_heights > 0.55 * typical_height, 1, 1e-3)[:, None] / (1 + distances**4)
    source_y = rows + glyph_ys @ weights / weights.sum(0) * y_scale + drift
    if is_handwritten or random() < 0.3:
        amplitude = uniform(0.2, 1.1 if is_handwritten else 0.55)
        source_x += amplitude * create_smooth_noise(width, 12)
        source_y += amplitude * create_smooth_noise(width, 12)
    pixels = cv2.remap(canvas, source_x.astype(np.float32), source_y.astype(np.float32), cv2.INTER_LINEAR)
    return pixels.astype(np.float32) / 255, [label.center_x * x_scale - left for label in line.labels]


def degrade_line(pixels, severity):
    """Applies a camera's defects; a `severity` of 1 leaves digits barely legible."""
    width = pixels.shape[1]
    if random() < 0.4:
        pixels = pixels * (1 + uniform(0, 0.2) * create_smooth_noise(width, choice([3, 10, 60]))).clip(0.3, 2)
    sigma = 0.2 + 1.7 * severity
    pixels = cv2.GaussianBlur(
        pixels, (0, 0), sigmaX=sigma * uniform(0.6, 1.15), sigmaY=sigma * uniform(0.6, 1.15)
    )
    if random() < 0.2:
        pixels = pixels + uniform(0.3, 1.2) * (pixels - cv2.GaussianBlur(pixels, (0, 0), 2))
    pixels = (pixels.clip(0) / max(pixels.max(), 0.05)) ** uniform(0.75, 1.3)

    resolution = 1 - 0.58 * severity * random() ** 0.5
    small = cv2.resize(pixels, None, fx=resolution, fy=resolution, interpolation=cv2.INTER_AREA)
    contrast = uniform(50, 190)
    noise = cv2.randn(np.empty_like(small), 0, uniform(0.005, 0.03 + 0.04 * severity))
    photo = (220 - contrast * (small + noise)).clip(0, 255).astype(np.uint8)
    if random() < 0.5:
        _, encoded = cv2.imencode(
            '.jpg', photo, [cv2.IMWRITE_JPEG_QUALITY, randint(int(70 - 35 * severity), 92)]
        )
        photo = cv2.imdecode(encoded, cv2.IMREAD_GRAYSCALE)
    pixels = (
        220 - cv2.resize(photo, (width, LINE_HEIGHT), interpolation=cv2.INTER_CUBIC).astype(np.float32)
    ) / contrast
    pixels += uniform(-0.06, 0.04) + uniform(0, 0.03) * create_smooth_noise(width, 40)
    return (pixels * uniform(0.85, 1.35)).clip(0, 1)
