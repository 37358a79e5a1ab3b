import {CURRICULUM_UNITS, findUnit} from '../..';
import {WORD_PROBLEM_UNITS} from '../../wordProblems';
import {testUnitProperties} from '../support/unitAssertions';

it('has unique unit ids and resolvable prerequisites', () => {
  const unitIds = CURRICULUM_UNITS.map(unit => unit.id);
  expect(unitIds).toEqual([...new Set(unitIds)]);
  expect(
    CURRICULUM_UNITS.map(unit => unit.prerequisiteId).filter(
      unitId => unitId && !findUnit(unitId),
    ),
  ).toEqual([]);
});

testUnitProperties(
  CURRICULUM_UNITS.filter(unit => !WORD_PROBLEM_UNITS.includes(unit)),
);
