import {buildProduct, buildSum} from '../../model/formula';
import {createQuantity} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import {containsLemma} from '../../parsing/tokens';
import type {Mention} from '../../parsing/types';
import {getFigureUnit} from '../arithmetic/geometryReader';
import {getQuestion, listMentions} from '../mentions';
import type {StoryReader} from '../reader';

const SIDE_LABELS = ['底辺', '高さ', '斜辺'];

function getSideLabel({before, after, modified}: Mention): string {
  if (containsLemma([...before, ...modified], '高さ')) {
    return '高さ';
  }
  return containsLemma(before, 'から') ||
    containsLemma(after, '離れる', 'はなれる', '離す')
    ? '底辺'
    : '斜辺';
}

/** A ladder against a wall is the hypotenuse of a right triangle. */
export const ladderReader: StoryReader = {
  handledTags: [],
  isApplicable: ({text}) => /立てかけ|立て掛け|たてかけ/.test(text),
  buildModel(builder) {
    const {story} = builder;
    const question = getQuestion(story);
    const lengths = listMentions(story, 'length');
    requireThat(lengths.includes(question), 'the question is not a length');
    const sides = SIDE_LABELS.map(label => {
      const mention = requireOne(
        lengths.filter(length => getSideLabel(length) === label),
        label,
      );
      return {
        ...createQuantity(mention, label),
        unit:
          mention === question ? getFigureUnit(story, 1) : mention.amount.unit,
      };
    });
    const [base, height, hypotenuse] = sides.map(side =>
      buildProduct(side, side),
    );
    const square = builder.deriveQuantity(
      'pythagoras',
      '斜辺の 2乗',
      getFigureUnit(story, 2),
      hypotenuse,
    );
    builder.addRelation('pythagoras', square, buildSum(base, height), {
      shape: '直角三角形',
    });
    builder.addTarget(
      sides.find(side => side.mention === question)!,
      question,
    );
  },
};
