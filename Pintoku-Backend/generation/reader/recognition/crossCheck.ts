import {clamp, minBy, range, sortBy, sumBy} from 'es-toolkit';
import {joinColumns, type Plane} from '../image/plane';
import type {Models} from './models';
import type {RecognizedLine} from './recognizeLine';
import {STRIP_GLYPH_HEIGHT} from './strip';
import {
  createToken,
  DIGIT_LIKE_COUNTER_PATTERN,
  getBestText,
  normalizeCandidates,
  type Token,
} from './tokens';

const SPAN_GAP = 14;
const MAX_PAIR_DISTANCE = 0.6 * STRIP_GLYPH_HEIGHT;
/** How often each recognizer is taken to be wrong when it is certain. */
const OWN_ERROR_RATE = 0.004;
const STOCK_ERROR_RATE = 0.02;
/** The stock recognizer often drops thin marks, and with them the dots of ÷. */
const STOCK_OMISSION_RATE = 0.4;

const STOCK_CONFUSIONS: Record<string, string> = {'÷': '+−=:', 1: '/'};

const CHECKED_PATTERN = /^[\d.+−×÷=()/xyab]$/;
const LOOK_ALIKES = [
  '0Oo〇○D',
  '1lI|丨',
  '2Zz',
  '5Ss',
  '6b',
  '9gq',
  '+十',
  '−-—一_~',
  '×xX',
  '=二',
  '.,·、。',
];
const SHAPE_BY_CHARACTER = new Map(
  LOOK_ALIKES.flatMap(group =>
    [...group].map(character => [character, group[0]]),
  ),
);

/** A stretch of a line's strip that holds digits and operators. */
interface Span {
  plane: Plane;
  left: number;
  right: number;
  tokens: Token[];
}

function getShape(text: string): string {
  const character = text.normalize('NFKC').trim();
  return SHAPE_BY_CHARACTER.get(character) ?? character;
}

/** Returns the emptiest column between a span's outermost character and its neighbour. */
function findBoundary(
  strip: Plane,
  column: number,
  neighbor: Token | undefined,
  direction: number,
): number {
  const distance = Math.min(
    Math.abs((neighbor?.column || Infinity) - column),
    STRIP_GLYPH_HEIGHT,
  );
  const columns = range(
    Math.round(distance * 0.2),
    Math.round(distance * 0.8) + 1,
  ).map(offset =>
    clamp(Math.round(column) + direction * offset, 0, strip.width - 1),
  );
  return minBy(columns, x =>
    Math.round(
      sumBy(range(strip.height), y => strip.data[y * strip.width + x] ** 2) * 4,
    ),
  )!;
}

function findSpans({strip, tokens}: RecognizedLine): Span[] {
  const characters = tokens.filter(
    token => getBestText(token).trim() || Number.isNaN(token.column),
  );
  const mask = characters
    .map(token =>
      CHECKED_PATTERN.test(getBestText(token)) ? getBestText(token) : ' ',
    )
    .join('');
  return [...mask.matchAll(/\S*\d\S*/g)].map(({index, 0: {length}}) => {
    const first = characters[index];
    const last = characters[index + length - 1];
    return {
      plane: strip,
      left: findBoundary(strip, first.column, characters[index - 1], -1),
      right: findBoundary(strip, last.column, characters[index + length], 1),
      tokens: tokens.slice(tokens.indexOf(first), tokens.indexOf(last) + 1),
    };
  });
}

/** Returns how likely the stock recognizer is to produce `stockToken` where `text` is written. */
function getLikelihood(stockToken: Token, text: string): number {
  const shape = getShape(text);
  const getWeight = (stockShape: string) => {
    const isOmission =
      stockShape === '' || STOCK_CONFUSIONS[shape]?.includes(stockShape);
    return stockShape === shape
      ? 1
      : isOmission
        ? STOCK_OMISSION_RATE
        : STOCK_ERROR_RATE;
  };
  return sumBy(
    stockToken.candidates,
    candidate => candidate.probability * getWeight(getShape(candidate.text)),
  );
}

function combineTokens(token: Token, stockToken: Token): Token {
  const stockText = getBestText(stockToken).normalize('NFKC').replace('-', '−');
  const stockCandidates =
    /^[\d.+−×÷=]$/.test(stockText) || DIGIT_LIKE_COUNTER_PATTERN.test(stockText)
      ? [{text: stockText, probability: OWN_ERROR_RATE}]
      : [];
  const candidates = [...token.candidates, ...stockCandidates].map(
    ({text, probability}) => ({
      text,
      probability: probability * getLikelihood(stockToken, text),
    }),
  );
  return {...token, candidates: normalizeCandidates(candidates)};
}

const isSpace = (token: Token) =>
  token.candidates.slice(0, 2).every(({text}) => !text.trim());

/** Pairs tokens by position, those that agree first. A token without a partner is paired with "nothing". */
function combineSpan(tokens: Token[], stockTokens: Token[]): Token[] {
  const pairs = tokens
    .filter(token => !isSpace(token))
    .flatMap(token =>
      stockTokens.map(stockToken => ({
        token,
        stockToken,
        distance: Math.abs(token.column - stockToken.column),
      })),
    )
    .filter(pair => pair.distance <= MAX_PAIR_DISTANCE);
  const getCost = ({token, stockToken, distance}: (typeof pairs)[number]) =>
    distance / MAX_PAIR_DISTANCE -
    (getBestText(token) && getBestText(stockToken)
      ? 1 + getLikelihood(stockToken, getBestText(token))
      : 0);
  const partners = new Map<Token, Token>();
  const unpaired = new Set(stockTokens);
  for (const {token, stockToken} of sortBy(pairs, [getCost])) {
    if (!partners.has(token) && unpaired.delete(stockToken)) {
      partners.set(token, stockToken);
    }
  }
  return sortBy(
    [
      ...tokens.map(token =>
        isSpace(token)
          ? token
          : combineTokens(
              token,
              partners.get(token) ?? createToken('', token.column),
            ),
      ),
      ...[...unpaired].map(stockToken =>
        combineTokens(createToken('', stockToken.column), stockToken),
      ),
    ],
    ['column'],
  );
}

/**
 * Reads the digits and operators of `lines` again with the stock recognizer, in
 * one run. Agreement settles a doubt, and disagreement raises one.
 */
export async function crossCheckLines(
  lines: RecognizedLine[],
  models: Models,
): Promise<RecognizedLine[]> {
  const spansByLine = lines.map(findSpans);
  const spans = spansByLine.flat();
  if (spans.length === 0) {
    return lines;
  }
  const {plane, offsets} = joinColumns(spans, SPAN_GAP);
  const stockTokens = (await models.recognizeWithStockModel(plane)).filter(
    token => getBestText(token) !== ' ',
  );
  return lines.map((line, lineIndex) => {
    const tokens = [...line.tokens];
    for (const span of spansByLine[lineIndex]) {
      const spanStockTokens = stockTokens
        .map(token => ({
          ...token,
          column: token.column - offsets[spans.indexOf(span)] + span.left,
        }))
        .filter(
          token =>
            token.column >= span.left - 2 && token.column <= span.right + 2,
        );
      tokens.splice(
        tokens.indexOf(span.tokens[0]),
        span.tokens.length,
        ...combineSpan(span.tokens, spanStockTokens),
      );
    }
    return {...line, tokens};
  });
}
