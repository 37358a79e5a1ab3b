import {getUnit} from '../../lexicon/counters';
import {buildDifference, buildProduct, buildSum} from '../../model/formula';
import {createQuantity} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasTag,
} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {qualifyNoun} from '../labels';
import {
  hasMarker,
  hasValue,
  listHeadcounts,
  listLeadingTokens,
  listMentions,
} from '../mentions';
import {getTextBefore} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

function isGap(mention: Mention): boolean {
  return (
    containsTag(mention.after.slice(0, 2), 'apart', 'every', 'interval') ||
    hasMarker(mention, 'interval', 'between') ||
    (containsLemma(
      mention.after,
      'はなれる',
      '離れる',
      'はなす',
      '離す',
      'あける',
    ) &&
      containsTag(mention.after, 'distributive'))
  );
}

function listCounts({mentions}: Story): Mention[] {
  return mentions.filter(
    mention => mention.amount.unit.isCounter && !hasValue(mention, 1),
  );
}

/** 植木算: a row has one gap fewer than trees, and a ring as many. */
export const intervalReader: StoryReader = {
  questionWords: defineVocabulary(
    '\\d+.目|はし|端|先頭|最後|さいご|いちばん|一番|前|後ろ',
    '[^。,]+の間',
  ),
  handledTags: ['interval', 'apart'],
  handledWords: defineVocabulary(
    '片側|かたがわ|かた側',
    '考え(?:ない|ません)',
    'いちばん|一番',
  ),
  isApplicable: story =>
    listMentions(story, 'length').some(isGap) &&
    !/[半直]径/.test(story.text) &&
    listCounts(story).length === 1,
  buildModel(builder) {
    const {story} = builder;
    const lengths = listMentions(story, 'length');
    const gap = createQuantity(
      requireOne(lengths.filter(isGap), 'gap'),
      'あいだの 長さ',
    );
    const span = createQuantity(
      requireOne(
        lengths.filter(mention => !isGap(mention)),
        'span',
      ),
      '全体の 長さ',
    );
    const [countMention] = listCounts(story);
    const count = createQuantity(
      countMention,
      qualifyNoun(countMention.item?.surface, '数'),
    );
    const isRing =
      containsTag(story.tokens, 'perimeter') || story.text.includes('1周');
    const skipsEnds =
      containsTag(story.tokens, 'ends') &&
      story.tokens.some(token => hasInflection(token, 'negative'));
    requireThat(
      isRing ||
        (!skipsEnds &&
          !/[角方]形/.test(story.text) &&
          (containsTag(story.tokens, 'ends') ||
            containsLemma(story.tokens, 'まで'))),
      'the ends of the row are not described',
    );
    requireThat(
      Array.from(story.text.matchAll(/(\d+)[^\d。,]{1,2}[目め]/g)).every(
        ([, position]) =>
          position === '1' || hasValue(countMention, Number(position)),
      ),
      'the span is not from the first to the last',
    );
    requireThat(
      !/(?:間|あいだ)(?:の数)?[はが](?:全部で|ぜんぶで)?$/.test(
        getTextBefore(story, countMention),
      ),
      'the count is of the gaps',
    );
    requireThat(
      !(isRing ? /から.*まで/ : /の(?:間|あいだ)に/).test(story.text),
      'the span is part of a ring, or lies between two other things',
    );
    const gapCount = builder.deriveQuantity(
      'interval',
      'あいだの 数',
      getUnit('こ'),
      isRing ? count : buildDifference(count, 1),
    );
    builder.addRelation('groups', span, buildProduct(gap, gapCount));
    builder.markStructural(...listHeadcounts(story, 1));
    builder.addAskedTargets();
  },
};

/** Tapes joined with an overlap are shorter than their sum by each joint. */
export const overlapReader: StoryReader = {
  questionWords: defineVocabulary(
    '結び目|むすび目|のりしろ|つな[いぎ]|(?:重|かさ)[なね]|部分|ところ|でき',
  ),
  handledTags: ['overlap'],

  isApplicable: story =>
    !/(?:重|かさ)(?:ならな|ねず|ねない)/.test(story.text) &&
    (containsTag(story.tokens, 'overlap') ||
      (containsLemma(story.tokens, '重ねる') &&
        (containsTag(story.tokens, 'combine') ||
          /はり[あ合]わせ/.test(story.text)))),
  buildModel(builder) {
    const {story} = builder;
    const lengths = listMentions(story, 'length');
    const jointMention = requireOne(
      lengths.filter(
        mention =>
          hasMarker(mention, 'overlap') ||
          hasTag(mention.verb, 'overlap') ||
          mention.after.slice(0, 2).some(token => token.lemma === '重ねる'),
      ),
      'overlap',
    );
    const wholeMention = lengths.findLast(
      mention =>
        mention !== jointMention &&
        !getTextBefore(story, mention, lengths).startsWith('1本'),
    );
    requireThat(
      wholeMention && !/輪|わに|わを/.test(story.text),
      'the joined length is missing, or the tapes form a ring',
    );
    requireThat(
      !containsLemma(
        listLeadingTokens(wholeMention),
        '前',
        'はじめ',
        'もと',
        '使う',
      ),
      'the last length is from before the joining',
    );
    const pieces = lengths
      .filter(mention => mention !== jointMention && mention !== wholeMention)
      .map((mention, index) =>
        createQuantity(mention, `${index + 1}本目の 長さ`),
      );
    const joint = createQuantity(jointMention, 'つなぎめの 長さ');
    const whole = createQuantity(wholeMention, '全体の 長さ');
    const {unit} = joint;
    const counts = listCounts(story);
    requireThat(
      pieces.length === 2 || (pieces.length === 1 && counts.length === 1),
      'the pieces are not described',
    );
    const count =
      pieces.length === 1 ? createQuantity(counts[0], '本数') : undefined;
    pieces[0].label = count ? '1本の 長さ' : pieces[0].label;
    const sum = count
      ? builder.deriveQuantity(
          'groups',
          'あわせた 長さ',
          unit,
          buildProduct(pieces[0], count),
        )
      : builder.deriveQuantity(
          'combine',
          'あわせた 長さ',
          unit,
          buildSum(...pieces),
        );
    const overlap =
      count && !count.value?.equals(2)
        ? builder.deriveQuantity(
            'groups',
            'かさなる 長さ',
            unit,
            buildProduct(
              joint,
              builder.deriveQuantity(
                'interval',
                'つなぎめの 数',
                getUnit('こ'),
                buildDifference(count, 1),
              ),
            ),
          )
        : joint;
    builder.addRelation('overlap', whole, buildDifference(sum, overlap));
    builder.markStructural(
      ...listHeadcounts(story, 2),
      ...listHeadcounts(story, 1),
    );
    builder.addAskedTargets();
  },
};
