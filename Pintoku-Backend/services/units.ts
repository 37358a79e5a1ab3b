import type {Grade, Unit} from '@pintoku/common';
import {
  CURRICULUM_UNITS,
  findUnit,
  typesetNotation,
  type UnitSummary,
} from '@pintoku/engine';
import {ApiError} from '../utils/ApiError';
import type {Context} from './context';

export function getUnit(unitId: string): UnitSummary {
  const unit = findUnit(unitId);
  if (!unit) {
    throw new ApiError('NOT_FOUND', 'unitId is not a curriculum unit');
  }
  return unit;
}

const serializedUnits = new Map<string, Unit>();

export function serializeUnit(
  {textAnalyzer}: Context,
  {id, grade, topic, examples}: UnitSummary,
): Unit {
  const unit = serializedUnits.get(id) ?? {
    id,
    grade,
    topic: textAnalyzer.annotateRuby(topic),
    exampleText: textAnalyzer.annotateRuby(typesetNotation(examples[0])),
  };
  serializedUnits.set(id, unit);
  return unit;
}

export function listUnits(context: Context, grade: Grade): Unit[] {
  return CURRICULUM_UNITS.filter(unit => unit.grade === grade).map(unit =>
    serializeUnit(context, unit),
  );
}
