import {
  buildKeypad,
  CURRICULUM_UNITS,
  explainProblem,
  markProblem,
} from '@pintoku/engine';
import {createTextAnalyzer} from '../../Pintoku-Backend/generation/furigana';
import {
  formatEditorTokens,
  parseEditorTokens,
} from '../../Pintoku-Client/components/keypad/editorMarkup';
import {layOutKeypad} from '../../Pintoku-Client/components/keypad/keys';

let analyzeMorphemes;
let explanations;

beforeAll(async () => {
  ({analyzeMorphemes} = await createTextAnalyzer());
  explanations = CURRICULUM_UNITS.flatMap(
    ({examples: [text], grade}) =>
      explainProblem({text, grade, analyzeMorphemes}).explanation ?? [],
  );
});

/** Returns what is left of `answerText` when a child types only what `keypad` offers. */
function typeAnswer(answerText, keypad) {
  const edits = Object.values(layOutKeypad(keypad))
    .flat(2)
    .map(key => key.edit);
  const characters = edits
    .flatMap(edit => edit.tokens?.[0].text ?? [])
    .join('');
  const valueText = answerText.replace(/\d+%の/g, '').replaceAll('、', ',');
  const tokens = parseEditorTokens(
    characters.includes('=') ? valueText : valueText.replace(/[a-z]=/g, ''),
  );
  const isUnitExponent = index =>
    [0, 1, 2].some(
      offset =>
        tokens[index - offset]?.structure === 'power' &&
        tokens[index - offset - 1].text === 'm',
    );
  const typedTokens = tokens.filter(
    (token, index) =>
      !isUnitExponent(index) && characters.includes(token.text ?? ''),
  );
  const hasEveryStructure = typedTokens.every(
    ({structure}) =>
      !structure || edits.some(edit => edit.structure === structure),
  );
  return hasEveryStructure ? formatEditorTokens(typedTokens) : '';
}

it('offers the keys with which each worked example can be answered correctly', () => {
  const failures = explanations.flatMap(
    ({unitId, problemText, grade, answer, blank}) =>
      [...new Set([answer, blank])].flatMap(expected => {
        if (expected.choices || expected.values.length === 0) {
          return [];
        }
        // The keypad has digits for the numeral of 正十二角形.
        const answerText = expected.text.replace(
          /[二三四五六七八九十]+(?=角形)/,
          expected.values[0],
        );
        const input = typeAnswer(answerText, buildKeypad(expected, grade));
        const {outcome} = markProblem(
          {
            prompt: expected === answer ? problemText : '',
            answer: expected,
            hint: '',
            mistakes: [],
          },
          input,
          grade,
        );
        return outcome === 'correct'
          ? []
          : `${unitId}: ${expected.text} typed as ${input} is ${outcome}`;
      }),
  );
  expect(explanations.length).toBeGreaterThan(100);
  expect(failures).toEqual([]);
});

it('keeps the answer of each worked example through the correction editor', () => {
  const failures = explanations.flatMap(
    ({unitId, problemText, grade, answer}) => {
      const text = formatEditorTokens(parseEditorTokens(problemText));
      const result = explainProblem({text, grade, analyzeMorphemes});
      return result.explanation?.answer.text === answer.text
        ? []
        : `${unitId}: ${problemText} became ${text}`;
    },
  );
  expect(failures).toEqual([]);
});
