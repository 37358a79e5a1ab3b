"""Random line contents, as lists of (text, style) runs.

Numbers are independent of each other, so the recognizer cannot learn to
replace a child's wrong answer with the right one.
"""

import re
from functools import cache
from pathlib import Path
from random import choice, choices, randint, random, sample

import charset
from charset import BOX_END, BOX_START, DIGITS, LONG_DIVISION, OVERLINE_END, UPPERCASE

PROSE, MATH, PEN, CLUTTER = 'prose', 'math', 'pen', 'clutter'
TRAINING_DIRECTORY = Path(__file__).parent
ENGINE_DIRECTORY = TRAINING_DIRECTORY.parent / 'Pintoku-Engine'

UNITS = 'cm cm cm m m mm km g kg mg t L L dL mL a ha cm² m² km² cm³ m³ % % ° ° ℃ ℓ'.split()
COUNTERS = """こ こ 個 人 人 にん 円 円 本 ほん ぼん ぽん まい 枚 ひき びき ぴき 匹 さつ だい 台 わ つ つ
回 倍 ばい 日 分 ふん ぷん 秒 時 時間 点 度 ページ けた 割 年 組 万 億 辺 乗 はい ぱい""".split()
PARTICLES = [*'のののはががををににとでもへやか、、、,,。', 'では', 'には', 'から', 'より', 'ずつ']
NAMED_NOTATION = "ℓ∥m ℓ∥m f(x) g(x) f'(x) sinθ cosθ tanθ θ 2θ log₂ aₙ {aₙ} a₁ Sₙ dx ∫".split()
ENGLISH_WORDS = """Solve Solve solve for for x What is Find the value of Calculate Simplify Evaluate Factor
Expand Compute equation Answer Question Problem Total Name and if when how many sin cos tan log lim dx f(x)
quick jump why zero Work out Add Subtract Multiply Divide by plus minus times expression following""".split()


def is_supported(text):
    return all(character in charset.IDENTITY_INDEXES for character in text)


@cache
def load_phrases():
    return list(filter(is_supported, (TRAINING_DIRECTORY / 'phrases.txt').read_text().split()))


@cache
def load_curriculum_phrases():
    """Returns the Japanese wording in the Engine's source."""
    paths = [
        path for name in ['curriculum', 'wordProblems'] for path in (ENGINE_DIRECTORY / name).rglob('*.ts')
    ]
    phrases = {
        phrase for path in paths for phrase in re.findall('[ぁ-ヶー一-龠]{2,9}[、。]?', path.read_text())
    }
    return sorted(filter(is_supported, phrases)) + load_phrases()


@cache
def load_common_words():
    """Returns EDICT's common words: in kana, in katakana, and grouped by each kanji in them."""
    lines = (charset.DICTIONARY_DIRECTORY / 'edict').read_text('euc_jp', 'replace').splitlines()
    entries = [re.match(r'(\S+) (?:\[(\S+)\])?', line) for line in lines if line.endswith('(P)/')]
    words = [entry[1] for entry in entries if is_supported(entry[1])]
    kana_words = list(filter(is_supported, (entry[2] or entry[1] for entry in entries)))
    words_by_kanji = {kanji: [kanji] for kanji in charset.KANJI}
    for word in words:
        for kanji in words_by_kanji.keys() & set(word):
            words_by_kanji[kanji].append(word)
    # Elementary kanji are drawn three times as often as the rest.
    groups = [
        group
        for kanji, group in words_by_kanji.items()
        for _ in range(3 if charset.KANJI_GRADES.get(kanji, 8) <= 6 else 1)
    ]
    return kana_words, [word for word in words if word[0] in charset.KATAKANA], groups


def call_weighted(*weighted_samplers):
    weights, samplers = zip(*weighted_samplers)
    return choices(samplers, weights)[0]()


def sample_integer():
    digit_count = choices([1, 2, 3, 4, 5], [36, 40, 18, 5, 1])[0]
    digits = str(randint(10 ** (digit_count - 1), 10**digit_count - 1))
    return digits + choices(['', '0', '00', '000', digits[-1]], [86, 6, 3, 2, 3])[0]


def sample_number():
    if random() < 0.76:
        return sample_integer()
    whole_part = choice(['0', choice(DIGITS), choice(DIGITS), str(randint(10, 99))])
    return whole_part + '.' + ''.join(choices(DIGITS, k=choice([1, 1, 1, 2, 2, 3])))


def sample_exponent(probability):
    if random() > probability:
        return ''
    return choice('²²²³') if random() < 0.7 else choice(list(charset.SUPERSCRIPTS))


def sample_monomial():
    variables = choices('xxxxxxxxyyyyaaaabbbcnmhrtpqkzπℓSV', k=choice([1, 1, 1, 2]))
    coefficient = choice(['', str(randint(2, 9)), str(randint(2, 9)), str(randint(10, 99))])
    return coefficient + ''.join(variable + sample_exponent(0.25) for variable in variables)


def sample_operand(is_algebra, depth):
    if depth < 2 and random() < (0.22 if is_algebra else 0.1):
        opening, closing = choices(['()', '{}', '[]'], [14, 1, 1])[0]
        group = opening + sample_expression(is_algebra, depth + 1) + closing
        return choice(['', '', choice(DIGITS)]) + group + sample_exponent(0.25) if is_algebra else group
    if not is_algebra:
        mixed_number = f'{randint(1, 9)} {randint(1, 9)}/{randint(2, 15)}'
        return choices([sample_number(), '□', mixed_number, f'{randint(1000, 99999):,}'], [93, 4, 1.5, 1])[0]
    return call_weighted(
        (10, sample_monomial),
        (6, lambda: sample_number() + sample_exponent(0.15)),
        (3, lambda: choice(['', choice(DIGITS)]) + '√' + sample_number() + OVERLINE_END),
        (
            0.5,
            lambda: '√' + sample_expression(False, 2).replace('□', 'x') + sample_exponent(0.4) + OVERLINE_END,
        ),
    )


def sample_expression(is_algebra, depth=0):
    text = choices(['', '−', '+', '±'], [30, 12, 2, 0.5])[0] if is_algebra else ''
    text += sample_operand(is_algebra, depth)
    for _ in range(choice([0, 1, 1] if is_algebra else [1, 1, 1, 2] if depth == 0 else [1])):
        operator = choices('+−×÷:/*,^<>≦≧・', [24, 24, 17, 20, 2, 5, 3, 2, 0.7, 0.4, 0.4, 0.6, 0.4, 0.4])[0]
        text += operator + sample_operand(is_algebra, depth)
    return text


def sample_problem_number():
    number = choice([randint(1, 9), randint(1, 9), randint(1, 20)])
    circled = chr(ord('①') + number - 1)
    # A tab is an unlabelled gap. A space is labelled, since it alone tells "5. 6" from "5.6".
    labels = [
        f'({number})\t',
        f'{circled}\t',
        f'{number}. \t',
        f'{number}. ',
        f'{number})\t',
        f'問{number} \t',
        f'{number} \t',
        f'[{number}]\t',
        f'{BOX_START}{number}{BOX_END}\t',
    ]
    return [(choices(labels, [6, 8, 2.5, 2.5, 0.5, 0.5, 1, 0.5, 1])[0], PROSE)] if random() < 0.3 else []


def sample_written_answer():
    return call_weighted(
        (20, sample_number),
        (1, lambda: sample_integer() + choice(['あまり', '…']) + choice(DIGITS)),
        (1, lambda: sample_number() + choice(UNITS + COUNTERS)),
        (1.5, lambda: choice(['−', 'x=', 'x=−', 'y=']) + sample_integer()),
        (1.5, lambda: sample_expression(True, 2)),
    )


def sample_filled_box():
    return [(BOX_START, MATH), (sample_number(), PEN), (BOX_END, MATH)]


def sample_arithmetic_line():
    ending = call_weighted(
        (3, list),
        (3, lambda: [('=' + choice(['', '', '', '□', '□', '?']), MATH)]),
        (1, lambda: [('=' + sample_number(), MATH)]),
        (7, lambda: [('=', MATH), (sample_written_answer(), PEN)]),
        (1, lambda: [('=', MATH), *sample_filled_box()]),
        (0.4, lambda: [('=(', MATH), (sample_number(), PEN), (')', MATH)]),
    )
    return [*sample_problem_number(), (sample_expression(False), MATH), *ending]


def sample_algebra_line():
    right_side = choice(['', '=' + sample_expression(True, 1), choice('+−×÷') + sample_operand(True, 0)])
    return [*sample_problem_number(), (sample_expression(True) + right_side, MATH)]


def sample_handwritten_line():
    # A slanted 1 looks like a slash, and is far more common in handwriting.
    expression = sample_expression(random() < 0.15).replace('/', choice('/÷÷÷')).replace(' ', '')
    return [(expression + choice(['', '', '=', '=' + sample_number()]), PEN)]


def sample_geometry_name():
    return (
        choice(['', '', '', '', '△', '∠', '点', '辺'])
        + ''.join(sample(choice(['ABCD', 'ABCDEFGHMNOPQ', UPPERCASE]), randint(1, 3)))
        + choice([''] * 9 + [*'==∥⊥≡∽,'])
    )


def sample_label():
    """Returns a fraction's part, a row of 筆算 or a figure's label."""
    return [
        call_weighted(
            (4, lambda: (choice(['', '', *'+−×']) + sample_number(), MATH)),
            (2, lambda: (sample_number() + choice(UNITS), PROSE)),
            (3, lambda: (sample_written_answer(), PEN)),
            (1, lambda: (sample_monomial(), MATH)),
            (2, lambda: (choice('+−×÷=()1'), MATH)),
            (2, lambda: (choice([*'ABCDEFMNOPQアイウエ', *charset.CIRCLED]), PROSE)),
            (2.5, lambda: (sample_number() + LONG_DIVISION + sample_number() + OVERLINE_END, MATH)),
        )
    ]


def sample_prose_runs():
    kana_words, katakana_words, kanji_groups = load_common_words()
    return call_weighted(
        (24, lambda: [(choice(load_phrases()), PROSE)]),
        (12, lambda: [(choice(load_curriculum_phrases()), PROSE)]),
        (28, lambda: [(choice(choice(kanji_groups)) + choice(choice(kanji_groups)), PROSE)]),
        (5, lambda: [(choice(kana_words), PROSE)]),
        (4, lambda: [(choice(katakana_words), PROSE)]),
        (2, lambda: [(''.join(sample(choice(['ばびぶべぼぱぴぷぺぽ', 'バビブベボパピプペポ']), 2)), PROSE)]),
        (20, lambda: [(sample_number() + choice(choice([UNITS, COUNTERS, COUNTERS, ['']])), PROSE)]),
        (1.5, lambda: [(choice(',、').join(sample_number() for _ in range(3)), PROSE)]),
        (0.5, lambda: [(f'{randint(1000, 99999):,}', PROSE)]),
        (5, lambda: [(sample_geometry_name(), PROSE)]),
        (3, lambda: [(choice('xxxyyabnrhℓπ'), MATH), (choice(['', choice(UNITS + COUNTERS)]), PROSE)]),
        (2, lambda: [(choice('xyab') + '=' + sample_expression(True, 2), MATH)]),
        (1, lambda: [(f'({randint(-9, 9)},{randint(-9, 12)})'.replace('-', '−'), MATH)]),
        (0.2, lambda: [(choice('axS') + choice(list(charset.SUBSCRIPTS)), MATH)]),
        (2, lambda: [(choice('□□□□□㋐㋐㋑㋒○△'), PROSE)]),
        (3, lambda: [(choice('□何何\t') + choice(UNITS), PROSE)]),
        (0.7, lambda: [(choice(NAMED_NOTATION), MATH)]),
        (0.7, lambda: [(choice(['円O', '点O', '原点O', '中心O', '円O']), PROSE)]),
        (0.5, sample_filled_box),
        (2.5, lambda: [(choice(charset.SYMBOLS), PROSE)]),
        (
            1.5,
            lambda: [
                (choice(load_phrases()).join(choice(['()', '()', '()', '「」', '〈〉', '【】', '[]'])), PROSE)
            ],
        ),
    )


def sample_prose_line():
    runs = sample_problem_number()
    separator = ' ' if random() < 0.25 else ''
    for _ in range(randint(2, 6)):
        runs += sample_prose_runs()
        if not runs[-1][0].endswith(('。', '、')) and (random() < 0.8 or runs[-1][0][-1:] < 'ぁ'):
            particle = choice(PARTICLES)
            runs.append((particle + ('' if particle in '、,。' else separator), PROSE))
    return runs[:-1] if runs[-1][0].endswith(' ') else runs


def sample_english_line():
    random_word = ''.join(choices(charset.LOWERCASE, k=4))
    words = sample([*choices(ENGLISH_WORDS, k=3), choice([random_word, random_word.title()])], randint(1, 3))
    return [(' '.join(words) + choice([' ', ': ']), PROSE), (sample_expression(random() < 0.5, 2), MATH)]


def sample_line():
    return call_weighted(
        (36, sample_prose_line),
        (21, sample_arithmetic_line),
        (12, sample_algebra_line),
        (17, sample_handwritten_line),
        (12, sample_label),
        (3, sample_english_line),
        (2, lambda: [(charset.NOT_TEXT * randint(1, 6), CLUTTER)]),
    )
