import {isJuniorHigh, listFigureText} from '@pintoku/common';
import {explainProblem} from '@pintoku/engine';
import {getExplanation} from '../../../Pintoku-Engine/__tests__/support/unitAssertions';
import {createTextAnalyzer} from '../../generation/furigana';
import {FAMILY_STORIES} from './familyCases';
import {NEAR_MISS_STORIES} from './nearMissCases';

const MAX_SLIDE_COUNTS = {elementary: 8, juniorHigh: 9};

let analyzeMorphemes;

beforeAll(async () => {
  ({analyzeMorphemes} = await createTextAnalyzer());
});

describe.each(FAMILY_STORIES)(
  '%s %s',
  (grade, text, unitId, expectedValues) => {
    let explanation;

    beforeAll(() => {
      explanation = getExplanation(text, grade, analyzeMorphemes);
    });

    it(`is solved by ${unitId}`, () => {
      expect(explanation).toMatchObject({
        unitId,
        answer: {values: expectedValues},
      });
    });

    it('stays within MAX_SLIDE_COUNTS and has no caret outside math', () => {
      const prose = explanation.slides
        .flatMap(({title, body, reason}) => [title, body, reason])
        .join()
        .replace(/\$[^$]*\$/g, '');
      expect(explanation.slides.length).toBeLessThanOrEqual(
        MAX_SLIDE_COUNTS[isJuniorHigh(grade) ? 'juniorHigh' : 'elementary'],
      );
      expect(prose).not.toContain('^');
    });
  },
);

describe('a question about another quantity of a known family', () => {
  it.each(NEAR_MISS_STORIES)(
    'gets no wrong answer: %s %s',
    (grade, text, expectedValues) => {
      const result = explainProblem({text, grade, analyzeMorphemes});
      const values =
        result.status === 'ready' ? result.explanation.answer.values : [];
      expect(['', expectedValues]).toContain(values.join());
    },
  );
});

describe('teaching', () => {
  const text =
    '1mの重さが2.4kgの鉄のぼうがあります。このぼう3.5mの重さは何kgですか。';

  it("uses the story's amounts in every text that the tutor quotes", () => {
    const {slides, simplerExplanations, alternativeMethod, mistakes} =
      getExplanation(text, 'E5', analyzeMorphemes);
    for (const reply of [
      slides[2].reason,
      ...simplerExplanations,
      alternativeMethod,
      ...mistakes.map(({hint}) => hint),
    ]) {
      expect(reply).toMatch(/2\.4|3\.5|重さ/);
    }
  });

  it('advances the diagram from the second hint to the first step', () => {
    const {slides} = getExplanation(text, 'E5', analyzeMorphemes);
    expect(listFigureText(slides[2].figure)).not.toEqual(
      listFigureText(slides[1].figure),
    );
  });
});
