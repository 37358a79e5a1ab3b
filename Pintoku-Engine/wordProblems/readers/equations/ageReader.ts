import {getUnit} from '../../lexicon/counters';
import {buildDifference, buildProduct, buildSum} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {
  containsLemma,
  containsTag,
  hasLemma,
  hasTag,
  isParticle,
  isPerson,
  joinSurfaces,
  listLemmas,
} from '../../parsing/tokens';
import type {Mention} from '../../parsing/types';
import {getDirection} from '../general/comparisonPhrases';
import {
  getDimension,
  getQuestion,
  isAsked,
  listHeadcounts,
  listLeadingTokens,
  listMentions,
} from '../mentions';
import {getTextBefore} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

/** A time other than the present. */
interface Moment {
  name: string;
  years: Quantity;
  isPast: boolean;
}

function createMoment(mention: Mention): Moment {
  const isPast = hasLemma(mention.after[0], '前');
  const name = isAsked(mention)
    ? 'そのとき'
    : mention.token.surface + (isPast ? '前' : '後');
  return {name, isPast, years: createQuantity(mention, '年数')};
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const {unit} = listMentions(story, 'age').find(
    ({amount}) => amount.unit.dimension === 'age',
  )?.amount ?? {unit: getUnit('歳')};
  const people = story.tokens.filter(
    (token, index) =>
      isPerson(token) &&
      !/^(?:姉妹|兄弟|親子)$/.test(token.lemma) &&
      story.tokens.findIndex(({lemma}) => lemma === token.lemma) === index,
  );
  requireThat(
    people.length === 2 || (people.length === 1 && story.mentions.length === 3),
    `ages of ${people.length} people`,
  );
  requireThat(
    !/[去昨来]年|おととし/.test(story.text),
    'a year other than the present has no stated distance from it',
  );
  const ages = new Map<string, Quantity>();
  const getAge = (lemma: string, moment?: Moment): Quantity => {
    const label = `${moment?.name ?? '今'}の ${people.find(person => person.lemma === lemma)!.surface}の 年れい`;
    if (!ages.has(label)) {
      ages.set(
        label,
        moment
          ? builder.deriveQuantity(
              'age',
              label,
              unit,
              (moment.isPast ? buildDifference : buildSum)(
                getAge(lemma),
                moment.years,
              ),
            )
          : {label, unit},
      );
    }
    return ages.get(label)!;
  };
  const moments = new Map(
    listMentions(story, 'months').map(mention => [
      mention,
      createMoment(mention),
    ]),
  );
  const unnamedMoment: Moment = {
    name: 'そのとき',
    isPast: false,
    years: {label: 'たった 年数', unit: getUnit('年')},
  };
  const findMoment = ({token, clause}: Mention): Moment | undefined => {
    const [mention, moment] =
      [...moments].findLast(
        ([other]) =>
          other.clause.sentence === clause.sentence &&
          (other.token.offset < token.offset ||
            (isAsked(other) &&
              story.mentions[story.mentions.indexOf(other) - 1].token ===
                token)),
      ) ?? [];
    const isPresentAgain = clause.sentence.some(
      word =>
        hasTag(word, 'current') &&
        word.offset < token.offset &&
        word.offset > (mention?.token.offset ?? Infinity),
    );
    if (moment) {
      return isPresentAgain ? undefined : moment;
    }
    requireThat(
      moments.size === 0 ||
        !/^(?:そのとき|その時|当時)/.test(joinSurfaces(clause.sentence)),
      'the sentence refers to the time of another one',
    );
    return containsLemma(clause.sentence, 'とき') ? unnamedMoment : undefined;
  };

  const headcounts = listHeadcounts(story, 2);
  for (const mention of story.mentions.filter(
    other => !headcounts.includes(other),
  )) {
    const leading = listLeadingTokens(mention);
    const named = listLemmas(
      leading.filter(token => containsLemma(people, token.lemma)),
    );
    const moment = findMoment(mention);
    const getPair = () =>
      [...new Set([...named, ...listLemmas(people)])].map(lemma =>
        getAge(lemma, moment),
      );
    if (moments.has(mention)) {
      if (isAsked(mention)) {
        builder.addTarget(moments.get(mention)!.years, mention);
      }
    } else if (isAsked(mention)) {
      requireThat(
        getDimension(mention) === 'age' &&
          !containsTag(leading, 'operation', 'total', 'difference') &&
          getDirection(mention) === 0,
        'the question is not an age',
      );
      (named.length > 0 ? named : listLemmas(people)).forEach(lemma =>
        builder.addTarget(
          getAge(lemma, moment),
          mention,
          people.find(person => person.lemma === lemma)!.surface,
        ),
      );
    } else if (getDimension(mention) === 'proportion') {
      requireThat(
        named.length !== 1 && !isParticle(mention.after[0], 'より'),
        'the multiple is not simply of the other age',
      );
      const [subject, standard] = getPair();
      builder.addRelation(
        'times',
        subject,
        buildProduct(standard, createQuantity(mention, '倍')),
      );
    } else if (
      containsLemma(leading, '和', '合計', '合わせて', '合わせる', 'たす')
    ) {
      builder.addRelation(
        'combine',
        createQuantity(mention, '年れいの 和'),
        buildSum(...getPair()),
      );
    } else if (getDirection(mention) !== 0) {
      const standard = leading
        .slice(
          0,
          leading.findLastIndex(token => isParticle(token, 'より')),
        )
        .findLast(isPerson);
      requireThat(
        standard && containsLemma(leading, 'より'),
        'the difference has no standard',
      );
      const subject = people.find(({lemma}) => lemma !== standard.lemma)!;
      builder.addRelation(
        'compare',
        getAge(subject.lemma),
        (getDirection(mention) > 0 ? buildSum : buildDifference)(
          getAge(standard.lemma),
          createQuantity(mention, 'ちがい'),
        ),
      );
    } else {
      requireThat(
        named.length === 1 &&
          getDimension(mention) === 'age' &&
          !getAge(named[0], moment).value &&
          !containsTag(leading, 'difference'),
        `"${mention.token.surface}" is not one person's age`,
      );
      const age = getAge(named[0], moment);
      Object.assign(age, createQuantity(mention, age.label));
    }
  }
  builder.markStructural(...headcounts);
}

/** When the children's ages add up to the parent's. */
export const ageSumReader: StoryReader = {
  questionWords: defineVocabulary('和|合計|[父母子]'),
  vocabulary: defineVocabulary('[23]人の(?=子)|和|等しく|同じ'),
  isApplicable: story =>
    /[23]人の子/.test(story.text) &&
    /年[齢れ]い?の(?:和|合計)/.test(story.text),
  buildModel(builder) {
    const {story} = builder;
    const [parent, ...children] = listMentions(story, 'age');
    const [, name] =
      /([父母])[^。,\d]*$/.exec(parent ? getTextBefore(story, parent) : '') ??
      [];
    requireThat(
      name &&
        story.text.includes(`${children.length}人の子`) &&
        /(?:等しく|同じに)なるのは,?(?:今から)?何年後/.test(story.text),
      'the question is not when the ages are equal',
    );
    const years = createQuantity(getQuestion(story), 'たつ 年数');
    const {unit} = parent.amount;
    const deriveAge = (mention: Mention, owner: string) =>
      builder.deriveQuantity(
        'age',
        `そのときの ${owner}の 年れい`,
        unit,
        buildSum(createQuantity(mention, `今の ${owner}の 年れい`), years),
      );
    builder.addRelation(
      'combine',
      deriveAge(parent, name),
      buildSum(
        ...children.map((child, index) => deriveAge(child, `${index + 1}人目`)),
      ),
    );
    builder.addAskedTargets();
  },
};

/** The ages of two people, who grow older by the same number of years. */
export const ageReader: StoryReader = {
  questionWords: defineVocabulary('前'),
  handledWords: defineVocabulary('より|若|年[上下]|半分'),
  isApplicable: story =>
    listMentions(story, 'age').length > 0 &&
    story.mentions.every(mention =>
      ['age', 'months', 'proportion', '人'].includes(getDimension(mention)),
    ) &&
    (listMentions(story, 'months').length > 0 ||
      containsLemma(story.tokens, 'とき', '和')),
  buildModel,
};
