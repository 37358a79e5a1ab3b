"""Draws a line's runs as ink on a canvas and records where each label is."""

import re
from dataclasses import dataclass, replace
from random import choice, choices, random, uniform

import cv2
import numpy as np

import charset
from charset import BOX_END, BOX_START, LONG_DIVISION, OVERLINE_END
from corpus import CLUTTER, MATH, PEN, PROSE
from fonts import DIGIT_HEIGHT, EM, ITALIC_FONTS, JAPANESE_FONTS, LATIN_FONTS, render_glyph, scale_glyph
from handwriting import Writer, draw_polylines

CANVAS_HEIGHT = 128
CANVAS_WIDTH = 4096
BASELINE = 80
MARGIN = 60
OPERATORS = '+−×÷=:<>≦≧*/'
GLYPH_VARIANTS = {
    '−': '−−−－-–',
    '+': '++＋',
    '=': '==＝',
    ',': ',，',
    ':': ':：',
    '%': '%％',
    '?': '?？',
    '∥': ['∥', '//'],
    '≦': '≦≦≤',
    '≧': '≧≧≥',
    '○': '○◯',
    '*': '**∗',
}
PICTOGRAMS = '☀☁☂☃☎☕☘☺♠♣♥♪♫✂✈✉✎✏✓✔✿❀❄❤➤'
ASYMMETRIC_GLYPHS = '234457723457あかきさしすたなまょをんはがで計算数何次求'


@dataclass
class Label:
    character: str
    center_x: float
    is_handwritten: bool


def is_japanese(character):
    return '、' <= character <= 'ー' or '一' <= character <= '龠'


class Typesetter:
    """Holds one line's randomly chosen fonts, spacing and pen."""

    def __init__(self, runs):
        self.canvas = np.zeros((CANVAS_HEIGHT, CANVAS_WIDTH), np.uint8)
        self.labels = []
        # Per glyph: centre x, centre y and height on the canvas.
        self.glyph_extents = []
        self.x = float(MARGIN)
        self.enclosure_starts = []

        has_japanese = any(is_japanese(character) for text, _ in runs for character in text)
        self.japanese_font = choice(JAPANESE_FONTS)
        self.math_font = choice(LATIN_FONTS) if random() < 0.55 else self.japanese_font
        self.prose_font = self.japanese_font if random() < (0.85 if has_japanese else 0.2) else self.math_font
        self.variable_font = choice(ITALIC_FONTS) if random() < 0.75 else self.math_font
        self.operator_font = self.math_font if random() < 0.7 else self.japanese_font
        self.variants = {character: choice(variants) for character, variants in GLYPH_VARIANTS.items()}
        if random() < 0.2:
            self.variants.update(zip('()', '（）'))
        if random() < 0.06:
            self.variants.update(zip(charset.DIGITS, charset.list_range('０', '９')))
        is_short = sum(len(text) for text, _ in runs) < 9
        self.tracking = EM * (
            uniform(0.1, 0.4) if is_short and random() < 0.3 else choice([0, uniform(-0.05, 0.1)])
        )
        self.operator_gap = EM * choice([0, uniform(0, 0.3), uniform(0.15, 0.35), uniform(0, 0.6)])
        self.space_width = EM * uniform(0.25, 0.65)
        self.rule_thickness = uniform(1.2, 2.8)
        self.overline_y = -EM * uniform(0.8, 0.98)
        self.has_ruby = random() < 0.15
        # Typed text has a √ without an overline, which covers just the number after it.
        self.has_typed_radicals = random() < 0.12 and not re.search(
            r'√[\d.]*[^\d.⌉]|⟌', ''.join(text for text, _ in runs)
        )

        is_all_pen = all(style == PEN for _, style in runs)
        self.writer = Writer()
        self.pen_scale = 1 if is_all_pen else uniform(0.9, 1.7)
        self.pen_shift = 0 if is_all_pen else DIGIT_HEIGHT * ((self.pen_scale - 1) / 2 + uniform(-0.2, 0.35))
        self.pen_opacity = 1 if is_all_pen else min(1, uniform(0.4, 1.3))
        self.print_opacity = uniform(0.65, 1) if self.pen_opacity == 1 else 1

        for text, style in runs:
            if style == PEN and not self.enclosure_starts:
                self.x += uniform(-0.3, 0.35) * EM - self.operator_gap * choice([0, 1])
            for character in text:
                self.add_character(character, style)
        self.canvas = self.canvas[:, : int(self.x) + MARGIN]

    def paste_glyph(self, glyph, x, opacity=1.0):
        left, top = max(0, round(x + glyph.left)), max(0, round(BASELINE + glyph.top))
        target = self.canvas[top : top + glyph.pixels.shape[0], left : left + glyph.pixels.shape[1]]
        source = glyph.pixels[: target.shape[0], : target.shape[1]]
        np.maximum(target, source if opacity == 1 else (source * opacity).astype(np.uint8), out=target)

    def add_glyph(self, character, glyph, style):
        opacity = self.pen_opacity * uniform(0.75, 1) if style == PEN else self.print_opacity
        self.paste_glyph(glyph, self.x, opacity)
        self.labels.append(Label(character, self.x + glyph.left + glyph.pixels.shape[1] / 2, style == PEN))
        height = glyph.pixels.shape[0]
        self.glyph_extents.append((self.labels[-1].center_x, BASELINE + glyph.top + height / 2, height))
        self.x += glyph.advance + self.tracking

    def draw_rule(self, points, advance=0.0):
        return draw_polylines([np.array(points, float)], self.rule_thickness, advance)

    def create_glyph(self, character, style):
        if style == PEN:
            glyph = self.writer.write_glyph(character)
            if self.enclosure_starts:
                return glyph
            return scale_glyph(glyph, self.pen_scale, self.pen_scale, self.pen_shift)
        text = self.variants.get(character, character)
        if is_japanese(character) or text >= '！':
            font_name = self.japanese_font
        elif style == PROSE:
            font_name = self.prose_font
        elif character.isalpha():
            font_name = self.variable_font
        else:
            font_name = self.operator_font if character in '×÷' else self.math_font
        glyph = render_glyph(font_name, text)
        return replace(glyph, advance=glyph.advance * uniform(0.5, 1)) if text in '、。，' else glyph

    def add_character(self, character, style):
        if style == CLUTTER:
            self.add_clutter()
        elif character == '\t':
            self.x += EM * uniform(0.2, 1)
        elif character == ' ':
            self.labels.append(Label(' ', self.x + self.space_width / 2, False))
            self.x += self.space_width
        elif character in charset.SUPERSCRIPTS or character in charset.SUBSCRIPTS:
            self.add_script(character, style)
        elif character in charset.CIRCLED and random() < 0.55:
            self.add_circled(character)
        elif character == '□' and random() < 0.8:
            width = EM * uniform(0.6, 2.2)
            self.x += EM * 0.12
            self.add_glyph(character, self.draw_box(width, 0.65), MATH)
        elif character in ('√', LONG_DIVISION, BOX_START):
            self.open_enclosure(character, style)
        elif character in (OVERLINE_END, BOX_END):
            self.close_enclosure(character, style)
        else:
            self.add_plain_character(character, style)

    def add_plain_character(self, character, style):
        follows_operand = self.labels and self.labels[-1].character not in OPERATORS + '(,'
        is_spaced = style != PROSE and character in OPERATORS and (character != '/' or random() < 0.5)
        gap = self.operator_gap if is_spaced and follows_operand else 0
        self.x += gap
        if self.has_ruby and character in charset.KANJI_GRADES:
            for offset in (0, EM / 2):
                ruby = render_glyph(self.japanese_font, choice(charset.HIRAGANA))
                self.paste_glyph(scale_glyph(ruby, 0.5, 0.5, -EM * 0.96), self.x + offset)
        self.add_glyph(character, self.create_glyph(character, style), style)
        self.x += gap + (EM * uniform(0, 0.45) if character == ',' and style == MATH else 0)

    def add_script(self, character, style):
        is_raised = character in charset.SUPERSCRIPTS
        glyph = self.create_glyph(
            (charset.SUPERSCRIPTS if is_raised else charset.SUBSCRIPTS)[character], style
        )
        scale = uniform(0.55, 0.74)
        y_shift = EM * (-uniform(0.33, 0.46) if is_raised else 0.17)
        self.add_glyph(character, scale_glyph(glyph, scale, scale, y_shift), style)

    def add_circled(self, character):
        radius = EM * uniform(0.44, 0.55)
        content = render_glyph(self.japanese_font, choice(charset.CIRCLED[character]))
        content = scale_glyph(content, min(0.75, 1.35 * radius / content.advance), 0.72, -EM * 0.11)
        self.paste_glyph(content, self.x + radius - content.advance / 2)
        angles = np.linspace(0, 2 * np.pi, 25)
        points = np.stack([1 + np.cos(angles), np.sin(angles)], 1) * radius - [0, EM * 0.38]
        outline = self.draw_rule(points, 2 * radius + 3)
        if random() < 0.5:
            self.invert_area(outline, is_round=random() < 0.5)
        self.add_glyph(character, outline, PROSE)

    def invert_area(self, outline, is_round):
        """Turns what is under `outline` into white on a black disc or square."""
        height, width = outline.pixels.shape
        fill = np.full((height, width), 0 if is_round else 255, np.uint8)
        cv2.circle(fill, (width // 2, height // 2), width // 2 - 1, 255, cv2.FILLED)
        left, top = round(self.x + outline.left), round(BASELINE + outline.top)
        area = self.canvas[top : top + height, left : left + width]
        area[:] = cv2.subtract(fill, area) * uniform(0.6, 1)

    def add_clutter(self):
        if random() < 0.25:
            glyph = render_glyph('DejaVuSans', choice(PICTOGRAMS))
        else:
            glyph = self.create_glyph(choice(ASYMMETRIC_GLYPHS), MATH)
            pixels = np.rot90(glyph.pixels, choices([1, 2, 3], [1, 4, 1])[0])
            glyph = replace(glyph, pixels=pixels, advance=pixels.shape[1] + 5)
        self.add_glyph(charset.NOT_TEXT, glyph, PROSE)

    def draw_box(self, width, minimum_height=0.95):
        half_height = min(EM * uniform(minimum_height, 1.45), max(width, EM * minimum_height)) / 2
        top, bottom = -DIGIT_HEIGHT / 2 - half_height, -DIGIT_HEIGHT / 2 + half_height
        return self.draw_rule(
            [(0, top), (width, top), (width, bottom), (0, bottom), (0, top)], width + EM * 0.12
        )

    def open_enclosure(self, character, style):
        top = self.overline_y
        if character == BOX_START:
            self.x += EM * 0.15
            self.labels.append(Label(character, self.x, False))
            self.enclosure_starts.append(self.x)
            self.x += EM * uniform(0.15, 0.5)
        elif character == '√' and self.has_typed_radicals:
            self.enclosure_starts.append(self.x)
            self.add_glyph(character, render_glyph(self.math_font, character), style)
        elif character == '√':
            width, bottom = EM * uniform(0.5, 0.85), EM * uniform(0, 0.2)
            hook_y = -EM * uniform(0.2, 0.45)
            points = [(3, hook_y + EM * 0.1), (width * 0.25, hook_y), (width * 0.5, bottom), (width, top)]
            self.enclosure_starts.append(self.x + width)
            downstroke = draw_polylines([np.array(points[1:3])], self.rule_thickness * uniform(1, 2))
            self.paste_glyph(downstroke, self.x)
            self.add_glyph(character, self.draw_rule(points, width + uniform(0, 5)), style)
        elif random() < 0.3:
            self.enclosure_starts.append(self.x)
            self.add_glyph(character, render_glyph(self.math_font, ')'), style)
        else:
            top = self.overline_y = top * uniform(1, 1.2)
            progress = np.linspace(0, 1, 9)
            bulge = EM * uniform(0.12, 0.35)
            points = np.stack(
                [4 + bulge * np.sin(progress * np.pi), top + progress * (EM * uniform(0.1, 0.35) - top)], 1
            )
            self.enclosure_starts.append(self.x + 4)
            self.add_glyph(character, self.draw_rule(points, bulge + uniform(7, 16)), style)

    def close_enclosure(self, character, style):
        start_x = self.enclosure_starts.pop()
        if character == BOX_END:
            self.x += EM * uniform(0.15, 0.5)
            self.paste_glyph(self.draw_box(self.x - start_x, 1.1), start_x)
        elif not self.has_typed_radicals:
            self.x += uniform(0, 4)
            self.paste_glyph(
                self.draw_rule([(0, self.overline_y), (self.x - start_x, self.overline_y)]), start_x
            )
        self.labels.append(Label(character, self.x + 2, style == PEN))
        self.x += uniform(2, 7)
