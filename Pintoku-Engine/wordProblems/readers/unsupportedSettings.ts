import {
  containsLemma,
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
  isParticle,
  isPerson,
} from '../parsing/tokens';
import type {Mention, Story} from '../parsing/types';
import {
  getDimension,
  getParticle,
  isAsked,
  isGiven,
  listMentions,
} from './mentions';

/** 「25ページから48ページまで」 are positions, and both ends count. */
function isRangeStart(mention: Mention, {mentions}: Story): boolean {
  const next = mentions[mentions.indexOf(mention) + 1];
  return (
    getParticle(mention) === 'から' &&
    next?.clause === mention.clause &&
    getParticle(next) === 'まで' &&
    (mention.amount.unit.isCounter ||
      ['日', '年', ''].includes(mention.amount.unit.symbol)) &&
    getDimension(mention) !== 'clock'
  );
}

/** 「ゆうきさんと友だち3人で」 may be three people or four. */
function isOpenHeadcount({amount, before, modified}: Mention): boolean {
  const index = before.findLastIndex(token => isParticle(token, 'と'));
  const [companion, group] = [before[index - 1], before.slice(index + 1)];
  return (
    amount.unit.symbol === '人' &&
    amount.status === 'given' &&
    (isPerson(companion) ||
      (companion?.kind === 'noun' && companion.tags.length === 0)) &&
    group.every(token => isPerson(token) || isParticle(token, 'の')) &&
    isPerson(modified.at(-1) ?? group.at(-1))
  );
}

/** In 「3人の友だちと分ける」 the subject may take a share too. */
function isCompanionCount(mention: Mention): boolean {
  return (
    mention.amount.unit.symbol === '人' &&
    getParticle(mention) === 'と' &&
    hasTag(mention.verb, 'divide') &&
    mention.clause.tokens.filter(({amount}) => amount?.unit.symbol === '人')
      .length === 1
  );
}

/** Topics of the curriculum units. What those refuse is not a story about adding its numbers. */
const TECHNICAL_TERM_PATTERN = new RegExp(
  [
    '度数|階級|最頻|最ひん|中央値|四分位|範囲|はんい|無作為|標本|抽出|印をつけ',
    '座標|傾き|切片|グラフの|[xy]軸|絶対値|不等号|平方根|逆数|切り上げ|切り捨て|四捨五入|がい数|概数',
    '錯角|同位角|対頂角|内角|外角|中心角|円周角|中点|交わ|相似|拡大図|半球|曲面|表面積|側面積',
    '(?:色|かげ|影)[のを](?:ついた|つけた|ぬった)部分|斜線',
  ].join('|'),
);

/** Settings in which the plain reading of the amounts is off by one, or not proportional at all. */
const UNSUPPORTED_SETTINGS: Record<string, (story: Story) => boolean> = {
  'cuts are one fewer than pieces': ({mentions}) =>
    mentions.some(
      ({amount, verb, clause}) =>
        ['回', 'か所'].includes(amount.unit.symbol) &&
        containsLemma(
          amount.unit.symbol === '回' && verb ? [verb] : clause.sentence,
          '切る',
          '折る',
          '休む',
        ),
    ),
  'flights are one fewer than floors': story =>
    listMentions(story, '階').length > 0,
  'a range includes both ends': story =>
    story.mentions.some(mention => isRangeStart(mention, story)),
  'a count may leave out the person named': ({mentions, tokens}) =>
    mentions.some(isOpenHeadcount) ||
    mentions.some(isCompanionCount) ||
    tokens.some(
      (token, index) =>
        (hasLemma(token, '自分') ||
          (hasTag(token, 'name') &&
            mentions.some(
              mention =>
                isAsked(mention) && mention.amount.unit.symbol === '人',
            ))) &&
        hasLemma(tokens[index + 2], 'ふくめる', '含める', 'ふくむ', '入れる'),
    ),
  'things done at once take no longer': story =>
    listMentions(story, 'time').length > 1 &&
    listMentions(story, 'speed').length === 0 &&
    story.mentions.some(
      ({amount}) => amount.unit.isCounter && amount.value?.equals(1),
    ) &&
    containsTag(story.tokens, 'simultaneous') &&
    !containsTag(story.tokens, 'apart', 'every', 'full'),
  'overlapping times do not add up': story =>
    /その(?:間|あいだ)に/.test(story.text) &&
    listMentions(story, 'time').length === story.mentions.length,
  'the question uses a term that no reader models': ({text}) =>
    TECHNICAL_TERM_PATTERN.test(text),
  'a multiple is taken of a multiple': story =>
    listMentions(story, 'proportion').some(
      mention =>
        mention.after.length === 1 &&
        isParticle(mention.after[0], 'の') &&
        getDimension(
          story.mentions[story.mentions.indexOf(mention) + 1] ?? mention,
        ) === 'proportion',
    ) && !containsTag(story.tokens, 'number'),
  'a debt is not what either party holds': ({mentions, tokens}) =>
    containsLemma(tokens, '返す', '返済する') &&
    mentions.some(
      mention =>
        isAsked(mention) &&
        hasLemma(mention.verb, '借りる', '貸す') &&
        hasInflection(mention.verb, 'progressive'),
    ),
  'cases are counted': story => listMentions(story, '通り').length > 0,
  'an amount is split between two units': ({mentions}) =>
    mentions.some(
      ({after}, index) =>
        after.length === 1 &&
        isParticle(after[0], 'と') &&
        isGiven(mentions[index]) &&
        mentions[index + 1]?.amount.status === 'asked',
    ),
  'a plan was changed': ({text}) =>
    /(?:つもり|予定|はず)(?:でしたが|だったが|が、|が,|のところ)|(?:代|か)わりに|個数を(?:逆|反対|とりちが)/.test(
      text,
    ) && !/ある(?:数|整数|自然数)/.test(text),
  'pairs or offers are not plain groups': ({text}) =>
    /あく手|握手|総当たり|対戦|リーグ戦|トーナメント|おまけ|サービス|ポイントカード|空きびん|[たお]がいに/.test(
      text,
    ),
};

export function findUnsupportedSetting(story: Story): string | undefined {
  return Object.keys(UNSUPPORTED_SETTINGS).find(name =>
    UNSUPPORTED_SETTINGS[name](story),
  );
}
