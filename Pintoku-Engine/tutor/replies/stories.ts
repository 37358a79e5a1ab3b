import {stripRuby} from '@pintoku/common';
import {matchesMessage} from '../analyzeMessage';
import {
  buildAnswer,
  foldMarkup,
  pickWording,
  type Responder,
} from '../conversation';
import {compileWords, foldText} from '../foldText';
import {listStatements} from '../slideStatements';
import {splitSentences} from '../sentences';
import {DOUBT_PATTERN, WHY_PATTERN} from '../vocabulary';
import {explainStep} from '../stepTexts';

const GOAL_PATTERN = compileWords(`
  (?:なに|なん|何)を?(?:もとめ|きかれ|きいて|こたえ|だせば|だすの) もんだい(?:ぶん)?の?(?:いみ|がよめ) どういうもんだい
`);
const EXPRESSION_PATTERN = compileWords(`
  (?<!こう|てい|ちゅう|とう)しき(?:は|を|が|の|に|って(?=どう|なにを?かく|なにになる))?(?:どう|なに|なん(?![でて])|たて|つくり|つくれ|かきかた|おしえ|わか[らん]|でき|[?]*$) どんなしき どうやって.{0,4}しき
`);
const UNIT_PATTERN = compileWords(`
  たんいは?(?:なに|なん(?!で)|どう|どれ|どっち|[?]|.{1,5}でいい) こたえに.{1,4}(?:つけ|いる) こたえ(?:の|は)?(?:かきかた|どうかく|なんてかく)
`);
const OMISSION_PATTERN = /^(?:って|[はを])?(?:[書か]かな|つけな|つけわす|いる)/;
const FORMULA_PATTERN = compileWords(
  '^こうしき[はをが]?(?:おしえ|わすれ|わか[らん]|なんだっけ|どれ|[?])',
);
const OPERATION_CHOICE_PATTERN = compileWords(
  '(?:なに|なん)(?:ざん|さん) 何算 ざん.*どっち どっち.*ざん',
);
const OPERATIONS = Object.entries({
  たし算: 'たしざん たす[のん] たし(?:ちゃ|たら|ても) たさな',
  ひき算: 'ひきざん ひく[のん] ひい(?:ちゃ|たら|ても) ひかな',
  かけ算: 'かけざん かける[のん] かけ(?:ちゃ|たら|ても) かけな',
  わり算: 'わりざん わる[のん] わっ(?:ちゃ|たら|ても) わらな',
}).map(([name, words], index) => ({
  name,
  pattern: compileWords(words),
  operator: '+-×÷'[index],
}));

/** 「なにをもとめるの？」, 「しきはどうなるの？」, 「たんいは？」 */
export const respondToStoryQuestion: Responder = conversation => {
  const {problemText, expression, slides, answer, takeaway} =
    conversation.explanation;
  const sentences = splitSentences(problemText);
  if (matchesMessage(conversation, GOAL_PATTERN)) {
    const question = sentences[sentences.length - 1].replace(/。$/, '');
    return buildAnswer(
      pickWording(
        conversation,
        `きかれて いるのは「${question}」だね。`,
        `聞かれているのは「${question}」だね。`,
      ) + slides[1].body,
    );
  }
  const formula =
    matchesMessage(conversation, FORMULA_PATTERN) &&
    [takeaway, ...slides.slice(0, -1).flatMap(listStatements)].find(sentence =>
      /[一-鿿さり][＝×÷]|公式/.test(stripRuby(sentence)),
    );
  if (formula) {
    return buildAnswer(`${formula}\n${slides[slides.length - 2].body}`);
  }
  const unit = /[\d$]([^\d$]+)$/.exec(stripRuby(answer.text))?.[1];
  const asksAboutUnit =
    matchesMessage(conversation, UNIT_PATTERN) ||
    (unit &&
      OMISSION_PATTERN.test(
        conversation.foldedMessage.split(foldText(unit))[1] ?? '',
      ));
  if (unit && asksAboutUnit) {
    return buildAnswer(
      pickWording(
        conversation,
        `もんだいで きかれて いる とおりに、こたえには「${unit}」を つけよう。`,
        `答えの単位は、問題で聞かれているとおり「${unit}」にしよう。`,
      ),
    );
  }
  if (!expression || !matchesMessage(conversation, EXPRESSION_PATTERN)) {
    return null;
  }
  const steps = slides.slice(2, -1);
  const index = steps.findIndex(({body}) => /\$[^$]*=/.test(body));
  return index < 0
    ? null
    : buildAnswer(
        ...steps
          .slice(index)
          .map(({body, reason = ''}) =>
            [body, splitSentences(reason)[0]].join('\n'),
          ),
      );
};

/** 「なんでかけ算？」, 「たし算じゃだめ？」: why the story calls for its operation. */
export const respondToOperationQuestion: Responder = conversation => {
  const {expression, slides} = conversation.explanation;
  const named = OPERATIONS.filter(({pattern}) =>
    matchesMessage(conversation, pattern),
  );
  const isChoice = matchesMessage(conversation, OPERATION_CHOICE_PATTERN);
  const isDoubt = [WHY_PATTERN, DOUBT_PATTERN, /ざん[?]/].some(pattern =>
    matchesMessage(conversation, pattern),
  );
  if (
    !expression ||
    /[a-z]/.test(foldMarkup(expression)) ||
    !(isChoice || (named.length > 0 && isDoubt))
  ) {
    return null;
  }
  const used = OPERATIONS.filter(({operator}) =>
    foldMarkup(expression).includes(operator),
  );
  const operation = named.find(item => used.includes(item)) ?? used.at(-1);
  const steps = slides.filter(
    ({title, body, reason}) =>
      reason && operation?.pattern.test(foldMarkup(title + body)),
  );
  if (!operation || steps.length === 0) {
    return null;
  }
  const correction =
    named.length > 0 && !named.includes(operation)
      ? `ここでは、${named[0].name}では なく ${operation.name}を つかうよ。`
      : '';
  return buildAnswer(...steps.map(step => correction + explainStep(step)));
};
