import type {Figure, Grade} from '@pintoku/common';
import type {ExplanationDraft, StepDraft} from '../../explanation/types';
import {buildChoiceAnswer} from '../wording/answers';
import {spellDraftForGrade} from '../wording/gradeSpelling';

/** Every text is written for spellDraftForGrade. */
interface Naming {
  grade: Grade;
  topic: string;
  name: string;
  /** The definition of each choice, as a noun phrase. */
  definitions: Record<string, string>;
  /** What the names are decided by: 「辺の 長さ」. */
  criterion: string;
  /** The second hint, a question about `markedFigure`. */
  question: string;
  /** Steps that establish `finding`. */
  steps?: StepDraft[];
  /** What is true of this shape, without its name. */
  finding: string;
  /** Narration that leads from `finding` to the name. */
  clue: string;
  figure: Figure;
  markedFigure?: Figure;
  /** An everyday way to make or find the shape. */
  model: string;
}

/** Explains "what is this shape called?" as a choice among `definitions`. */
export function buildNamingDraft({
  grade,
  topic,
  name,
  definitions,
  criterion,
  question,
  steps = [],
  finding,
  clue,
  figure,
  markedFigure = figure,
  model,
}: Naming): ExplanationDraft {
  const choices = Object.keys(definitions);
  const otherNames = choices.filter(choice => choice !== name);
  return spellDraftForGrade(grade, {
    topic,
    hints: [
      {
        title: '図に かこう',
        body: `図に かくと、こんな 形だよ。\n${criterion}は、どう なって いるかな。`,
        narration:
          '向きや大きさが変わっても、形の名前は変わらないよ。特ちょうをさがそう。',
        figure,
      },
      {
        title: `${criterion}を 見よう`,
        body: question,
        narration: '問題に書いてあることを、図の中で指さしてみよう。',
        figure: markedFigure,
      },
    ],
    steps: [
      ...steps,
      {
        title: '名前を えらぶ',
        body: `${finding}\nこの 形の 名前は どれかな。`,
        narration: clue,
        reason: `この なかまの 名前は、見た 目では なく、${criterion}で きまるからだよ。`,
        figure: markedFigure,
      },
    ],
    answer: buildChoiceAnswer(name, choices),
    conclusion: {
      check: `${definitions[name]}だね。`,
      takeaway: `${criterion}で 見分けよう。`,
      narration: `答えは${name}。身の回りにも、同じ形がないかさがしてみよう。`,
      figure: markedFigure,
    },
    mistakes: otherNames.map(otherName => ({
      name: '形の名前の取りちがえ',
      answerText: otherName,
      hint: `${otherName}は、${definitions[otherName]}だよ。図の 形と くらべて みよう。`,
    })),
    simplerExplanations: [
      model,
      `たとえば ${otherNames[0]}は、${definitions[otherNames[0]]}だね。図の 形とは、どこが ちがうかな。`,
    ],
    alternativeMethod:
      '知って いる 形を 1つずつ かいて、あわない ものを けして いっても いいよ。',
  });
}
