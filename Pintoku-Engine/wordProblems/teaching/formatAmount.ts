import {formatValue} from '../../rules/wording/answers';
import type {Unit} from '../lexicon/counters';
import {MINUTES_PER_HALF_DAY} from '../parsing/scanAmount';

/** Kana counters whose first sound changes, as [plain, after 3, after 1, 6, 8 and 10]. */
// prettier-ignore
const SOUND_CHANGES = [['ひき', 'びき', 'ぴき'], ['ほん', 'ぼん', 'ぽん'], ['はい', 'ばい', 'ぱい'], ['ふん', 'ぷん', 'ぷん'], ['わ', 'わ', 'わ', 'ば', 'ぱ'], ['はこ', 'はこ', 'はこ', 'ぱこ', 'ばこ']];
const SPEED_PREFIXES: Record<string, string> = {
  時間: '時速',
  分: '分速',
  秒: '秒速',
};

export function formatUnit({symbol, spelling}: Unit, latex = ''): string {
  const sounds =
    symbol === '倍'
      ? undefined
      : SOUND_CHANGES.find(forms => forms.includes(spelling));
  if (sounds) {
    return latex.endsWith('3')
      ? sounds[1]
      : sounds[/[168]$|\d0$/.test(latex) ? 2 : 0];
  }
  if (spelling === 'つ') {
    return /^[1-9]$/.test(latex) ? 'つ' : 'こ';
  }
  if (spelling === 'にん' && /^[12]$/.test(latex)) {
    return '人';
  }
  return spelling
    .replace(/\^?2$/, '²')
    .replace(/\^?3$/, '³')
    .replace('°C', '℃');
}

export function splitClockTime(
  minutes: number,
): [hour: number, minute: number] {
  const hour = Math.floor(minutes / 60);
  return [hour > 12 ? hour - 12 : hour, minutes % 60];
}

export function formatClockTime(minutes: number, showsPeriod = false): string {
  const [hour, minute] = splitClockTime(minutes);
  const period = minutes < MINUTES_PER_HALF_DAY ? '午前' : '午後';
  return `${showsPeriod ? period : ''}${showsPeriod ? hour % 12 : hour}時${minute > 0 ? `${minute}分` : ''}`;
}

/** Markup for a value with its unit. An expression with a sum goes in brackets. */
export function formatAmount(
  latex: string,
  unit: Unit,
  perUnit?: Unit,
): string {
  if (unit.dimension === 'clock' && /^\d+$/.test(latex)) {
    return formatClockTime(Number(latex));
  }
  const prefix =
    unit.dimension === 'length'
      ? (SPEED_PREFIXES[perUnit?.symbol ?? ''] ?? '')
      : '';
  const isSum =
    /.[-+]/.test(latex.replace(/\{.*\}/, '')) && unit.spelling !== '';
  const number =
    latex === '?'
      ? latex
      : formatValue(
          isSum
            ? `(${latex})`
            : latex +
                (/[a-z]$/.test(latex) && /^[a-zL]/.test(unit.spelling)
                  ? '\\,'
                  : ''),
        );
  return prefix + number + formatUnit(unit, latex);
}
