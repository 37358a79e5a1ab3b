import {listRelatedQuantities, replaceQuantities} from '../../model/formula';
import {assignMention, type ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {
  Formula,
  Insight,
  Meaning,
  Quantity,
  Relation,
} from '../../model/types';
import {joinSurfaces} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {
  findComparative,
  getDimension,
  isAsked,
  isGiven,
  listHeadcounts,
} from '../mentions';
import {findListStart, getTextBefore} from '../phrases';
import {selectRelations} from '../selectRelations';
import {findPartWord, listShapeWords, type ShapeWord} from './figureWords';
import {isSolid, listNamedParts, ShapeModel} from './ShapeModel';
import {isSideComparison, listSideRelations} from './sideComparisons';

// prettier-ignore
const BASE_PARTS: Record<string, string> = {
  底面積: '面積', 底面のまわり: 'まわり', '1辺': '1辺', 半径: '半径', 直径: '直径', たて: 'たて', 横: '横',
};
const ROLLED_PARTS: Record<string, string> = {母線: '半径', 底面のまわり: '弧'};

interface Measurement {
  mention: Mention;
  word: string;
  owner: ShapeWord;
}

interface SceneOptions {
  /** Amounts that the reader relates itself. */
  excluded?: Mention[];
  shapeWords?: ShapeWord[];
  /** Names the only figure, when the reader adds another. */
  name?: string;
}

/** The figures of a story with their given measurements, and the relations between figures. */
export class FigureScene {
  /** In story order, without the bases of solids. */
  readonly shapes: ShapeModel[] = [];
  private readonly models = new Map<ShapeWord, ShapeModel>();
  private readonly relations: Relation[] = [];
  private readonly story: Story;
  /** The amounts that can be measurements, whether given or asked. */
  private readonly amounts: Mention[];

  constructor(
    private readonly builder: ModelBuilder,
    {
      excluded = [],
      shapeWords = listShapeWords(builder.story),
      name,
    }: SceneOptions = {},
  ) {
    const {story, model} = builder;
    this.story = story;
    builder.markStructural(
      ...listHeadcounts(story, 1),
      ...story.mentions.filter(({amount}) => amount.status === 'indefinite'),
    );
    this.amounts = story.mentions.filter(
      mention =>
        isAsked(mention) || !model.structuralMentions.includes(mention),
    );
    requireThat(
      !/中心のまわり/.test(story.text),
      'an angle at the centre is not a part of the figure',
    );
    const givens = this.amounts.filter(
      mention => isGiven(mention) && !excluded.includes(mention),
    );
    const comparisons = givens.filter(isSideComparison);
    const measurements = givens
      .filter(mention => !comparisons.includes(mention))
      .map(mention => this.readMeasurement(mention, shapeWords));
    this.createShapes(shapeWords, measurements, name);
    for (const {mention, word, owner} of measurements) {
      assignMention(this.models.get(owner)!.claimPart(word), mention);
    }
    requireThat(
      comparisons.length === 0 || this.shapes.length === 1,
      'a comparison may be between two figures',
    );
    this.relations.push(
      ...listSideRelations(builder, comparisons, this.amounts, word =>
        this.findComparedPart(word),
      ),
    );
  }

  /** Adds a figure that the story implies. */
  addShape(
    shape: string,
    name: string,
    parts: Record<string, Quantity> = {},
  ): ShapeModel {
    const model = new ShapeModel(
      this.story,
      shape,
      name,
      new Map(Object.entries(parts)),
    );
    this.relations.push(...model.relations);
    return model;
  }

  addLink(
    meaning: Meaning,
    result: Quantity,
    formula: Formula,
    insight?: Insight,
  ): Quantity {
    this.addRelation({meaning, result, formula, insight});
    return result;
  }

  addRelation(relation: Relation): void {
    this.relations.push(relation);
  }

  /** Makes two parts one quantity. `insight` goes to the formulas that now use the other figure's part. */
  mergeParts(first: Quantity, second: Quantity, insight: Insight): void {
    requireThat(
      !first.value || !second.value,
      `"${first.label}" and "${second.label}" are both given`,
    );
    const [kept, dropped] = second.value ? [second, first] : [first, second];
    for (const relation of this.relations.filter(other =>
      listRelatedQuantities(other).includes(dropped),
    )) {
      Object.assign(
        relation,
        replaceQuantities(relation, new Map([[dropped, kept]])),
        {insight: {...relation.insight, ...insight}},
      );
      relation.parts?.forEach((part, name) =>
        relation.parts!.set(name, part === dropped ? kept : part),
      );
    }
  }

  findQuantity(label: string): Quantity | undefined {
    return this.relations
      .flatMap(listRelatedQuantities)
      .find(quantity => quantity.label === label);
  }

  /** The text that names what `question` asks for. */
  getAskedText(question: Mention): string {
    return (
      getTextBefore(this.story, question, this.amounts) +
      joinSurfaces(question.modified)
    );
  }

  /** The figure that `question` names, or else the last one whose part `word` is unknown. */
  findAskedShape(question: Mention, word: string): ShapeModel {
    const startOffset =
      question.token.offset -
      getTextBefore(this.story, question, this.amounts).length;
    const candidates = [...this.models].filter(([, model]) =>
      model.findFreePartName(word),
    );
    const [, model] =
      candidates.findLast(([{offset}]) => offset >= startOffset) ??
      candidates.at(-1) ??
      [];
    requireThat(model, `no figure has an unknown part "${word}"`);
    return model;
  }

  listAskedWords(question: Mention): string[] {
    const text = this.getAskedText(question);
    const phrase =
      text
        .split(/,|とき|から|ば/)
        .findLast(part => this.findWord(part, 'none')) ?? text;
    const listed = phrase
      .split(/と(?![きすしな])/)
      .flatMap(part => this.findWord(part, getDimension(question)) ?? []);
    requireThat(
      listed.length > 0 && !findComparative(question),
      'the question names no part',
    );
    return [...new Set(listed)];
  }

  addAskedParts(findShape = this.findAskedShape.bind(this)): void {
    for (const question of this.story.mentions.filter(isAsked)) {
      for (const word of this.listAskedWords(question)) {
        const part = findShape(question, word).claimPart(word);
        requireThat(
          ['none', part.unit.dimension].includes(getDimension(question)),
          `"${part.label}" is not in the unit asked`,
        );
        this.builder.addTarget(part, question, part.label.replaceAll(' ', ''));
      }
    }
  }

  /** Call once, after the targets are added. */
  commitRelations(): void {
    selectRelations(this.builder, this.relations);
  }

  private findWord(text: string, dimension: string): string | undefined {
    const hasSolid = listShapeWords(this.story).some(({shape}) =>
      isSolid(shape),
    );
    const word = findPartWord(text, dimension, hasSolid);
    const [, covered] =
      /(表面全体|すべての面|全部の面|側面(?:全体)?)に(?!なる)/.exec(
        this.story.text,
      ) ?? [];
    return word === '面積' && hasSolid && covered
      ? `${covered.startsWith('側') ? '側' : '表'}面積`
      : word;
  }

  private findComparedPart(word: string): Quantity {
    const [model] = this.shapes;
    const names = listNamedParts(model.shape, word);
    return names.length === 1 ? model.getPart(names[0]) : model.claimPart(word);
  }

  /** A measurement belongs to the figure that ends its noun phrase, or else to the last one before it. */
  private readMeasurement(
    mention: Mention,
    shapeWords: ShapeWord[],
  ): Measurement {
    const {story} = this;
    const dimension = getDimension(mention);
    const first = findListStart(story, mention);
    const last = story.mentions.findLast(
      other => findListStart(story, other) === first,
    )!;
    const listOwners = (word?: string) =>
      shapeWords.filter(
        ({shape}) => word && listNamedParts(shape, word).length > 0,
      );
    const name = [
      getTextBefore(story, first, this.amounts),
      joinSurfaces(last.modified),
    ]
      .map(text => this.findWord(text, dimension))
      .find(word => word && (word !== '長さ' || listOwners(word).length > 0));
    const owners = listOwners(name);
    const head = owners.find(
      ({offset}) =>
        offset > mention.token.offset &&
        !/(?<!十分)に|[を。]|から/.test(
          story.text.slice(mention.token.offset, offset),
        ),
    );
    const owner =
      head ??
      owners.findLast(({offset}) => offset <= mention.token.offset) ??
      owners[0];
    requireThat(
      name &&
        owner &&
        ['length', 'area', 'volume', 'angle', 'none'].includes(dimension),
      `"${mention.token.surface}" is no part of a figure`,
    );
    return {mention, word: name, owner};
  }

  private createShapes(
    shapeWords: ShapeWord[],
    measurements: Measurement[],
    soleName = '',
  ): void {
    const listWords = (owner: ShapeWord) =>
      measurements
        .filter(measurement => measurement.owner === owner)
        .map(({word}) => word);
    // A repeated word is another figure only when it measures a part again.
    const findOriginal = (word: ShapeWord) =>
      shapeWords.find(
        other =>
          other === word ||
          (other.shape === word.shape &&
            !listWords(word).some(part => listWords(other).includes(part))),
      )!;
    const originals = [...new Set(shapeWords.map(findOriginal))];
    const [planes, solids] = [false, true].map(expected =>
      originals.filter(({shape}) => isSolid(shape) === expected),
    );
    const isRolled =
      solids[0]?.shape === '円錐' &&
      /おうぎ形|半円/.test(planes[0]?.shape) &&
      this.story.text.includes('側面');
    const hasBase =
      planes.length === 1 &&
      solids.length === 1 &&
      (isRolled || /底面?[がは]|を底面と/.test(this.story.text));
    const mains = hasBase ? solids : originals;
    const createModel = (
      word: ShapeWord,
      name: string,
      parts?: Record<string, Quantity>,
    ) =>
      this.models.set(word, this.addShape(word.shape, name, parts)).get(word)!;
    const base = hasBase
      ? createModel(planes[0], isRolled ? '側面' : '底面')
      : undefined;
    const sharedParts = Object.entries(
      isRolled ? ROLLED_PARTS : BASE_PARTS,
    ).flatMap(([name, baseName]) =>
      base?.parts.has(baseName)
        ? [[name, base.getPart(baseName)] as const]
        : [],
    );
    mains.forEach((word, index) => {
      const isRepeated = mains.some(
        other => other !== word && other.shape === word.shape,
      );
      const name = isRepeated ? `${index + 1}つ目の ${word.shape}` : word.shape;
      this.shapes.push(
        createModel(
          word,
          mains.length > 1 ? name : soleName,
          Object.fromEntries(sharedParts),
        ),
      );
    });
    shapeWords.forEach(word =>
      this.models.set(word, this.models.get(findOriginal(word))!),
    );
  }
}
