import {isJuniorHigh} from '@pintoku/common';
import type {Answer} from '../../explanation/types';
import {Polynomial} from '../../math/Polynomial';
import {buildChoiceAnswer} from '../../rules/wording/answers';
import {NO_UNIT, type Unit} from '../lexicon/counters';
import type {Quantity, Solution, Target, Written} from '../model/types';
import {getConversionFactor} from '../model/workingUnits';
import {roundValue, writeValue} from '../model/writeValues';
import {containsTag} from '../parsing/tokens';
import {formatAmount, formatClockTime} from './formatAmount';

/** Splits a value in the last of `units` among all of them: 165cm is 1m65cm. */
function splitAmongUnits(value: Polynomial, units: Unit[]): Polynomial[] {
  let rest = value.coefficient.mul(units.at(-1)!.size);
  return units.map((unit, index) => {
    const part =
      index === units.length - 1
        ? rest.div(unit.size)
        : rest.div(unit.size).floor();
    rest = rest.sub(part.mul(unit.size));
    return Polynomial.from(part).withDecimals();
  });
}

/** The value of `target` in its smallest unit, before any rounding. */
export function getTargetValue(
  {workingUnits, values}: Solution,
  {quantity, units}: Target,
  from = values,
): Polynomial {
  return from
    .get(quantity)!
    .value.div(
      getConversionFactor({...quantity, unit: units.at(-1)!}, workingUnits),
    );
}

/** 「どれだけ」 is not answered with 0L7dL. */
export function listAnswerUnits(solution: Solution, target: Target): Unit[] {
  const {units, quantity} = target;
  const size = getTargetValue(solution, target).mul(units.at(-1)!.size);
  return quantity.mention?.amount.unit === NO_UNIT
    ? units.filter(
        unit => unit === units.at(-1) || size.compare(unit.size) >= 0,
      )
    : units;
}

export function buildTargetAnswer(
  solution: Solution,
  target: Target,
  from?: Map<Quantity, Written>,
): Answer {
  const {story} = solution.model;
  const {rounding, askedSymbol, asksExpression} = story.directions;
  const {quantity} = target;
  const units = listAnswerUnits(solution, target);
  const exact = getTargetValue(solution, target, from);
  if (units[0].dimension === 'clock') {
    const text = formatClockTime(
      exact.toNumber(),
      /午[前後]|ご[ぜご]/.test(story.text),
    );
    const asksMinutes =
      /[分ふぷ]/.test(quantity.mention?.token.surface ?? '') &&
      !text.includes('分');
    const fullText = asksMinutes ? `${text}0分` : text;
    return {text: fullText, values: fullText.match(/\d+/g)!};
  }
  const {latex: unsimplified, value: working} = solution.values.get(quantity)!;
  if (
    exact.letters.length > 0 &&
    !isJuniorHigh(story.grade) &&
    exact.equals(working)
  ) {
    return {
      text: askedSymbol
        ? `$${unsimplified}=${askedSymbol}$`
        : formatAmount(unsimplified, units[0]),
      values: [unsimplified],
    };
  }
  if (asksExpression && askedSymbol) {
    const latex =
      exact.getDenominator().letters.length > 0
        ? exact.toSingleFraction()
        : `${exact}`;
    return {text: `$${askedSymbol}=${latex}$`, values: [latex]};
  }
  const isRounded = rounding !== undefined && !rounding.roundsOperands;
  const value = isRounded ? roundValue(exact, rounding) : exact;
  const parts =
    units.length > 1 && value.isRational
      ? splitAmongUnits(value, units).map(String)
      : [isRounded ? `${value}` : writeValue(value, story).latex];
  const isSpeed = quantity.label.endsWith('速さ');
  const isApproximate =
    rounding || containsTag(quantity.mention?.before ?? [], 'approximate');
  const text = parts
    .map((latex, index) =>
      formatAmount(
        latex,
        units.at(index - parts.length)!,
        isSpeed ? quantity.perUnit : undefined,
      ),
    )
    .join('');
  return {text: (isApproximate && !isSpeed ? '約' : '') + text, values: parts};
}

export function buildStoryAnswer(solution: Solution): Answer {
  const {targets, choice} = solution.model;
  if (choice) {
    const [first, second] = targets.map(
      ({quantity}) => solution.values.get(quantity)!.value,
    );
    const choices = [...targets.map(({name}) => name!), 'どちらも同じ'];
    return buildChoiceAnswer(
      choices[
        first.equals(second)
          ? 2
          : Number(first.compare(second) > 0 !== (choice === 'larger'))
      ],
      choices,
    );
  }
  const answers = [solution.values, solution.alternativeValues]
    .filter(values => values !== undefined)
    .flatMap(values =>
      targets.map(target => {
        const answer = buildTargetAnswer(solution, target, values);
        const name =
          target.name ?? (target.quantity.label === 'あまり' ? 'あまり' : '');
        return {
          ...answer,
          text: (targets.length > 1 ? name : '') + answer.text,
        };
      }),
    );
  return {
    text: answers
      .map(({text}) => text)
      .join(solution.model.answerSeparator ?? '、'),
    values: answers.flatMap(({values}) => values),
  };
}
