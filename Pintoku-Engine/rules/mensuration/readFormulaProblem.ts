import {isJuniorHigh} from '@pintoku/common';
import type {MeasurementUnit} from '../../math/measurementUnits';
import type {Problem} from '../../problem/types';
import type {Measurement} from '../quantities/conversionSteps';
import {
  getUnit,
  hasBlank,
  KNOWN_QUANTITY,
  listUnits,
  parseQuantity,
  QUANTITY,
  type Quantity,
} from '../quantities/quantity';
import {
  getQuestion,
  ShortQuestionReader,
} from '../shortQuestions/ShortQuestionReader';
import {
  MEASURE_POWERS,
  type Formula,
  type FormulaDimension,
  type Measure,
} from './formula';

export interface FormulaProblem {
  formula: Formula;
  /** One per dimension, then the measure. The one that is asked for has no quantity. */
  slots: (Partial<Measurement> & {
    unit: MeasurementUnit;
    source?: NonNullable<FormulaDimension['sources']>[number];
  })[];
  askedIndex: number;
  /** The units to answer in, when the question names them. */
  template?: Quantity;
  pi: string;
}

const MEASURE_LABELS: Record<Measure, string> = {
  まわりの長さ: 'まわり',
  円周: '円周|(?<=円の?|,の)(?:まわり|周)',
  面積: '面積|広さ',
  体積: '[体容]積',
};
const IGNORED =
  /図形|立体|内のり|の?形(?:をした|の)?|公式を使って|長さ|すれば(?:よい|いい)|つくります|かきます/;

function getPoweredUnit(
  {symbol}: MeasurementUnit,
  power: number,
): MeasurementUnit {
  return getUnit(power === 1 ? symbol : `${symbol}^${power}`);
}

/** The length unit that makes `unit` most directly: m for ha, cm for L. */
function getLengthUnit({symbol, dimension}: MeasurementUnit): MeasurementUnit {
  const symbolWithoutExponent = symbol.replace(/\^\d/, '');
  return getUnit(
    dimension === 'length' || symbolWithoutExponent !== symbol
      ? symbolWithoutExponent
      : dimension === 'area' || symbol === 'kL'
        ? 'm'
        : 'cm',
  );
}

function takeSlot(
  reader: ShortQuestionReader,
  {name, label = name, sources = []}: FormulaDimension,
) {
  const takeQuantity = (source: string) =>
    reader.takeMatch(
      `(?:${source})(?:の長さ)?[がはをも]?(?:それぞれ)?(${KNOWN_QUANTITY})`,
    )?.[1];
  const text = takeQuantity(label);
  if (text) {
    return {quantity: parseQuantity(text)};
  }
  for (const source of sources) {
    const sourceText = takeQuantity(source.name);
    if (sourceText) {
      return {quantity: parseQuantity(sourceText), source};
    }
  }
  return reader.takeMatch(label) && {};
}

function readWithFormula(
  problem: Problem,
  formula: Formula,
): FormulaProblem | null {
  const reader = new ShortQuestionReader(problem);
  const piMatch = reader.takeMatch(
    /円周率[はを]?(3(?:\.14?)?)(?![\d.])(?:とし(?:ます|て)|とする|を使(?:います|って))?/,
  );
  const dimensions = [
    ...formula.dimensions,
    {name: MEASURE_LABELS[formula.measure]},
  ];
  const found: ({quantity?: Quantity} | null)[] = dimensions.map(dimension =>
    takeSlot(reader, dimension),
  );
  const hasShape =
    reader.takeMatches(formula.shapeLabel ?? formula.shape).length > 0 ||
    formula.measure === '円周';
  if (!hasShape || found.includes(null)) {
    return null;
  }
  const templateText = reader.takeMatch(QUANTITY)?.[0];
  const template = templateText ? parseQuantity(templateText) : undefined;
  const askedIndex = found.findIndex(slot => !slot?.quantity);
  const needsPiLetter =
    formula.words.includes('3.14') && !piMatch && isJuniorHigh(problem.grade);
  if (
    needsPiLetter ||
    found.filter(slot => !slot?.quantity).length !== 1 ||
    !reader.isFullyRead(IGNORED)
  ) {
    return null;
  }
  const quantities = found.flatMap(slot => slot?.quantity ?? []);
  const givenUnits = [
    ...new Set(
      quantities.flatMap(({parts}) =>
        parts.map(part => getLengthUnit(part.unit)),
      ),
    ),
  ].sort((left, right) => left.size.compare(right.size));
  const lengthUnit =
    givenUnits.length > 1 && template
      ? getLengthUnit(template.parts.at(-1)!.unit)
      : givenUnits[0];
  const powers = [
    ...formula.dimensions.map(dimension => dimension.power ?? 1),
    MEASURE_POWERS[formula.measure],
  ];
  const slots = found.map((slot, index) => ({
    ...slot,
    unit: getPoweredUnit(lengthUnit, powers[index]),
  }));
  const hasRightDimensions = slots.every(
    ({quantity = template, unit}) =>
      !quantity || listUnits([quantity])![0].dimension === unit.dimension,
  );
  return hasRightDimensions &&
    (!template || hasBlank(template)) &&
    quantities.every(({value}) => value.gt(0))
    ? {formula, slots, askedIndex, template, pi: piMatch?.[1] ?? '3.14'}
    : null;
}

/** A question that gives all but one of the dimensions and the measure of one of `formulas`. */
export function readFormulaProblem(
  problem: Problem,
  formulas: Formula[],
): FormulaProblem | null {
  const question = getQuestion(problem);
  return (
    formulas
      .filter(({shape, shapeLabel = shape}) =>
        new RegExp(shapeLabel).test(question),
      )
      .map(formula => readWithFormula(problem, formula))
      .find(Boolean) ?? null
  );
}
