import {parseExpression, stripDecorations} from '@pintoku/common';
import Fraction from 'fraction.js';
import type {
  Answer,
  ExplanationDraft,
  StepDraft,
} from '../../explanation/types';
import {formatKanjiNumeral} from '../../math/kanjiNumerals';
import {Polynomial} from '../../math/Polynomial';
import type {Random} from '../../math/random';
import type {Problem} from '../../problem/types';
import {
  buildEquationFigure,
  formatEvaluation,
  formatSubstitution,
} from '../algebra/display';
import {isAsSimple} from '../algebra/practice';
import type {ProblemForm} from '../questions/problemForms';
import {buildValueCheck} from '../rewriting/rewriteSlides';
import {formatValue} from '../wording/answers';
import {
  evaluateFormula,
  getSizes,
  listInputs,
  solveModel,
  type ModelSolution,
} from './solveModel';
import type {
  FormulaModel,
  FormulaRule,
  Quantity,
  QuantityValues,
} from './types';

const MAX_VARIATION_COUNT = 25;
const MEASUREMENT_PATTERN = /(?<![\d.{])\d+(?=(°|度)|π?[ckm]?m)/g;

function hasOperation(formula: string): boolean {
  return /\W/.test(formula);
}

/** Textbooks write 十二角形, not 12角形. */
function spellPolygonNames(markup: string): string {
  return markup.replace(
    /(\$?)(\d+)\1(?=角形)/g,
    (_, _delimiter, digits: string) => formatKanjiNumeral(new Fraction(digits)),
  );
}

/** What is worth a second look in an answer of `unit`. */
function describeReview(unit: Quantity['unit']): string {
  const remarks: Record<string, string> = {
    1: '図のほかの長さとくらべて、ありそうな長さかも見ておこう。',
    2: '面積は、長さを2回かけた量になっているはずだよ。式を見なおしてみよう。',
    3: '体積は、長さを3回かけた量になっているはずだよ。式を見なおしてみよう。',
    '°': '直角のいくつ分くらいかを考えて、図とくらべておこう。',
  };
  return (
    remarks[unit] ?? '式の数が何を表していたか、自分の言葉で言ってみよう。'
  );
}

/** Words one solution of a model. */
class ModelWriter {
  constructor(
    private readonly model: FormulaModel,
    private readonly solution: ModelSolution,
  ) {}

  private getUnit(letter: string): string {
    const {unit} = this.model.quantities[letter];
    const lengthUnit = this.solution.unit;
    return typeof unit === 'string'
      ? unit
      : lengthUnit && lengthUnit + ['', '²', '³'][unit - 1];
  }

  private formatQuantity(
    letter: string,
    values = this.solution.values,
  ): string {
    const value = values[letter];
    const unit = this.getUnit(letter);
    const printed = unit === '°' ? value.withDecimals() : value;
    return spellPolygonNames(
      formatValue(
        unit && value.terms.length > 1 ? printed.toOperand() : printed,
      ) + unit,
    );
  }

  private formatWorking(formula: string): string {
    const {values} = this.solution;
    return `$${stripDecorations(formatEvaluation(formula, values, evaluateFormula(formula, values)!))}$`;
  }

  private fillText(template: string): string {
    const text = template
      .replace(/<(=?)([^>]+)>/g, (_, showsWorking: string, formula: string) =>
        showsWorking
          ? this.formatWorking(formula)
          : `$${evaluateFormula(formula, this.solution.values)}$`,
      )
      .replace(/\[(\w+)\]/g, (_, key: string) => this.solution.names[key]);
    return spellPolygonNames(text);
  }

  /** The figure after `stepCount` rules, with `targets` still open. */
  private buildFigure(stepCount: number, targets: string[], showsIdea = true) {
    const {givens, plan, values, names} = this.solution;
    const known = [
      ...Object.keys(givens),
      ...plan.slice(0, stepCount).map(rule => rule.target),
    ];
    const getLabel = (letter: string) => {
      if (known.includes(letter)) {
        return this.formatQuantity(letter);
      }
      return targets.includes(letter) ? '?' : undefined;
    };
    return this.model.buildFigure({
      target: targets[0],
      showsIdea,
      names,
      sizes: getSizes(values),
      getLabel,
    });
  }

  private buildAnswer(
    letters: string[],
    values = this.solution.values,
  ): Answer {
    const getName = (letter: string) =>
      letters.length > 1
        ? this.solution.names[letter]
        : this.solution.answerPrefix;
    return {
      text: letters
        .map(letter => getName(letter) + this.formatQuantity(letter, values))
        .join('、'),
      values: letters.map(letter => `${values[letter]}`),
    };
  }

  private buildEquationSteps({
    target,
    narration,
    reason,
    equation,
  }: FormulaRule): StepDraft[] {
    const {plan, values, names} = this.solution;
    const {relation, basis, reducedSide, solving} = equation!;
    const withUnknown = {...values, [target]: Polynomial.fromLetter('x')};
    const latex = relation.replace(/[^=:]+/g, formula =>
      formatSubstitution(formula, withUnknown),
    );
    const reduced = [withUnknown, values]
      .map(each => evaluateFormula(reducedSide, each))
      .join('=');
    return [
      {
        title: '式をつくる',
        body: `${this.fillText(basis)}求める値を$x$とすると、\n$${latex}$`,
        narration: '図のどの長さが、式のどこに入るのかを、1つずつ確かめよう。',
        reason: this.fillText(reason),
        figure: this.buildFigure(plan.length - 1, [target]),
      },
      {
        title: `${names[target]}を求める`,
        body: `${solving}\n$x=\\square$`,
        narration: this.fillText(narration),
        reason: `$${stripDecorations(latex)}$を整理すると$${reduced}$になって、$x$だけの簡単な方程式として解けるからだよ。`,
        figure: buildEquationFigure(latex, reduced),
      },
    ];
  }

  private buildSteps(): StepDraft[] {
    const {plan, values, names} = this.solution;
    return plan.flatMap((rule, index) => {
      const {target, formula, body, narration, reason} = rule;
      const isLast = index === plan.length - 1;
      if (isLast && rule.equation) {
        return this.buildEquationSteps(rule);
      }
      const result = hasOperation(formula)
        ? `$${formatSubstitution(formula, values)}=${isLast ? '\\square' : values[target]}$`
        : `${names[target]}は ${isLast ? `□${this.getUnit(target)}` : this.formatQuantity(target)}`;
      return {
        title: `${names[target]}を求める`,
        body: `${this.fillText(body)}\n${result}`,
        narration: this.fillText(narration),
        reason: this.fillText(reason),
        figure: this.buildFigure(isLast ? index : index + 1, [target]),
      };
    });
  }

  /** Recomputes a given from the result where a rule does that, and otherwise undoes the last operation. */
  private describeCheck(): string {
    const {plan, givens, values, names} = this.solution;
    const last = plan.at(-1)!;
    // Undoing one operation says little about a root, so an earlier result may be checked instead.
    const checkedLetters = (values[last.target].hasRoot ? plan : [last]).map(
      rule => rule.target,
    );
    const inverse = this.model.rules.find(
      ({target, formula}) =>
        target in givens &&
        listInputs(formula).some(letter => checkedLetters.includes(letter)) &&
        evaluateFormula(formula, values),
    );
    if (inverse) {
      return `逆に${names[inverse.target]}を求めると ${this.formatWorking(inverse.formula)}`;
    }
    return hasOperation(last.formula)
      ? buildValueCheck(
          parseExpression(formatSubstitution(last.formula, values))!,
        ).check
      : this.fillText(last.reason);
  }

  private listMistakes() {
    const {plan, values, asked} = this.solution;
    return plan.flatMap(({target, mistake}, index) => {
      const mistaken = [
        {target, formula: mistake?.formula},
        ...plan.slice(index + 1),
      ].reduce<QuantityValues | null>((known, rule) => {
        const value =
          known && rule.formula && evaluateFormula(rule.formula, known);
        return value ? {...known, [rule.target]: value} : null;
      }, values);
      return mistake &&
        mistaken &&
        asked.every(letter => mistaken[letter].compare(0) > 0)
        ? [
            {
              name: mistake.name,
              hint: this.fillText(mistake.hint),
              answerText: this.buildAnswer(asked, mistaken).text,
            },
          ]
        : [];
    });
  }

  buildDraft(): ExplanationDraft {
    const {
      topic,
      observation,
      takeaway,
      simplerExplanation,
      alternativeMethod,
    } = this.model;
    const {plan, givens, values, asked, names} = this.solution;
    const last = plan.at(-1)!;
    const answer = this.buildAnswer(asked);
    const givensText = listInputs(plan[0].formula)
      .map(letter => `${names[letter]}は${this.formatQuantity(letter)}`)
      .join('、');
    const askedNames = asked.map(letter => names[letter]).join('と');
    const facts = Object.keys(givens).map(
      letter => `${names[letter]}は${this.formatQuantity(letter)}`,
    );
    const route = plan.map(rule => names[rule.target]);
    return {
      topic,
      hints: [
        {
          title: `求めるのは${names[asked[0]]}`,
          body: this.fillText(observation),
          narration: `求めるのは${askedNames}だね。問題に書いてあることが、図のどこにあたるかを確かめよう。`,
          figure: this.buildFigure(0, asked, false),
        },
        {
          title: plan.length > 1 ? `まず${route[0]}から` : '使える関係は？',
          body: this.fillText(plan[0].hint),
          narration: `${givensText && `${givensText}だね。`}図を見て、${route[0]}の求め方を考えてみよう。`,
          figure: this.buildFigure(0, [plan[0].target]),
        },
      ],
      steps: this.buildSteps(),
      blank: this.buildAnswer([last.target]),
      answer,
      conclusion: {
        check: this.describeCheck(),
        takeaway,
        narration: `答えは、${answer.text}。${describeReview(this.model.quantities[last.target].unit)}`,
      },
      bindings: last.equation && [{x: `${values[last.target]}`}],
      mistakes: this.listMistakes(),
      simplerExplanations: [
        `わかっていることを書き出そう。${facts.join('、')}だね。ここから${route.length > 1 ? `${route.join('、')}の順に、1つずつ` : `${route[0]}を`}求めるよ。`,
        this.fillText(simplerExplanation),
      ],
      alternativeMethod: this.fillText(alternativeMethod),
    };
  }
}

/** The same sentence with other measurements and an equally simple answer, or undefined. */
function varyMeasurements(
  model: FormulaModel,
  {values, plan}: ModelSolution,
  problem: Problem,
  random: Random,
) {
  for (let attempt = 0; attempt < MAX_VARIATION_COUNT; attempt++) {
    const sentence = problem.sentence.replace(
      MEASUREMENT_PATTERN,
      (digits, degreeSign?: string) => {
        const offset = random.pickInteger(-3, 3) * (degreeSign ? 5 : 1);
        return digits === '90' && degreeSign
          ? digits
          : `${Math.max(2, Number(digits) + offset)}`;
      },
    );
    const varied =
      sentence !== problem.sentence &&
      solveModel(model, {...problem, sentence});
    const isSuitable = (letter: string) =>
      varied &&
      isAsSimple(varied.values[letter], values[letter]) &&
      varied.values[letter].hasRoot === values[letter].hasRoot;
    if (plan.every(rule => isSuitable(rule.target))) {
      return `${sentence.replaceAll(',', '，')}。`;
    }
  }
  return undefined;
}

/** Explains any question that gives some quantities of `model` and asks for others. */
export function defineFormulaQuestion(
  model: FormulaModel,
): ProblemForm<ModelSolution> {
  return {
    recognizeProblem: problem => solveModel(model, problem),
    buildExplanation: solution => new ModelWriter(model, solution).buildDraft(),
    generateSimilarProblems(solution, random, problem) {
      const [standard, ...others] = model.listPractice(random);
      const variation = problem.sentence.includes('\\')
        ? undefined
        : varyMeasurements(model, solution, problem, random);
      return [variation ?? standard, ...others];
    },
  };
}
