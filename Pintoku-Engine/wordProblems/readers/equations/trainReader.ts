import {getUnit} from '../../lexicon/counters';
import {buildDifference, buildProduct, buildSum} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {joinSurfaces, listMarkedPhrases} from '../../parsing/tokens';
import type {Mention} from '../../parsing/types';
import {addNamedTargets} from '../askedPhrases';
import {isGiven, listLeadingTokens, listMentions} from '../mentions';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

/** From the front entering to the rear leaving, or, in the first group, while the whole train is inside. */
const PASSAGE_PATTERN =
  /(かくれ|隠れ|見えな|入り(?:終わ|きっ|切っ)っ?てから(?=[^。]*出(?:始|はじ)め))|(?:始|はじ)めてから(?![^。]*?入り(?:終|おわ|き|切)[^。]?[るう]まで)[^。]*?(?:終わ|おわ|終え|てしま|き|切|完全に[^。]*?)[るう]まで|通過する|通り(?:ぬけ|抜け|すぎ|過ぎ)る/g;

function isStructure({item}: Mention): boolean {
  return /橋$|とんねる$/.test(item?.lemma ?? '');
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const [lengths, times, speeds] = ['length', 'time', 'speed'].map(dimension =>
    listMentions(story, dimension).filter(isGiven),
  );
  const structures = lengths.filter(isStructure);
  const passages = Array.from(
    story.text.replace(/通過するとき/g, '').matchAll(PASSAGE_PATTERN),
  );
  requireThat(
    structures.length > 0 && passages.length === structures.length,
    'a passage is not from entering to leaving',
  );
  requireThat(
    structures.every(structure =>
      listMarkedPhrases(listLeadingTokens(structure), 'が').every(phrase =>
        /列車|電車|[特急]|新幹線|長さ/.test(joinSurfaces(phrase)),
      ),
    ),
    'something other than the train passes',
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
      (passages[index][1] ? buildDifference : buildSum)(
        createQuantity(structure, `${name}の 長さ`),
        train,
      ),
      passages[index][1]
        ? {
            fact: `全体が かくれて いる 間に 進むのは、${name}より 列車の 長さだけ 短い 道のりだね。`,
          }
        : undefined,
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
  questionWords: defineVocabulary('完全|中'),
  handledWords: defineVocabulary('見えな'),
  handledTags: ['pass'],
  isApplicable: story =>
    /列車|電車/.test(story.text) && story.mentions.some(isStructure),
  buildModel,
};
