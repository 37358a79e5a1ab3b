"""Debian fonts by role, and their glyph bitmaps.

Motoya, Sawarabi, Kiloji, Lato and Caladea are left out on purpose: they test
the recognizer on faces that it has not seen.
"""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

import cv2
import numpy as np
from fontTools.ttLib import TTFont
from PIL import Image, ImageDraw, ImageFont

EM = 44
DIGIT_HEIGHT = 0.72 * EM
FONT_DIRECTORIES = ['/usr/share/fonts', '/usr/share/texmf/fonts/opentype']

JAPANESE_FONTS = """
NotoSansCJK-Regular NotoSansCJK-Regular NotoSansCJK-Bold NotoSerifCJK-Regular NotoSerifCJK-Regular
NotoSerifCJK-Bold BIZUDGothic-Regular BIZUDPGothic-Regular BIZUDPGothic-Bold BIZUDMincho-Regular
BIZUDPMincho-Regular ipaexg ipaexm KleeOne-Regular KleeOne-SemiBold KleeOne-SemiBold
VL-PGothic-Regular ume-tgo4 ume-pmo3 Mplus1-Regular Mplus2-Medium YOzREF YOzBSF setofont
""".split()
LATIN_FONTS = """
KaTeX_Main-Regular KaTeX_Main-Regular KaTeX_Main-Regular KaTeX_Main-Bold KaTeX_SansSerif-Regular
LiberationSans-Regular LiberationSans-Bold LiberationSerif-Regular LiberationSerif-Regular
LiberationSerif-Bold LiberationMono-Regular LiberationSansNarrow-Regular DejaVuSans DejaVuSans-Bold
DejaVuSansMono DejaVuSerif OpenSans-Regular OpenSans-Light Roboto-Regular Roboto-Medium Carlito-Regular
Andika-Regular STIXGeneral-Regular STIXGeneral-Bold texgyreschola-regular texgyreschola-bold
texgyrepagella-regular texgyrebonum-regular texgyreadventor-regular texgyreheros-regular
texgyrecursor-regular texgyretermes-regular lmmono10-regular ComicNeue-Bold
""".split()
ITALIC_FONTS = """
KaTeX_Math-Italic KaTeX_Math-Italic KaTeX_Math-Italic KaTeX_Math-BoldItalic STIXGeneral-Italic
LiberationSerif-Italic texgyreschola-italic texgyrepagella-italic texgyretermes-bolditalic
LiberationSans-Italic DejaVuSerif-Italic
""".split()
HANDWRITING_FONTS = """
setofont setofont YOzREF YOzBSF KleeOne-Regular YuseiMagic-Regular dkg Breip Humor-Sans Rufscript010
SteveHand Delphine TomsonTalks Purisa ComicNeue-Regular BecauseWeBuild-Regular BecauseWeConnect-Regular
BecauseWeCreate-Regular BecauseWeLearn-Regular BecauseWeMentor-Regular BecauseWeOrganize-Regular
""".split()
FALLBACK_FONTS = ['NotoSansCJK-Regular', 'DejaVuSans']


@dataclass(frozen=True)
class Glyph:
    """Ink coverage (0-255), offset by `left` and `top` from the pen on the baseline."""

    pixels: np.ndarray
    left: float
    top: float
    advance: float


@cache
def index_font_files():
    return {path.stem: path for root in FONT_DIRECTORIES for path in Path(root).rglob('*.[ot]t[fc]')}


@cache
def load_font(font_name):
    path = index_font_files()[font_name]
    code_points = set(TTFont(path, fontNumber=0, lazy=True).getBestCmap())
    return ImageFont.truetype(path, EM, layout_engine=ImageFont.Layout.BASIC), code_points


@cache
def render_glyph(font_name, text):
    for candidate_name in [font_name, *FALLBACK_FONTS]:
        font, code_points = load_font(candidate_name)
        left, top, right, bottom = font.getbbox(text, anchor='ls')
        if ord(text[0]) not in code_points or bottom <= top:
            continue
        image = Image.new('L', (right - left, bottom - top))
        ImageDraw.Draw(image).text((-left, -top), text, 255, font, anchor='ls')
        if ink_box := image.getbbox():
            pixels = np.asarray(image.crop(ink_box))
            return Glyph(pixels, left + ink_box[0], top + ink_box[1], font.getlength(text))
    raise ValueError(f'text {text!r} has no glyph in font {font_name} or its fallbacks')


def scale_glyph(glyph, x_scale, y_scale, y_shift=0.0):
    height, width = glyph.pixels.shape
    size = (max(1, round(width * x_scale)), max(1, round(height * y_scale)))
    pixels = cv2.resize(glyph.pixels, size, interpolation=cv2.INTER_AREA)
    return Glyph(pixels, glyph.left * x_scale, glyph.top * y_scale + y_shift, glyph.advance * x_scale)
