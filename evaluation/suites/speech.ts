import {gradeSchema} from '@pintoku/common';
import {z} from 'zod';
import {annotateRuby} from '../../Pintoku-Backend/generation/furigana';
import {loadOpenJTalk} from '../../Pintoku-Backend/generation/openJTalk';
import {
  getPronunciation,
  normalizePronunciation,
  spellForSynthesizer,
} from '../../Pintoku-Backend/generation/speech/pronunciation';
import {speakMarkup} from '../../Pintoku-Backend/generation/speech/speakMarkup';
import type {CreateCaseRunner} from './suite';

const caseSchema = z.object({
  latex: z.string(),
  grade: gradeSchema,
  reading: z.array(z.string()).optional(),
});

export const createCaseRunner: CreateCaseRunner = async () => {
  const openJTalk = await loadOpenJTalk();
  return rawCase => {
    const {latex, grade, reading: expectedReadings} = caseSchema.parse(rawCase);
    const spokenMarkup = speakMarkup(
      annotateRuby(openJTalk, `$${latex}$`),
      grade,
    );
    const reading = spellForSynthesizer(openJTalk, spokenMarkup)
      .map(text => getPronunciation(openJTalk, text))
      .join('');
    const isRight = expectedReadings
      ?.map(normalizePronunciation)
      .includes(normalizePronunciation(reading));
    return {
      output: {reading},
      score: expectedReadings && {
        group: 'expression',
        verdict: isRight ? 'right' : 'wrong',
        detail: `${grade} ${latex} gave ${reading}, expected one of ${expectedReadings.slice(0, 6).join(', ')}`,
      },
    };
  };
};
