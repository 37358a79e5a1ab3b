import {GRADES, listFigureText, stripRuby} from '@pintoku/common';
import {explainProblem} from '@pintoku/engine';
import fc from 'fast-check';
import {
  getExplanation,
  testUnitProperties,
} from '../../../Pintoku-Engine/__tests__/support/unitAssertions';
import {ProblemRejection} from '../../../Pintoku-Engine/explanation/ProblemRejection';
import {WORD_PROBLEM_UNITS} from '../../../Pintoku-Engine/wordProblems';
import {MAX_STORY_LENGTH} from '../../../Pintoku-Engine/wordProblems/parsing/parseStory';
import {solveStoryText} from '../../../Pintoku-Engine/wordProblems/solveStoryText';
import {createTextAnalyzer} from '../../generation/furigana';
import {FAMILY_STORIES} from './familyCases';
import {PROOF_CASES} from './proofCases';
import {REFUSED_STORIES, SOLVED_STORIES} from './storyCases';

/** FUZZ_RUN_COUNT=20000 runs a deeper search than the default. */
const FUZZ_RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 150);

let analyzeMorphemes;

beforeAll(async () => {
  ({analyzeMorphemes} = await createTextAnalyzer());
});

describe('solving', () => {
  it.each(SOLVED_STORIES)(
    'solves %s',
    (_relation, grade, text, expectedValues) => {
      expect(
        getExplanation(text, grade, analyzeMorphemes).answer.values,
      ).toEqual(expectedValues);
    },
  );

  it.each(REFUSED_STORIES)('refuses %s', (_cause, grade, text) => {
    expect(explainProblem({text, grade, analyzeMorphemes})).toMatchObject({
      status: 'rejected',
      reason: 'unsupported',
    });
  });

  it('refuses a story longer than MAX_STORY_LENGTH', () => {
    const text = `${'よい天気です。'.repeat(MAX_STORY_LENGTH / 7)}あめが5こあります。2こ食べると、のこりは何こですか。`;
    expect(solveStoryText(text, 'E3', analyzeMorphemes)).toBeNull();
  });

  it('reads or refuses stories spliced from the clauses of others, without crashing', () => {
    const clauses = [
      ...SOLVED_STORIES.map(row => row[2]),
      ...FAMILY_STORIES.map(row => row[1]),
      ...WORD_PROBLEM_UNITS.flatMap(unit => unit.examples),
    ].map(text => text.split(/(?<=[、。])/));
    const storyArbitrary = fc
      .tuple(
        fc.constantFrom(...clauses),
        fc.constantFrom(...clauses.flat()),
        fc.nat(4),
        fc.nat(1),
        fc.constantFrom('$&', '0', '1', '何', 'x', '99999999999'),
      )
      .map(([base, inserted, index, removedCount, numeral]) =>
        base
          .toSpliced(index, removedCount, inserted)
          .join('')
          .replace(/\d+/, numeral),
      );
    fc.assert(
      fc.property(storyArbitrary, fc.constantFrom(...GRADES), (text, grade) => {
        try {
          const solution = solveStoryText(text, grade, analyzeMorphemes);
          return (
            solution === null ||
            solution.model.targets.every(({quantity}) =>
              solution.values.has(quantity),
            )
          );
        } catch (error) {
          if (error instanceof ProblemRejection) {
            return true;
          }
          throw error;
        }
      }),
      {numRuns: FUZZ_RUN_COUNT, seed: 1, endOnFailure: true},
    );
  });
});

describe.each(PROOF_CASES)(
  'proof that %s',
  (_principle, provenText, expectedValue, unprovenText) => {
    it('solves the story that satisfies it', () => {
      expect(
        getExplanation(provenText, 'E5', analyzeMorphemes).answer.values,
      ).toEqual([expectedValue]);
    });

    it('refuses the story that does not', () => {
      expect(
        explainProblem({text: unprovenText, grade: 'E5', analyzeMorphemes})
          .status,
      ).toBe('rejected');
    });
  },
);

describe('teaching', () => {
  it('draws the story with its own nouns and says why a subtraction story is added', () => {
    const {slides} = getExplanation(
      'くりが 何こか ありました。16こ 食べたので、のこりは 25こです。はじめに 何こ ありましたか。',
      'E2',
      analyzeMorphemes,
    );
    expect(slides[1].figure.type).toBe('tapeDiagram');
    expect(listFigureText(slides[1].figure)).toContain('食べた 数');
    expect(slides[2].body).toMatch(/16こを もとに もどす.*たし算/);
    expect(slides.at(-1).body).toContain('$25+16=41$');
  });

  // prettier-ignore
  it.each([
    ['the standard of a comparison', 'J2', '第1四分位数は53点、四分位範囲は21点でした。第3四分位数は何点ですか。', '「第1四分位数」の53点より'],
    ['a whole that has the noun of its part', 'E1', 'うさぎが 9ひき います。そのうち 5ひきは しろで、ほかは くろです。くろい うさぎは なんびきですか。', '「全部のうさぎの数」の9ひき'],
    ['a repeated event', 'E1', 'すずめが 6わ います。4わ とんで きました。また 5わ とんで きました。すずめは なんわに なりましたか。', '「2回目にとんだ数」'],
  ])('names %s in the narration', (_quantity, grade, text, expectedText) => {
    const {slides} = getExplanation(text, grade, analyzeMorphemes);
    expect(stripRuby(slides[2].narration).replaceAll(' ', '')).toContain(expectedText);
  });

  it('names an amount that the question does not depend on', () => {
    const {slides, answer} = getExplanation(
      'いぬが 6ぴき、ねこが 4ひき います。いぬが 2ひき きました。いぬは なんびきに なりましたか。',
      'E1',
      analyzeMorphemes,
    );
    expect(slides[2].body).toContain('ねこの 4ひき');
    expect(answer.text).toBe('8ぴき');
  });
});

describe('sub-questions', () => {
  it.each([
    [
      'continues from the first',
      'あめが20こあります。\n(1) 5こ食べると、のこりは何こですか。\n(2) さらに3こ食べると、のこりは何こですか。',
      ['15', '12'],
    ],
    [
      'starts again from the header',
      'あめが20こあります。\n(1) 5こ食べると、のこりは何こですか。\n(2) 8こ食べると、のこりは何こですか。',
      ['15', '12'],
    ],
    [
      'uses the first result',
      '1本80円のえんぴつがあります。\n(1) 3本買うと、代金は何円ですか。\n(2) 500円出すと、おつりは何円ですか。',
      ['240', '260'],
    ],
  ])('offers both parts when the second %s', (_link, text, expectedValues) => {
    const {choices} = explainProblem({text, grade: 'E3', analyzeMorphemes});
    expect(
      choices.flatMap(
        choice => getExplanation(choice, 'E3', analyzeMorphemes).answer.values,
      ),
    ).toEqual(expectedValues);
  });
});

it.each(WORD_PROBLEM_UNITS)(
  'gives every example of $id to that unit',
  ({id, grade, examples}) => {
    expect(
      examples.map(
        text => getExplanation(text, grade, analyzeMorphemes).unitId,
      ),
    ).toEqual(examples.map(() => id));
  },
);

// A unit's examples come from its templates, so the first one already generates them all.
testUnitProperties(
  WORD_PROBLEM_UNITS.map(unit => ({
    ...unit,
    examples: unit.examples.slice(0, 1),
  })),
  () => analyzeMorphemes,
);
