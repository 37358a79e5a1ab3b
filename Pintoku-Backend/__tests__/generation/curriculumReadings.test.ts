import {parseMarkup} from '@pintoku/common';
import {CURRICULUM_UNITS, explainProblem} from '@pintoku/engine';
import {memoize, uniqBy} from 'es-toolkit';
import {annotateRuby, buildTextAnalyzer} from '../../generation/furigana';
import {analyzeReadings} from '../../generation/furigana/analyzeReadings';
import {annotateContent} from '../../generation/furigana/annotateContent';
import {loadOpenJTalk} from '../../generation/openJTalk';
import {
  getPronunciation,
  normalizePronunciation,
  spellForSynthesizer,
} from '../../generation/speech/pronunciation';
import {prepareSentences} from '../../generation/speech/sentences';

let openJTalk;
beforeAll(async () => {
  openJTalk = await loadOpenJTalk();
});

function listRuby(markup) {
  return parseMarkup(markup).filter(token => token.type === 'ruby');
}

function expectSpokenAsCaptioned({markup, spokenMarkup}) {
  expect(listRuby(spokenMarkup)).toEqual(
    expect.arrayContaining(listRuby(markup)),
  );
  const words = analyzeReadings(openJTalk, spokenMarkup);
  const pronunciation = spellForSynthesizer(openJTalk, spokenMarkup)
    .map(text => getPronunciation(openJTalk, text))
    .join('');
  expect({
    markup,
    silentWords: words.filter(
      ({text, kana}) => !kana && !/[、。？]/.test(text),
    ),
    pronunciation: normalizePronunciation(pronunciation),
  }).toEqual({
    markup,
    silentWords: [],
    pronunciation: normalizePronunciation(
      words.map(({kana}) => kana ?? '').join(''),
    ),
  });
}

it.each(CURRICULUM_UNITS)(
  '$id has ruby on every kanji and is pronounced as its ruby reads',
  unit => {
    const {analyzeMorphemes} = buildTextAnalyzer(openJTalk);
    const explanations = unit.examples.flatMap(
      text =>
        explainProblem({text, grade: unit.grade, analyzeMorphemes})
          .explanation ?? [],
    );
    const {content, kanjiWithoutRuby} = annotateContent(
      explanations,
      memoize(markup => annotateRuby(openJTalk, markup)),
    );
    expect(kanjiWithoutRuby).toEqual([]);

    const sentences = content.flatMap(({slides, grade, methodGrade}) =>
      slides.flatMap(({narration}) =>
        prepareSentences(narration, grade, methodGrade),
      ),
    );
    expect(sentences.length).toBeGreaterThan(0);
    uniqBy(sentences, ({markup}) => markup).forEach(expectSpokenAsCaptioned);
  },
);
