"""The recognizer's classes. They are exported in vocabulary.json."""

import re
from pathlib import Path

DICTIONARY_DIRECTORY = Path('/usr/share/edict')

BLANK = '∅'
# One CTC class stands for every kanji; a second output says which one it is.
ANY_KANJI = '〓'
NOT_TEXT = '�'
OVERLINE_END = '⌉'
LONG_DIVISION = '⟌'
BOX_START = '⟦'
BOX_END = '⟧'


def list_range(first, last, excluded=''):
    characters = map(chr, range(ord(first), ord(last) + 1))
    return ''.join(character for character in characters if character not in excluded)


def load_kanji_grades():
    """Maps each jōyō kanji to its KANJIDIC grade: 1-6, or 8 for junior high."""
    lines = (DICTIONARY_DIRECTORY / 'kanjidic').read_text('euc_jp').splitlines()
    matches = ((line[0], re.search(r' G([1-8]) ', line)) for line in lines)
    return {kanji: int(match[1]) for kanji, match in matches if match}


DIGITS = list_range('0', '9')
LOWERCASE = list_range('a', 'z')
UPPERCASE = list_range('A', 'Z')
HIRAGANA = list_range('あ', 'ん', 'ぃぅぇぉゎゐゑ')
KATAKANA = list_range('ァ', 'ン', 'ゥヂヮヰヱヲ') + 'ヶー'
SUPERSCRIPTS = dict(zip('⁰¹²³⁴⁵⁶⁷⁸⁹ⁿˣ⁻', DIGITS + 'nx−'))
SUBSCRIPTS = dict(zip('₁₂₃ₙ', '123n'))
CIRCLED = {
    **{chr(ord('①') + index): [str(index + 1)] for index in range(20)},
    # Unicode has no circled hiragana, so they share the katakana classes.
    **dict(zip(list_range('㋐', '㋗'), zip('アイウエオカキク', 'あいうえおかきく'))),
}
SYMBOLS = "+−×÷=()[]{}.,:/*?!%<>≦≧±π°℃∠△□○●◎★☆▲■∥⊥≡∽ℓθ∫^'|〜…→←↑↓・、。「」〈〉【】々¥"

KANJI_GRADES = load_kanji_grades()
NON_JOYO_KANJI = (
    '錐楕菱梯矩辻鯉鮭苺栗柿飴餅蝶兎狸猪鳩雀笹桶樽壺鞄絆翔颯蓮悠莉凛葵菜也之乃伊智彦宏浩聡綾幌函札碁掴剥填頬叱'
)
KANJI = ''.join(dict.fromkeys([*KANJI_GRADES, *NON_JOYO_KANJI]))

CLASSES = ''.join(
    [
        BLANK,
        ANY_KANJI,
        NOT_TEXT,
        ' ',
        '√',
        OVERLINE_END,
        LONG_DIVISION,
        BOX_START,
        BOX_END,
        DIGITS,
        LOWERCASE,
        UPPERCASE,
        SYMBOLS,
        *SUPERSCRIPTS,
        *SUBSCRIPTS,
        *CIRCLED,
        HIRAGANA,
        KATAKANA,
    ]
)
IDENTITY_INDEXES = {character: index for index, character in enumerate(CLASSES + KANJI)}
