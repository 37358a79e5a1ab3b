import {getValue} from '../../math/evaluatePolynomial';
import {listIntegers} from '../../math/integers';
import {Polynomial} from '../../math/Polynomial';
import {listFactors} from '../factoring/factorFormulas';
import type {QuestionReader} from '../questions/QuestionReader';

/** The numbers that a claim is about, in letters. */
interface NumberSubject {
  name: string;
  numbers: Polynomial[];
  /** Why these expressions cover every such number. */
  basis: string;
}

export interface NumberClaim {
  subject: NumberSubject;
  /** LaTeX of the calculation on the subject's numbers. */
  calculation: string;
  property: string;
  /** The LaTeX that shows the property, with □ in place of `inner`. */
  form: string;
  inner: Polynomial;
  justification: string;
}

const KIND = '(整数|自然数|偶数|奇数)';
const RUN = '(?:連続する|連続した|続いた)';

function readSubject(reader: QuestionReader): NumberSubject | null {
  const run = reader.takeMatch(
    `(?:${RUN}([2-5])つの|([2-5])つの${RUN})${KIND}`,
  );
  if (run) {
    const [name, , , kind] = run;
    const first = getValue({偶数: '2n', 奇数: '2n+1'}[kind] ?? 'n');
    const step = first.coefficient.valueOf();
    const numbers = listIntegers(0, Number(run[1] ?? run[2]) - 1).map(index =>
      first.add(index * step),
    );
    return {name, numbers, basis: `続いた${kind}は${step}ずつ大きくなる。`};
  }
  if (
    reader.takeMatch(
      /2けたの(?:正の整数|自然数|整数)(?:と|から),?その(?:数の)?[十一]の位(?:の数字?)?と[十一]の位(?:の数字?)?を入れ[か替換]え(?:てできる|た)(?:自然数|整数|数)/,
    )
  ) {
    return {
      name: '2けたの数と、位を入れかえた数',
      numbers: ['10a+b', '10b+a'].map(getValue),
      basis: '十の位の数は、10のまとまりの個数を表す。',
    };
  }
  const pair = reader.takeMatch(
    /([偶奇]数)(?:と|から)([偶奇]数)|2つの([偶奇]数)|([偶奇]数)どうし/,
  );
  const kinds = pair
    ? [1, 2].map(index => pair[index] ?? pair[3] ?? pair[4])
    : (reader.takeMatch(/([偶奇]数)(?=の(?:2乗|平方))/)?.slice(1) ?? []);
  return kinds.length > 0
    ? {
        name: kinds.join('と'),
        numbers: kinds.map((kind, index) =>
          getValue(`2${pair ? 'mn'[index] : 'n'}+${Number(kind === '奇数')}`),
        ),
        basis: `偶数は2×整数、奇数はそれより1大きい数。${pair ? '関係のない2数には、別の文字を使う。' : ''}`,
      }
    : null;
}

function readCalculation(
  reader: QuestionReader,
  numbers: Polynomial[],
): string | undefined {
  const square = '(?:2乗|平方)';
  const member = '(?:方|ほう)?の?(?:整数|自然数|[偶奇]数|数)?の?';
  const operands = numbers.map(number => number.toOperand());
  const squares = numbers.map(number => `${number.toBase()}^2`);
  const isPair = numbers.length === 2;
  const calculations: [string, string | false][] = [
    [
      `${square}の差|大きい${member}${square}から,?小さい${member}${square}を[ひ引](?:いた(?:差|数)|くと)`,
      isPair && squares.toReversed().join('-'),
    ],
    [`${square}の和`, squares.join('+')],
    [`(?<=,)の${square}`, numbers.length === 1 && squares[0]],
    ['(?<=,)と?の和', operands.join('+')],
    ['(?<=,)と?の差|(?<=,)を[ひ引]いた(?:差|数)', isPair && operands.join('-')],
    ['(?<=,)と?の積', isPair && operands.join('×')],
  ];
  const calculation = calculations.find(
    ([pattern, latex]) => latex && reader.takeMatch(pattern),
  )?.[1];
  const [, addend, subtrahend] =
    reader.takeMatch(
      /に(\d+)を(?:加えた数|たした数|加えると|たすと)|から(\d+)を[ひ引](?:いた数|くと)/,
    ) ?? [];
  return calculation
    ? calculation +
        (addend ? `+${addend}` : '') +
        (subtrahend ? `-${subtrahend}` : '')
    : undefined;
}

function readProperty(
  reader: QuestionReader,
  value: Polynomial,
  numbers: Polynomial[],
): Omit<NumberClaim, 'subject' | 'calculation'> | null {
  const middle = reader.takeMatch(
    /(?:真ん中|まん中|中央)の(?:整数|自然数|[偶奇]数|数)の(\d)倍/,
  );
  if (middle && numbers.length % 2 === 1) {
    const inner = numbers[(numbers.length - 1) / 2];
    return {
      property: middle[0],
      form: `${middle[1]}×□`,
      inner,
      justification: `$${inner}$は真ん中の数`,
    };
  }
  const sum = reader.takeMatch(
    /(?:はじめの|もとの|その)?2(?:つの(?:整|自然)?)?数の和/,
  );
  if (sum) {
    return {
      property: '2数の和',
      form: `${numbers[0].toOperand()}+□`,
      inner: numbers.at(-1)!,
      justification: 'これははじめの2数をたした式',
    };
  }
  const square = reader.takeMatch(
    /(その間の|間にある)?(?:ある)?(整数|[偶奇]数)の(?:2乗|平方)/,
  );
  if (square) {
    const inner = Polynomial.sum(numbers).div(numbers.length);
    const remainder = inner
      .sub(Number(square[2] === '奇数'))
      .div(square[2] === '整数' ? 1 : 2);
    return remainder.getDenominator().equals(1) && listFactors(value).length > 1
      ? {
          property: square[0],
          form: '□^2',
          inner,
          justification: `$${inner}$は${square[2]}`,
        }
      : null;
  }
  const [property, multiple] =
    reader.takeMatch(/([1-9]\d?)(?:の倍数|でわりきれる)|[偶奇]数/) ?? [];
  const [divisor, remainder] = [
    Number(multiple ?? 2),
    Number(property === '奇数'),
  ];
  const inner = value.sub(remainder).div(divisor);
  return property && inner.getDenominator().equals(1)
    ? {
        property: multiple ? `${multiple}の倍数` : property,
        form: `${divisor}×□${remainder ? '+1' : ''}`,
        inner,
        justification: `$${inner}$は整数`,
      }
    : null;
}

export function formatClaimForm(
  {form}: Pick<NumberClaim, 'form'>,
  inner: Polynomial,
): string {
  return form.replace('□', inner.toBase()).replace('×(', '(');
}

/** Null unless the claim is understood and is an identity. */
export function readNumberClaim(reader: QuestionReader): NumberClaim | null {
  const subject = readSubject(reader);
  const calculation = subject && readCalculation(reader, subject.numbers);
  const property =
    calculation && readProperty(reader, getValue(calculation), subject.numbers);
  reader.takeMatches(
    /(?:文字式?|式)を使って|説明|証明|わけ|理由|に等し(?:い|くなる)|になります|いつも|必ず/,
  );
  return property &&
    getValue(formatClaimForm(property, property.inner)).equals(
      getValue(calculation),
    )
    ? {subject, calculation, ...property}
    : null;
}
