import {isJuniorHigh} from '@pintoku/common';
import {getValue} from '../../../math/evaluatePolynomial';
import {PI} from '../../../math/Polynomial';
import {countSides} from '../../../rules/mensuration/polygonNames';
import {findUnit, getUnit, NO_UNIT, type Unit} from '../../lexicon/counters';
import {requireThat} from '../../model/ReadingFailure';
import type {Quantity, Relation} from '../../model/types';
import type {Story} from '../../parsing/types';
import {qualifyNoun} from '../labels';
import {listMentions} from '../mentions';
import {parseWordFormula} from '../wordFormula';
import {
  defineRegularPolygon,
  PLANE_SHAPES,
  type ShapeDefinition,
} from './planeShapes';
import {definePrism, PYRAMID, SOLID_SHAPES} from './solidShapes';

// prettier-ignore
const PART_LABELS: Record<string, string> = {
  まわり: 'まわりの 長さ', 底面のまわり: '底面の まわりの 長さ', 辺の合計: '辺の 長さの 合計', 弧: '弧の 長さ',
};

function findShapeDefinition(shape: string): ShapeDefinition | undefined {
  const sideCount = /^正?[三四五六七八九十]/.test(shape)
    ? countSides(shape)
    : undefined;
  const named = PLANE_SHAPES[shape] ?? SOLID_SHAPES[shape];
  if (named || shape.endsWith('錐')) {
    return named ?? PYRAMID;
  }
  if (shape.endsWith('柱')) {
    return definePrism(sideCount);
  }
  return sideCount && shape.startsWith('正')
    ? defineRegularPolygon(sideCount)
    : undefined;
}

export function isSolid(shape: string): boolean {
  return /[体柱錐球]$/.test(shape);
}

/** The parts of `shape` that `word` may name. */
export function listNamedParts(shape: string, word: string): string[] {
  const {rules = [], aliases = {}} = findShapeDefinition(shape) ?? {};
  const isPart = rules.some(([formula]) =>
    formula.split(/[-=+×÷()√²]/).includes(word),
  );
  return aliases[word] ?? (isPart ? [word] : []);
}

/** Returns the unit of length that the figure is measured in, raised to `exponent`. */
export function getFigureUnit(story: Story, exponent: number): Unit {
  const [symbol] = listMentions(story, 'length', 'area', 'volume').flatMap(
    ({amount}) =>
      /^[ckm]?m/.exec(
        amount.unit.symbol.replace('mL', '').replace(/^h?a$/, 'm'),
      ) ?? [],
  );
  return (
    (symbol && findUnit(exponent === 1 ? symbol : `${symbol}^${exponent}`)) ||
    NO_UNIT
  );
}

/** One figure: its parts as quantities, and every formula between them. */
export class ShapeModel {
  readonly relations: Relation[];
  private readonly claimedNames = new Set<string>();

  /** `name` tells the figure from others in the story. `parts` holds those shared with another figure. */
  constructor(
    private readonly story: Story,
    readonly shape: string,
    readonly name = '',
    readonly parts = new Map<string, Quantity>(),
  ) {
    const definition = findShapeDefinition(shape);
    requireThat(definition, `shape ${shape} has no formulas`);
    this.relations = definition.rules.map(([source, reason]) => {
      const [result, formula] = source.split('=');
      const hasRoot = formula.includes('√');
      return {
        meaning: hasRoot ? 'pythagoras' : 'geometry',
        result: this.getPart(result),
        formula: parseWordFormula(
          formula,
          part => this.getPart(part),
          hasRoot || isJuniorHigh(story.grade),
        ),
        shape,
        parts,
        insight: {reason},
      };
    });
  }

  getPart(name: string): Quantity {
    const part = this.parts.get(name) ?? this.createPart(name);
    this.parts.set(name, part);
    return part;
  }

  findFreePartName(word: string): string | undefined {
    return listNamedParts(this.shape, word).find(
      name => !this.claimedNames.has(name) && !this.getPart(name).value,
    );
  }

  /** Each call takes the next part that `word` may name, as the sides of 「3辺が3cm、4cm、5cm」 do. */
  claimPart(word: string): Quantity {
    const name = this.findFreePartName(word);
    requireThat(name, `${this.shape} has no unknown part "${word}"`);
    if (listNamedParts(this.shape, word).length > 1) {
      this.claimedNames.add(name);
    }
    return this.getPart(name);
  }

  private createPart(name: string): Quantity {
    const {story, shape} = this;
    const isJunior = isJuniorHigh(story.grade);
    if (name === '円周率') {
      return {
        label: name,
        unit: NO_UNIT,
        value: story.directions.pi ?? (isJunior ? PI : getValue('3.14')),
      };
    }
    const ownLabels: Record<string, string | false> = {
      まわり: shape === '円' && '円周',
      弧: !isJunior && '曲線の 長さ',
      たて: isJunior && '縦',
      '1辺': isJunior && '一辺',
    };
    const label = qualifyNoun(
      this.name,
      ownLabels[name] || (PART_LABELS[name] ?? name),
    );
    const exponent = name === '体積' ? 3 : name.endsWith('面積') ? 2 : 1;
    return {
      label,
      unit: name === '中心角' ? getUnit('°') : getFigureUnit(story, exponent),
    };
  }
}
