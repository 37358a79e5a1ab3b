import type {Problem} from '../../problem/types';
import {
  buildDrawing,
  drawPolygon,
  drawSegment,
  type Point,
} from '../mensuration/drawing';
import type {ProblemForm} from '../questions/problemForms';
import {
  DECIMAL,
  ShortQuestionReader,
} from '../shortQuestions/ShortQuestionReader';
import {NAME_REQUEST_TRIGGER, takeNameRequest} from './nameRequest';
import {buildNamingDraft} from './namingDraft';
import {
  drawShapeMarks,
  listDefinitions,
  PLANE_SHAPES,
  SHAPE_FAMILIES,
} from './planeShapes';

interface DescribedShape {
  name: string;
  /** For a triangle given by its sides: the base, then the two equal sides, in cm. */
  lengths?: number[];
}

const LENGTH = `(${DECIMAL})cm`;

function readSideLengths(problem: Problem): DescribedShape | null {
  const reader = new ShortQuestionReader(problem);
  const match =
    takeNameRequest(reader) &&
    (reader.takeMatch(`${LENGTH}[,と]${LENGTH}[,と]${LENGTH}`) ??
      reader.takeMatch(
        `(?:どの辺(?:の長さ)?も|(?<=辺(?:の長さ)?が)(?:どれも|みんな|すべて))${LENGTH}`,
      ));
  if (
    !match ||
    !reader.takeMatch('三角形') ||
    !reader.isFullyRead('(?:3(?:つの)?)?辺(?:の長さ)?')
  ) {
    return null;
  }
  const [shortest, leg = shortest, longest = shortest] = match
    .slice(1)
    .map(Number)
    .sort((left, right) => left - right);
  const base = leg === shortest ? longest : shortest;
  return (leg === shortest || leg === longest) && base > 0 && base < 2 * leg
    ? {
        name: base === leg ? '正三角形' : '二等辺三角形',
        lengths: [base, leg, leg],
      }
    : null;
}

function readDefinition(problem: Problem): DescribedShape | null {
  const name = Object.keys(PLANE_SHAPES).find(candidate => {
    const reader = new ShortQuestionReader(problem);
    return (
      takeNameRequest(reader) &&
      PLANE_SHAPES[candidate].conditions.every(condition =>
        reader.takeMatch(condition),
      ) &&
      reader.isFullyRead()
    );
  });
  return name ? {name} : null;
}

function listIsoscelesVertices([base, leg]: number[]): Point[] {
  return [
    [0, 0],
    [base, 0],
    [base / 2, Math.sqrt(leg ** 2 - base ** 2 / 4)],
  ];
}

const PRACTICE_DEFINITIONS: Record<string, string[]> = {
  E2: [
    '3本の 直線で かこまれた 形を ',
    '直角の かどが ある 三角形を ',
    '4つの かどが みんな 直角な 四角形を ',
    '4つの かどが みんな 直角で、4つの へんの 長さが みんな 同じ 四角形を ',
  ],
  E4: [
    '向かい合った1組の辺が平行な四角形を',
    '向かい合った2組の辺が平行な四角形を',
    '4つの辺の長さがすべて等しい四角形を',
    '4つの辺の長さがすべて等しく、4つの角がすべて直角な四角形を',
  ],
};

/** The name of a triangle or quadrilateral, from its definition or its side lengths. */
export const planeShapeQuestion: ProblemForm<DescribedShape> = {
  recognizeProblem: problem =>
    NAME_REQUEST_TRIGGER.test(problem.sentence)
      ? (readSideLengths(problem) ?? readDefinition(problem))
      : null,

  buildExplanation({name, lengths}) {
    const {shapes, ...family} = SHAPE_FAMILIES.find(
      candidate => name in candidate.shapes,
    )!;
    const {definition, clue} = shapes[name];
    const vertices = lengths
      ? listIsoscelesVertices(lengths)
      : shapes[name].vertices;
    const outline = [
      drawPolygon(vertices),
      ...(lengths ?? []).map((length, index) =>
        drawSegment(vertices[index], vertices[(index + 1) % 3], `${length}cm`),
      ),
    ];
    return buildNamingDraft({
      ...family,
      topic: '形の なまえ',
      name,
      definitions: listDefinitions(Object.keys(shapes)),
      finding: lengths
        ? `${lengths[1]}cmの辺が${lengths.filter(length => length === lengths[1]).length}つあるね。`
        : `${definition}だね。`,
      clue,
      figure: buildDrawing(outline),
      markedFigure: buildDrawing(
        outline,
        drawShapeMarks(vertices, definition.includes('平行')),
      ),
      model: `ぼうを ${vertices.length}本 ならべて、${definition}を 作って みよう。`,
    });
  },

  generateSimilarProblems({name}, {pickInteger}) {
    const {grade} = SHAPE_FAMILIES.find(family => name in family.shapes)!;
    const definitions = PRACTICE_DEFINITIONS[grade]?.toSpliced(
      pickInteger(0, 3),
      1,
    );
    if (definitions) {
      const [first, second, third] = definitions.map(
        definition =>
          `${definition}何と${grade === 'E2' ? ' ' : ''}いいますか。`,
      );
      return [first, second, third];
    }
    const formatProblem = (...lengths: number[]) =>
      `辺の長さが${lengths.join('cm、')}cmの三角形は、何という三角形ですか。`;
    const length = pickInteger(4, 9);
    return [
      formatProblem(length, length, length - pickInteger(1, 3)),
      `3つの辺の長さがどれも${pickInteger(3, 9)}cmの三角形を何といいますか。`,
      formatProblem(length, length + pickInteger(1, 3), length),
    ];
  },
};
