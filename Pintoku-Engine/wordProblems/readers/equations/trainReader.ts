import {getUnit} from '../../lexicon/counters';
import {buildProduct, buildSum} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import type {Mention} from '../../parsing/types';
import {addNamedTargets} from '../askedPhrases';
import {isGiven, listMentions} from '../mentions';
import type {StoryReader} from '../reader';

const PASSAGE_PATTERN =
  /(?:始|はじ)めてから[^。]*?(?:終わ|おわ|終え)るまで|通過する/g;

function isStructure({item}: Mention): boolean {
  return /橋$|とんねる$/.test(item?.lemma ?? '');
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const [lengths, times, speeds] = ['length', 'time', 'speed'].map(dimension =>
    listMentions(story, dimension).filter(isGiven),
  );
  const structures = lengths.filter(isStructure);
  requireThat(
    structures.length > 0 &&
      story.text.match(PASSAGE_PATTERN)?.length === structures.length,
    'a passage is not from entering to leaving',
  );
  const [meter, second] = ['m', '秒'].map(getUnit);
  const createPart = (mention: Mention | undefined, unknown: Quantity) =>
    mention ? createQuantity(mention, unknown.label) : unknown;
  const train = createPart(
    lengths.find(mention => !isStructure(mention)),
    {label: '列車の 長さ', unit: meter},
  );
  const speed = createPart(speeds[0], {
    label: '列車の 速さ',
    unit: meter,
    perUnit: second,
  });
  requireThat(
    speed.value ?? !/時速|分速/.test(story.text),
    'the speed is asked in another unit',
  );
  const durations = structures.map((structure, index) => {
    const name = structure.item!.surface;
    const time = createPart(times[index], {
      label: `${name}を 通る 時間`,
      unit: second,
    });
    const distance = builder.deriveQuantity(
      'passage',
      `${name}で 進む 道のり`,
      meter,
      buildSum(createQuantity(structure, `${name}の 長さ`), train),
    );
    builder.addRelation('speed', distance, buildProduct(speed, time));
    return {quantity: time, lemmas: []};
  });
  builder.model.preferredUnknowns.push(train, speed);
  addNamedTargets(builder, [
    {quantity: train, lemmas: ['長さ'], name: '長さ'},
    {quantity: speed, lemmas: ['速さ', '秒速']},
    ...durations,
  ]);
}

/** A train clears a bridge or a tunnel after covering its own length as well. */
export const trainReader: StoryReader = {
  handledTags: ['pass'],
  isApplicable: story =>
    /列車|電車/.test(story.text) && story.mentions.some(isStructure),
  buildModel,
};
