import {ProblemRejection} from '../../explanation/ProblemRejection';
import {createOperation} from '../../math/numeral';
import {
  formatInverseCheck,
  INVERSE_OPERATORS,
} from '../../rules/arithmetic/checks';
import {buildOperationStep} from '../../rules/arithmetic/evaluationSteps';
import {computeOperation} from '../../rules/arithmetic/operationFigure';
import {buildDrawing, drawSegment} from '../../rules/mensuration/drawing';
import {buildCircleFigure} from '../../rules/mensuration/shapeFigures';
import {
  buildAligningSteps,
  finishInUnits,
  getAmount,
} from '../../rules/quantities/conversionSteps';
import {
  formatQuantity,
  formatUnit,
  hasBlank,
  KNOWN_QUANTITY,
  listUnits,
  parseQuantity,
  QUANTITY,
} from '../../rules/quantities/quantity';
import {ShortQuestionReader} from '../../rules/shortQuestions/ShortQuestionReader';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

/** 「直径8cmの円の半径より」, which a story unit would read as 8cm. */
const CONVERTED_OPERAND_PATTERN =
  /([半直])径が?[\d.]+[cm]?mの[円球]の(?!\1)[半直]径(?:の長さ)?(?:より|の(?:[和差]|ちがい|何倍)|を[合あ]わせ)/;

export const radiusAndDiameter = defineUnit({
  id: 'E3/radiusAndDiameter',
  grade: 'E3',
  topic: '円と球の半径・直径',
  prerequisiteId: 'E2/timesAsMany',
  keywords: ['半径', '直径', 'コンパス', '球'],
  examples: [
    '半径が7cmの円の直径は何cmですか。',
    '直径18cmの球の半径は何cmですか。',
  ],
  parentGuide: {
    method:
      '直径は中心を通る直線で、半径2本がまっすぐつながったものです。図にかいて、2倍か半分かをたしかめます。',
    commonMistake: '半径と直径のことばを取りちがえがちです。',
    questions: [
      '「中心からはしまでは、どっち？」',
      '「答えは、もとの長さより長い？」',
    ],
  },

  recognizeProblem(problem) {
    if (CONVERTED_OPERAND_PATTERN.test(problem.sentence)) {
      throw new ProblemRejection(
        'unsupported',
        'an operand is a radius given as a diameter, or the reverse',
      );
    }
    const reader = new ShortQuestionReader(problem);
    const given = reader.takeMatch(
      `([半直]径)(?:の長さ)?[がは]?(${KNOWN_QUANTITY})`,
    );
    const isRadiusGiven = given?.[1] === '半径';
    const shape =
      given &&
      reader.takeMatch(isRadiusGiven ? '直径' : '半径') &&
      reader.takeMatches(/[円球]/)[0]?.[0];
    const templateText = reader.takeMatch(QUANTITY)?.[0];
    if (!shape || !reader.isFullyRead(/長さ/)) {
      return null;
    }
    const [quantity, template] = [given[2], templateText ?? []]
      .flat()
      .map(parseQuantity);
    const unit = listUnits([quantity, template ?? quantity])?.at(-1);
    return unit?.dimension === 'length' &&
      quantity.value.gt(0) &&
      (!template || hasBlank(template))
      ? {quantity, template, unit, shape, isRadiusGiven}
      : null;
  },

  buildExplanation({quantity, template, unit, shape, isRadiusGiven}) {
    const [givenName, askedName] = isRadiusGiven
      ? ['半径', '直径']
      : ['直径', '半径'];
    const operation = createOperation(
      getAmount({quantity, unit}),
      isRadiusGiven ? '×' : '÷',
      2,
    );
    const result = computeOperation(operation);
    const figure = buildDrawing(
      {kind: 'circle', center: [0, 0], radius: 5},
      drawSegment([-5, 0], [0, 0], '半径', {tone: 'primary', mark: 'tick'}),
      drawSegment([0, 0], [5, 0], '半径', {tone: 'secondary', mark: 'tick'}),
      {kind: 'point', at: [0, 0]},
    );
    const wording = {
      title: isRadiusGiven ? '2倍する' : '半分にする',
      body: `直径は半径2本分だから、${formatQuantity(quantity)}を${isRadiusGiven ? '2倍' : '2等分'}するよ。`,
      narration: '半径は、どこではかっても同じ長さだよ。',
      reason: `直径は中心を通るから、中心で同じ長さの半径2本に分かれるんだ。`,
    };
    const step = {
      ...buildOperationStep(operation, wording, formatUnit(unit)),
      figure,
    };
    const {steps, answer} = finishInUnits(
      [...buildAligningSteps([{quantity, unit}]), step],
      result,
      unit,
      template,
    );
    const wrongResult = computeOperation({
      ...operation,
      operator: INVERSE_OPERATORS[operation.operator],
    });
    return spellDraftForGrade('E3', {
      hints: [
        {
          title: `${askedName}はどこ？`,
          body: `${shape === '球' ? '球をま半分に切ると円になるよ。' : ''}色のついた線が${givenName}だね。\n${askedName}は、どこからどこまでの長さかな。`,
          narration: '真ん中の点が中心だよ。指でなぞってみよう。',
          figure: buildCircleFigure(
            1,
            formatQuantity(quantity),
            !isRadiusGiven,
          ),
        },
        {
          title: 'いくつ分？',
          body: '直径の中に、半径は何本入っているかな。',
          narration: '中心の左と右に分けて、見てみよう。',
          figure,
        },
      ],
      steps,
      answer,
      conclusion: {
        check: formatInverseCheck(operation, result.latex),
        takeaway: '直径の長さは、半径の2倍だよ。',
        narration: `答えは${answer.text}。${isRadiusGiven ? '半径を2本まっすぐにつなぐと、直径になるね' : '直径を中心で半分に分けると、半径になるね'}。`,
      },
      mistakes: [
        {
          name: '半径と直径のとりちがえ',
          answerText: finishInUnits(steps, wrongResult, unit, template).answer
            .text,
          hint: '半径と直径は、どちらが長いのかな。',
        },
      ],
      simplerExplanations: [
        '丸いピザの、まん中からはしまでが半径。まん中を通って、はしからはしまでが直径だよ。',
        'コンパスを1cm開いて円をかくと、円のはばは2cmになるね。',
      ],
      alternativeMethod: isRadiusGiven
        ? `${formatQuantity(quantity)}を2つたしてもいいよ。`
        : `同じ長さを2つたして${formatQuantity(quantity)}になる長さをさがしてもいいよ。`,
    });
  },

  generateSimilarProblems({isRadiusGiven}, {pickInteger}) {
    const texts = [
      `半径が${pickInteger(3, 15)}cmの円の直径は何cmですか。`,
      `直径が${pickInteger(3, 12) * 2}cmの球の半径は何cmですか。`,
    ];
    const [same, other] = isRadiusGiven ? texts : texts.toReversed();
    return [
      same,
      other,
      `直径が${pickInteger(2, 7) * 2 + 1}cmの円の半径は何cm何mmですか。`,
    ];
  },
});
