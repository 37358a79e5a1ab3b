import type {Grade} from '@pintoku/common';
import type {Dimension, MeasurementUnit} from '../../math/measurementUnits';
import {getLatestGrade} from '../wording/gradeSpelling';
import {formatUnit} from './quantity';

export const DIMENSION_NAMES: Partial<Record<Dimension, string>> = {
  length: '長さ',
  area: '面積',
  volume: 'かさ',
  mass: '重さ',
  time: '時間',
  angle: '角の大きさ',
};

/** The grade that introduces each unit, and what one of it is. Written for spellDraftForGrade. */
const UNIT_FACTS: Record<string, [Grade, string]> = {
  mm: ['E2', 'ものさしの 小さい 1めもり'],
  cm: ['E2', 'ものさしの 大きい 1めもり'],
  m: ['E2', '10cmの テープ 10本分'],
  km: ['E3', '100m走の10回分'],
  mL: ['E2', '水 20てきくらいの かさ'],
  dL: ['E2', '小さい コップ 1ぱいくらい'],
  L: ['E2', '大きい 牛にゅうパック 1本分'],
  kL: ['E3', '1Lのパック1000本分'],
  cc: ['E3', '1辺が1cmの立方体の体積'],
  mg: ['E3', '1gを1000こに分けた1こ分'],
  g: ['E3', '1円玉1この重さ'],
  kg: ['E3', '100gのおもり10こ分'],
  t: ['E3', '100kgの荷物10こ分'],
  秒: ['E3', '秒しんが1めもり進む時間'],
  分: ['E2', '長い はりが 1めもり すすむ 時間'],
  時間: ['E2', '長い はりが ひと回りする 時間'],
  日: ['E2', 'みじかい はりが 2回 回る 時間'],
  週間: ['E2', '日曜から 土曜までの 長さ'],
  '°': ['E4', '分度器の1めもり'],
  直角: ['E4', '分度器の半分の角'],
  'mm^2': ['E4', '1辺が1mmの正方形の面積'],
  'cm^2': ['E4', '1辺が1cmの正方形の面積'],
  'm^2': ['E4', '1辺が1mの正方形の面積'],
  a: ['E4', '1辺が10mの正方形の面積'],
  ha: ['E4', '1辺が100mの正方形の面積'],
  'km^2': ['E4', '1辺が1kmの正方形の面積'],
  'mm^3': ['E5', '1辺が1mmの立方体の体積'],
  'cm^3': ['E5', '1辺が1cmの立方体の体積'],
  'm^3': ['E5', '1辺が1mの立方体の体積'],
};

export function getUnitsGrade(units: MeasurementUnit[]): Grade {
  return getLatestGrade(...units.map(({symbol}) => UNIT_FACTS[symbol][0]));
}

export function hasUnitFacts(units: MeasurementUnit[]): boolean {
  return units.every(({symbol}) => symbol in UNIT_FACTS);
}

/** "1kgは 100gのおもり10こ分". Beside a cubic unit, the litre is a cube too. */
export function describeUnit(
  unit: MeasurementUnit,
  other: MeasurementUnit,
): string {
  const isCube = unit.symbol === 'L' && other.symbol.endsWith('^3');
  return `1${formatUnit(unit)}は ${isCube ? '1辺が10cmの立方体の体積' : UNIT_FACTS[unit.symbol][1]}`;
}

/** "1m＝100cm". */
export function formatUnitRelation(
  larger: MeasurementUnit,
  smaller: MeasurementUnit,
): string {
  return `1${formatUnit(larger)}＝${larger.size.div(smaller.size)}${formatUnit(smaller)}`;
}

/** Why one `larger` holds that many `smaller`. */
export function explainUnitRelation(
  larger: MeasurementUnit,
  smaller: MeasurementUnit,
): string {
  const factor = Number(larger.size.div(smaller.size));
  const one = `1${formatUnit(smaller)}`;
  const edgeCount = Math.round(Math.cbrt(factor));
  if (factor === 1) {
    return `${one}と 1${formatUnit(larger)}は、名前が ちがうだけで 同じ 大きさだよ。`;
  }
  if (larger.dimension === 'area') {
    return `${one}の正方形が、たてにも横にも${Math.sqrt(factor)}こずつならぶよ。`;
  }
  return (larger.symbol + smaller.symbol).includes('^3') &&
    edgeCount ** 3 === factor
    ? `${one}の立方体が、たて、横、高さに${edgeCount}こずつならぶよ。`
    : `${one}が ${factor}こ あつまると、1${formatUnit(larger)}に なるよ。`;
}
