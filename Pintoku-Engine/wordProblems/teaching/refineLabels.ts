import {findUnit} from '../lexicon/counters';
import {
  listQuantities,
  listRelatedQuantities,
  listSignedTerms,
} from '../model/formula';
import type {Meaning, Quantity, Solution} from '../model/types';
import {hasTag} from '../parsing/tokens';
import type {Mention} from '../parsing/types';
import {
  formatPrintedAmount,
  isAdjectival,
  joinName,
  qualifyNoun,
} from '../readers/labels';
import {isGiven} from '../readers/mentions';

/** These name a role in one relation, so they may repeat. */
const ROLE_LABEL_PATTERN = /^(?:ちがい|円周率|濃度|[-\d$.\\{}a-z倍]*)$/;
const BARE_NOUN_PATTERN = /^(?:数|長さ|重さ|かさ|お金)$/;
/** A story about a budget in which nothing has a price. */
const BUDGET_PATTERN = /^(?!.*(?:買|ねだん|値段|代|円の)).*予算/;

const RESULT_NAMES: Partial<Record<Meaning, string>> = {
  combine: '全部',
  groups: '全部',
  change: '今',
};

/** Words of the story that may tell `quantity` from others with the same label, the most telling first. */
function listNameSources({
  model,
}: Solution): ((quantity: Quantity) => string | undefined)[] {
  const listPartners = (quantity: Quantity) =>
    model.relations
      .filter(
        relation =>
          listSignedTerms(relation.formula).length === 1 &&
          listRelatedQuantities(relation).includes(quantity),
      )
      .flatMap(listRelatedQuantities)
      .flatMap(({mention}) => mention ?? []);
  const findWord =
    (getWord: (mention: Mention) => string | undefined) =>
    (quantity: Quantity) =>
      [quantity.mention ?? [], listPartners(quantity)]
        .flat()
        .map(getWord)
        .find(Boolean);
  return [
    findWord(({item, modifiers}) => item && joinName([...modifiers, item])),
    findWord(({owner}) => owner?.surface),
    findWord(
      ({descriptors}) =>
        descriptors.find(word => hasTag(word, 'name', 'time', 'label'))
          ?.surface,
    ),
    quantity =>
      quantity.value
        ? undefined
        : listPartners(quantity).filter(isGiven).map(formatPrintedAmount)[0],
    quantity => {
      const partition = model.relations.find(
        relation =>
          model.story.text.includes('うち') &&
          relation.meaning === 'combine' &&
          listRelatedQuantities(relation).includes(quantity),
      );
      return partition && (partition.result === quantity ? '全部' : 'そのうち');
    },
  ];
}

function disambiguateLabels(solution: Solution, homonyms: Quantity[]): void {
  const [{label}] = homonyms;
  const isEvent = homonyms.every(({mention}) =>
    hasTag(
      mention?.verb,
      'arrive',
      'leave',
      'acquire',
      'consume',
      'give',
      'progress',
      'move',
    ),
  );
  const words = listNameSources(solution)
    .map(getName => homonyms.map(getName))
    .find(
      list =>
        new Set(list).size === list.length &&
        list.every(name => name && !label.includes(name)),
    );
  const shareRelation = solution.model.relations.some(
    relation =>
      listRelatedQuantities(relation).filter(quantity =>
        homonyms.includes(quantity),
      ).length > 1,
  );
  // Given amounts of separate cases are told apart by their values.
  if (!words && !shareRelation && homonyms.every(({value}) => value)) {
    return;
  }
  const names =
    words ??
    homonyms.map((_, index) => `${index + 1}${isEvent ? '回目' : 'つ目'}`);
  homonyms.forEach((quantity, index) => {
    const [, verb, noun] = /^(.+[ただ] )([^ ]+)$/.exec(label) ?? [];
    const name = names[index]!;
    quantity.label = verb
      ? name.endsWith('回目')
        ? `${name}に ${label}`
        : verb + qualifyNoun(name, noun)
      : qualifyNoun(name, label);
  });
}

function completeLabel(quantity: Quantity, {model}: Solution): string {
  const {mention, unit} = quantity;
  const label = quantity.label
    .replace(/^人の 人数$/, '人数')
    .replace(/^日の (?=.{3})/, prefix =>
      model.story.text.includes('ある日') ? '' : prefix,
    )
    .replace(/(?:ねだん|代金)$/, noun =>
      BUDGET_PATTERN.test(model.story.text) ? '予算' : noun,
    )
    .replace(
      /道のり$/,
      /とび|跳|投げ/.test(model.story.text) ? 'きょり' : '道のり',
    )
    .replace(
      /(?<=^全部の )お金$/,
      /^(?!.*(?:持|もって|貯|ちょ)).*買/.test(model.story.text)
        ? '代金'
        : 'お金',
    )
    .replace(
      /(?<=の |^)角度$/,
      /気温|温度|体温|熱/.test(model.story.text) ? '温度' : '角度',
    );
  const [, name = '', noun] = /^(?:(.*?)の? )?([^ ]*)$/.exec(label)!;
  const coin = model.story.mentions.find(
    ({amount, after}) =>
      amount.unit.dimension === 'money' && after[0]?.surface === name,
  );
  if (coin && /^(?:玉|だま|さつ|札)$/.test(name)) {
    return unit.dimension === 'money'
      ? '出した お金'
      : `${coin.token.surface}${label}`;
  }
  const [start, ...changes] = listQuantities(
    model.relations.find(
      relation =>
        relation.meaning === 'change' &&
        listQuantities(relation.formula).includes(quantity),
    )?.formula ?? 0,
  );
  const item = mention?.item;
  if (
    changes.includes(quantity) &&
    mention?.verb?.pastForm &&
    item?.surface === name &&
    item.lemma === start.mention?.item?.lemma &&
    unit.dimension !== 'money'
  ) {
    return `${mention.verb.pastForm} ${noun}`;
  }
  if (
    noun === '数' &&
    unit.symbol.length > 1 &&
    findUnit(name)?.isCounter &&
    findUnit(name)!.symbol !== unit.symbol
  ) {
    return `${unit.spelling}の 数`;
  }
  if (mention && isAdjectival(name)) {
    return `${name} ${item?.surface ?? 'ほう'}の ${noun}`;
  }
  if (!BARE_NOUN_PATTERN.test(label)) {
    return label;
  }
  const meaning = model.relations.find(
    ({result}) => result === quantity,
  )?.meaning;
  const counter =
    unit.isCounter && !/[個本枚冊匹羽頭台]/.test(unit.symbol)
      ? unit.spelling
      : undefined;
  return qualifyNoun(
    (meaning && RESULT_NAMES[meaning]) ?? counter ?? mention?.item?.surface,
    label,
  );
}

/** Completes names that say too little, and tells apart quantities that the story describes in the same words. */
export function refineLabels(solution: Solution): void {
  solution.model.targets.forEach(
    ({quantity}) => (quantity.label = quantity.label.replace(/^倍$/, '何倍か')),
  );
  const quantities = [
    ...new Set(solution.model.relations.flatMap(listRelatedQuantities)),
  ]
    .filter(({label}) => !ROLE_LABEL_PATTERN.test(label))
    .sort((left, right) =>
      left.mention && right.mention
        ? left.mention.token.offset - right.mention.token.offset
        : 0,
    );
  quantities.forEach(
    quantity => (quantity.label = completeLabel(quantity, solution)),
  );
  for (const label of new Set(quantities.map(quantity => quantity.label))) {
    const homonyms = quantities.filter(quantity => quantity.label === label);
    if (
      new Set(homonyms.map(quantity => quantity.mention ?? quantity)).size > 1
    ) {
      disambiguateLabels(solution, homonyms);
    }
  }
}
