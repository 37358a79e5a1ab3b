import {Polynomial} from '../../../math/Polynomial';
import {buildProduct} from '../../model/formula';
import {createQuantity} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import {containsTag} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {getUnitNoun} from '../labels';
import {getQuestion, isAsked, listUnitFacts} from '../mentions';
import type {StoryReader} from '../reader';

function listAmounts(story: Story): Mention[] {
  return story.mentions.filter(
    mention => !listUnitFacts(story).includes(mention),
  );
}

/** Weeks, years and dozens as equal groups of the smaller unit: 3週間は何日. */
export const largeUnitReader: StoryReader = {
  handledTags: [],
  isApplicable(story) {
    const units = listAmounts(story).map(({amount}) => amount.unit);
    return (
      units.length === 2 &&
      units[0].dimension === units[1].dimension &&
      units.filter(({symbol}) => ['週間', '年', 'ダース'].includes(symbol))
        .length === 1
    );
  },
  buildModel(builder) {
    const {story} = builder;
    requireThat(
      !containsTag(
        story.tokens,
        'distributive',
        'daily',
        'weekly',
        'monthly',
        'each',
        'remainder',
        'remain',
      ),
      'an amount is a rate or a part',
    );
    const [small, large] = listAmounts(story).sort((left, right) =>
      left.amount.unit.size.compare(right.amount.unit.size),
    );
    const {unit} = large.amount;
    const noun = getUnitNoun(small.amount.unit);
    const size = {
      label: `1${unit.spelling}の ${noun}`,
      unit: small.amount.unit,
      value: Polynomial.from(unit.size.div(small.amount.unit.size)),
    };
    const count = {
      ...createQuantity(large, `${unit.spelling}の 数`),
      unit: {...unit, dimension: unit.symbol},
    };
    const whole = createQuantity(small, `全部の ${noun}`);
    builder.addRelation('groups', whole, buildProduct(size, count));
    builder.markStructural(...listUnitFacts(story));
    builder.addTarget(isAsked(small) ? whole : count, getQuestion(story));
  },
};
