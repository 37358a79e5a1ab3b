import {
  GODAN_EXCEPTIONS,
  KANJI_STEM_ICHIDAN_PATTERN,
} from '../lexicon/predicates';
import type {Inflection} from './types';

/** What may follow: each state names a table of AUXILIARIES. */
type State =
  | 'irrealis'
  | 'voice'
  | 'continuative'
  | 'te'
  | 'ta'
  | 'plain'
  | 'volitional'
  | 'end';
type Form = [text: string, state: State, inflection?: Inflection];
/** A dictionary form conjugates again; any other text leads to the given state. */
type Auxiliary = [
  spellings: string,
  next: State | 'verb' | 'adjective',
  ...Inflection[],
];

export interface Conjugation {
  endOffset: number;
  inflections: Inflection[];
}

// prettier-ignore
const GODAN_ROWS: Record<string, [vowelRow: string, te: string]> = {
  う: ['わいえお', 'って'], く: ['かきけこ', 'いて'], ぐ: ['がぎげご', 'いで'], す: ['さしせそ', 'して'], つ: ['たちてと', 'って'],
  ぬ: ['なにねの', 'んで'], ぶ: ['ばびべぼ', 'んで'], む: ['まみめも', 'んで'], る: ['らりれろ', 'って'],
};

// prettier-ignore
const AUXILIARIES: Record<State, Auxiliary[]> = {
  irrealis: [
    ['ない', 'adjective', 'negative'], ['ず|ずに|ないで', 'end', 'negative'], ['なくなる', 'verb', 'negative'],
    ['なければなりません|なければなりませんでした|なくてはなりません|なければいけません', 'end', 'obligation'],
    ['なければならない|なければいけない|なくてはならない', 'adjective', 'obligation'],
  ],
  voice: [['れる', 'verb', 'passive'], ['せる', 'verb', 'causative']],
  continuative: [
    ['ます', 'end'], ['ました|ましたら', 'end', 'past'], ['ません', 'end', 'negative'], ['ませんでした', 'end', 'negative', 'past'],
    ['ましょう|なさい', 'end', 'request'], ['たい', 'adjective', 'desire'],
    ['終わる|おわる|終える|おえる|切る|上げる', 'verb', 'finishing'], ['始める|はじめる', 'verb', 'starting'],
    ['続ける|つづける', 'verb'], ['忘れる|わすれる', 'verb', 'negative'],
  ],
  te: [
    ['いる|ある|おる', 'verb', 'progressive'], ['いく|行く', 'verb', 'away'], ['くる|来る', 'verb', 'toward'],
    ['しまう|おく|みる', 'verb'], ['もらう', 'verb', 'received'], ['くれる', 'verb', 'granted'], ['ください', 'end', 'request'],
  ],
  ta: [['', 'plain', 'past'], ['ら', 'end', 'conditional'], ['り', 'end']],
  plain: [
    ['ことができる|ことが出来る|ことのできる', 'verb', 'potential'], ['ことになる|ことにする|とする|ものとする|と仮定する|と思う', 'verb'],
    ['必要がある', 'verb', 'obligation'], ['べき', 'plain', 'obligation'],
    ['予定です|予定でした|予定だ|つもりです|つもりだ', 'end', 'planned'], ['そうです|と考えられます|と考えられる|といえます', 'end'],
  ],
  volitional: [['とする|と思う', 'verb', 'attempt'], ['', 'end', 'request']],
  end: [],
};
const FINAL_STATES: State[] = ['continuative', 'te', 'plain', 'end'];

function listTeForms(te: string): Form[] {
  const ta = te.replace(/て$/, 'た').replace(/で$/, 'だ');
  return [
    [te, 'te'],
    [ta, 'ta'],
  ];
}

function listIchidanForms(stem: string, irrealis = stem, plain = stem): Form[] {
  return [
    [irrealis, 'irrealis'],
    [`${irrealis}ら`, 'voice'],
    [`${irrealis}さ`, 'voice'],
    [stem, 'continuative'],
    ...listTeForms(`${stem}て`),
    [`${plain}る`, 'plain'],
    [`${plain}れば`, 'end', 'conditional'],
    [`${irrealis}よう`, 'volitional'],
    [`${stem}よ`, 'end', 'request'],
  ];
}

function isIchidan(lemma: string): boolean {
  return (
    (/[いきぎじちにひびみりえけげせぜてでねへべめれ]る$/.test(lemma) ||
      KANJI_STEM_ICHIDAN_PATTERN.test(lemma)) &&
    !GODAN_EXCEPTIONS.includes(lemma)
  );
}

/** `lemma` decides the conjugation class, since かえる alone does not. */
function listVerbForms(spelling: string, lemma: string): Form[] {
  const stem = spelling.slice(0, -1);
  const root = spelling.slice(0, -2);
  if (spelling.endsWith('する')) {
    return [
      ...listIchidanForms(`${root}し`, `${root}し`, stem),
      [`${root}さ`, 'voice'],
      [`${root}せよ`, 'end', 'request'],
      [`${root}すべき`, 'plain', 'obligation'],
      ...listIchidanForms(`${root}でき`)
        .filter(() => root.length > 1)
        .map(([text, state]): Form => [text, state, 'potential']),
    ];
  }
  if (/(?:来|^く|てく)る$/.test(lemma)) {
    return spelling.endsWith('来る')
      ? listIchidanForms(stem)
      : listIchidanForms(`${root}き`, `${root}こ`, stem);
  }
  if (isIchidan(lemma)) {
    return listIchidanForms(stem);
  }
  const [[a, i, e, o], te] = GODAN_ROWS[spelling.at(-1)!] ?? GODAN_ROWS.る;
  return [
    [stem + a, 'irrealis'],
    [stem + a, 'voice'],
    [stem + i, 'continuative'],
    ...listTeForms(stem + (/[行い]く$/.test(spelling) ? 'って' : te)),
    [spelling, 'plain'],
    [`${stem}${e}ば`, 'end', 'conditional'],
    [stem + e, 'end', 'request'],
    [`${stem}${o}う`, 'volitional'],
    ...listIchidanForms(stem + e).map(([text, state]): Form => [
      text,
      state,
      'potential',
    ]),
  ];
}

function listAdjectiveForms(spelling: string): Form[] {
  const stem = spelling.slice(0, -1);
  return [
    [spelling, 'plain'],
    [`${spelling}です`, 'end'],
    [`${stem}く`, 'end', 'adverbial'],
    [`${stem}くて`, 'end'],
    [`${stem}く`, 'irrealis'],
    [`${stem}かった`, 'ta'],
    [`${stem}かったです`, 'end', 'past'],
    [`${stem}ければ`, 'end', 'conditional'],
  ];
}

function followState(
  text: string,
  state: State,
  {endOffset, inflections}: Conjugation,
): Conjugation[] {
  const continuations = AUXILIARIES[state].flatMap(
    ([spellings, next, ...added]) =>
      spellings.split('|').flatMap(spelling => {
        const inherited = [...inflections, ...added];
        if (next === 'verb' || next === 'adjective') {
          return listConjugations(
            text,
            endOffset,
            {wordClass: next, spelling},
            inherited,
          );
        }
        return text.startsWith(spelling, endOffset)
          ? followState(text, next, {
              endOffset: endOffset + spelling.length,
              inflections: inherited,
            })
          : [];
      }),
  );
  const own: Conjugation = {
    endOffset,
    inflections: state === 'plain' ? [...inflections, 'plain'] : inflections,
  };
  return FINAL_STATES.includes(state) ? [own, ...continuations] : continuations;
}

interface Conjugable {
  wordClass: 'verb' | 'adjective';
  /** The dictionary form as the story would spell it. */
  spelling: string;
  lemma?: string;
}

/** More auxiliaries than this in a row are not school Japanese. */
const MAX_INFLECTION_COUNT = 6;

/** Returns every inflected form of the word, auxiliaries included, that starts at `offset`. */
export function listConjugations(
  text: string,
  offset: number,
  {wordClass, spelling, lemma = spelling}: Conjugable,
  inherited: Inflection[] = [],
): Conjugation[] {
  if (
    inherited.length > MAX_INFLECTION_COUNT ||
    !text.startsWith(spelling.slice(0, -2), offset)
  ) {
    return [];
  }
  const forms =
    wordClass === 'verb'
      ? listVerbForms(spelling, lemma)
      : listAdjectiveForms(spelling);
  return forms
    .filter(([form]) => text.startsWith(form, offset))
    .flatMap(([form, state, inflection]) =>
      followState(text, state, {
        endOffset: offset + form.length,
        inflections: inflection ? [...inherited, inflection] : inherited,
      }),
    );
}

export function getPastForm({spelling, lemma = spelling}: Conjugable): string {
  return listVerbForms(spelling, lemma).find(([, state]) => state === 'ta')![0];
}
