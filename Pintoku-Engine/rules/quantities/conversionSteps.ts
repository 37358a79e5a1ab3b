import type {Answer, StepDraft} from '../../explanation/types';
import type {MeasurementUnit} from '../../math/measurementUnits';
import {createNumeral, type Numeral} from '../../math/numeral';
import {buildArrowFigure} from '../arithmetic/figures';
import {
  buildQuantityAnswer,
  createQuantity,
  createTemplate,
  fillQuantity,
  formatQuantity,
  listUnits,
  type Quantity,
} from './quantity';
import {explainUnitRelation, formatUnitRelation} from './unitFacts';

/** A given quantity, and the unit that the formula needs it in. */
export interface Measurement {
  quantity: Quantity;
  unit: MeasurementUnit;
}

function isInUnit({quantity, unit}: Measurement): boolean {
  return quantity.parts.every(part => part.unit === unit);
}

export function getAmount(measurement: Measurement): Numeral {
  const {quantity, unit} = measurement;
  return isInUnit(measurement)
    ? quantity.parts[0].amount!
    : createNumeral(quantity.value.div(unit.size));
}

/** The largest and the smallest unit of `quantities`. */
export function getOuterUnits(
  quantities: Quantity[],
): [MeasurementUnit, MeasurementUnit] {
  const units = listUnits(quantities)!;
  return [units[0], units.at(-1)!];
}

/** One slide for each measurement that is not yet in its unit. Written for spellDraftForGrade. */
export function buildAligningSteps(measurements: Measurement[]): StepDraft[] {
  return measurements
    .filter(measurement => !isInUnit(measurement))
    .map(measurement => {
      const converted = createQuantity([
        {amount: getAmount(measurement), unit: measurement.unit},
      ]);
      const [before, after] = [measurement.quantity, converted].map(
        formatQuantity,
      );
      const relation = formatUnitRelation(
        ...getOuterUnits([measurement.quantity, converted]),
      );
      return {
        title: '単位を そろえる',
        body: `単位が ちがうと 計算できないね。${relation}だから、\n${before}＝${after}`,
        narration: '式を立てる前に、単位をそろえておこう。',
        reason: `${before}の 数を そのまま 使うと、1つ分の 大きさが ちがう 数を 計算して しまうからだよ。`,
        figure: buildArrowFigure(before, 'なおす', after),
      };
    });
}

/**
 * Ends `steps`, whose last □ is `result` in `unit`, in the units of `template`.
 * Written for spellDraftForGrade.
 */
export function finishInUnits(
  steps: StepDraft[],
  result: Numeral,
  unit: MeasurementUnit,
  template = createTemplate([unit]),
): {steps: StepDraft[]; answer: Answer} {
  const computed = createQuantity([{amount: result, unit}]);
  if (isInUnit({quantity: template, unit})) {
    return {steps, answer: buildQuantityAnswer(template, computed)};
  }
  const last = steps.at(-1)!;
  const units = getOuterUnits([computed, template]);
  const [before, after] = [computed, template].map(formatQuantity);
  return {
    answer: buildQuantityAnswer(
      template,
      fillQuantity(template, computed.value),
    ),
    steps: [
      ...steps.with(-1, {
        ...last,
        body: last.body.replace(/=□\$(?=[^$]*$)/, () => `=${result.latex}$`),
      }),
      {
        title: '単位を なおす',
        body: `きかれて いる 単位で 答えよう。${formatUnitRelation(...units)}だね。\n${before}＝${after}`,
        narration:
          '計算で出た単位と、問題で聞かれている単位がちがうね。最後に直そう。',
        reason: explainUnitRelation(...units),
        figure: buildArrowFigure(before, 'なおす', after),
      },
    ],
  };
}
