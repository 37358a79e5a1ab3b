import {
  formatLatex,
  hasNodeType,
  isExpression,
  parseExpression,
  parseNotation,
  type Expression,
  type Notation,
  type RelationNode,
} from '@pintoku/common';
import {normalizeAnswer} from './normalizeAnswer';

export interface AnswerPart {
  /** The letter in x＝3, or the words in 兄 1200円 and 午後3時. */
  label: string;
  value: Expression;
  unit: string;
}

export interface ParsedAnswer {
  /** 'list', 'ratio', 'point', or the signs of an equation or ascending inequality. */
  structure: string;
  parts: AnswerPart[];
}

// prettier-ignore
const COUNTER_SPELLINGS = Object.entries({
  個: 'こ|コ|つ|ケ', 人: 'にん|名', 円: 'えん', 本: '[ほぼぽ]ん', 枚: 'まい', 冊: 'さつ', 匹: '[ひびぴ]き',
  台: 'だい', 羽: '[わばぱ]', 回: 'かい', 杯: '[はばぱ]い', 倍: 'ばい', 歳: 'さい|才', 点: 'てん', 頭: 'とう',
  箱: '[はぱ]こ', 袋: 'ふくろ', 皿: 'さら', 通り: 'とおり|通', 番目: 'ばんめ|ばん目|番め|番', 脚: 'きゃく', 束: 'たば',
  時間: 'じかん', 時: 'じ', 分: '[ふぷぶ]ん(?:かん)?|分間|ぶ', 秒: 'びょう(?:かん)?|秒間', 日: 'にち|日間',
  割: 'わり', 厘: 'りん', '°': '度|ど|°C',
}).map(([counter, source]) => new RegExp(`^(?:${counter}|${source})$`));

const LATIN_UNIT_PATTERN =
  /(?<=[\da-zπ})] ?)(?:[cmk]m|[km]g|[dkm]L|ha|[mgLlℓta])(?:\^[23])?(?= ?(?:$|[\d,]|[^ -~×÷±π√]))/g;
/** Japanese text, signs that are units, and Latin units between 〈 and 〉. */
const WORD_PATTERN = /((?:〈[^〉]*〉|°C?|[%\u3041-\u30ff\u3400-\u9fff])+)/;

export function areUnitsEqual(left: string, right: string): boolean {
  return (
    left === right ||
    COUNTER_SPELLINGS.some(pattern => pattern.test(left) && pattern.test(right))
  );
}

function buildParts(value: Expression, label = ''): AnswerPart[] {
  const latex = formatLatex(value);
  const values = latex.includes('\\pm')
    ? ['+', '-'].map(sign => parseExpression(latex.replaceAll('\\pm', sign))!)
    : [value];
  return values.map(signedValue => ({label, value: signedValue, unit: ''}));
}

function convertRelation({
  operands,
  operators,
}: RelationNode): ParsedAnswer | null {
  const [left] = operands;
  const right = operands[operands.length - 1];
  if (operators.every(operator => operator === '=')) {
    if (left.type === 'point' && right.type === 'point') {
      return {
        structure: 'list',
        parts: right.coordinates.flatMap((value, index) =>
          buildParts(value, formatLatex(left.coordinates[index] ?? value)),
        ),
      };
    }
    if (
      left.type !== 'variable' &&
      hasNodeType(left, 'variable') &&
      operands.every(isExpression)
    ) {
      return {
        structure: '=',
        parts: operands.flatMap(operand => buildParts(operand)),
      };
    }
    // In "7+5=12" the child has written the working before the answer.
    return left.type === 'variable' && isExpression(right)
      ? {
          structure: 'list',
          parts: buildParts(right, left.name.replace('∠', '')),
        }
      : convertNotation(right);
  }
  if (!operands.every(isExpression)) {
    return null;
  }
  const isDescending = '>≧'.includes(operators[0]);
  return {
    structure: isDescending
      ? operators
          .toReversed()
          .join('')
          .replaceAll('>', '<')
          .replaceAll('≧', '≦')
      : operators.join(''),
    parts: (isDescending ? operands.toReversed() : operands).flatMap(operand =>
      buildParts(operand),
    ),
  };
}

function convertNotation(notation: Notation): ParsedAnswer | null {
  const buildAnswer = (structure: string, values: Expression[]) => ({
    structure,
    parts: values.flatMap(value => buildParts(value)),
  });
  switch (notation.type) {
    case 'ratio':
      return buildAnswer('ratio', notation.terms);
    case 'point':
      return buildAnswer('point', notation.coordinates);
    case 'relation':
      return convertRelation(notation);
    case 'list':
      return joinAnswers(notation.items.map(convertNotation));
    case 'system':
      return joinAnswers(notation.relations.map(convertNotation));
    default:
      return isExpression(notation) ? buildAnswer('list', [notation]) : null;
  }
}

function joinAnswers(answers: (ParsedAnswer | null)[]): ParsedAnswer | null {
  if (answers.length === 0 || !answers.every(answer => answer !== null)) {
    return null;
  }
  return {
    structure: answers[0].structure,
    parts: answers.flatMap(answer => answer.parts),
  };
}

/**
 * Splits an answer into values, each with the words before and after it.
 * A letter in `variableNames` is never a unit. Returns null when there is no
 * value or one is malformed.
 */
export function parseAnswer(
  answerText: string,
  variableNames: string[],
): ParsedAnswer | null {
  const pieces = normalizeAnswer(answerText)
    .replace(LATIN_UNIT_PATTERN, unit =>
      variableNames.includes(unit.replace(/\^\d/, ''))
        ? unit
        : `〈${unit.replace(/^[lℓ]$/, 'L')}〉`,
    )
    .replace(/\d+%の/g, '〈$&〉')
    .replace(/あまり(?= ?[\d\\])/, ', ')
    .split(WORD_PATTERN);

  const answers: (ParsedAnswer | null)[] = [];
  let label = '';
  // split alternates between notation and the captured words.
  for (let index = 0; index < pieces.length; index += 2) {
    const source = pieces[index].replace(/^[ ,:=]+|[ ,]+$/g, '');
    const words = (pieces[index + 1] ?? '').replace(/[〈〉]/g, '');
    if (!source) {
      label = words;
      continue;
    }
    const notation =
      parseNotation(source) ??
      parseNotation(source.replace(/(?<=\d) (?=\d)/g, ', '));
    const answer = notation && convertNotation(notation);
    const isUnit = !/, *$/.test(pieces[index]);
    if (answer) {
      answer.parts[0].label ||= label.replace(/[はが]$/, '');
      answer.parts[answer.parts.length - 1].unit = isUnit
        ? words.replace(/[とか]$/, '')
        : '';
    }
    answers.push(answer);
    label = isUnit ? '' : words;
  }
  return joinAnswers(answers);
}
