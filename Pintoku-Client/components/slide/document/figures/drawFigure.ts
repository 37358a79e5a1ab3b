import type {Figure, FigureOf} from '@pintoku/common';
import type {Drawing} from '../drawing/Drawing';
import {getCenter, getSize} from '../drawing/vectors';
import {drawAlignedEquations} from './alignedEquations';
import {drawAreaModel} from './areaModel';
import {drawArray} from './array';
import {drawBalance} from './balance';
import {drawBarChart} from './barChart';
import {drawBoxPlot} from './boxPlot';
import {drawClock} from './clock';
import {drawColumn} from './column';
import {drawCoordinatePlane} from './coordinatePlane';
import {drawCounters} from './counters';
import {drawDivisionLadder} from './divisionLadder';
import {drawDoubleNumberLine} from './doubleNumberLine';
import {drawExpression} from './expression';
import {drawFractionBars} from './fractionBars';
import {drawGeometry} from './geometry';
import {drawGroups} from './groups';
import {drawLongDivision} from './longDivision';
import {drawNumberBond} from './numberBond';
import {drawNumberLine} from './numberLine';
import {drawPlaceValueBlocks} from './placeValueBlocks';
import {drawRelationDiagram} from './relationDiagram';
import {drawSolid} from './solid';
import {drawTable} from './table';
import {drawTapeDiagram} from './tapeDiagram';
import {drawTenFrame} from './tenFrame';
import {drawTree} from './tree';

type FigureDrawers = {
  [Type in Figure['type']]: (drawing: Drawing, figure: FigureOf<Type>) => void;
};

const STACK_GAP = 12;

function drawStack(drawing: Drawing, {figures}: FigureOf<'stack'>): void {
  const createLayer = (figure: Figure, height: number) => {
    const layer = drawing.createLayer(drawing.width, height);
    drawFigure(layer, figure);
    return layer;
  };
  const getRemainingHeight = (layer: Drawing) =>
    drawing.height - STACK_GAP - getSize(layer.bounds).height;
  // Each figure may use the height that the other does not need.
  const upper = createLayer(
    figures[0],
    getRemainingHeight(createLayer(figures[1], drawing.height / 2)),
  );
  for (const layer of [
    upper,
    createLayer(figures[1], getRemainingHeight(upper)),
  ]) {
    drawing.addLayerBelow(layer, STACK_GAP, -getCenter(layer.bounds)[0]);
  }
}

const FIGURE_DRAWERS: FigureDrawers = {
  alignedEquations: drawAlignedEquations,
  areaModel: drawAreaModel,
  array: drawArray,
  balance: drawBalance,
  barChart: drawBarChart,
  boxPlot: drawBoxPlot,
  clock: drawClock,
  column: drawColumn,
  coordinatePlane: drawCoordinatePlane,
  counters: drawCounters,
  divisionLadder: drawDivisionLadder,
  doubleNumberLine: drawDoubleNumberLine,
  expression: drawExpression,
  fractionBars: drawFractionBars,
  geometry: drawGeometry,
  groups: drawGroups,
  longDivision: drawLongDivision,
  numberBond: drawNumberBond,
  numberLine: drawNumberLine,
  placeValueBlocks: drawPlaceValueBlocks,
  relationDiagram: drawRelationDiagram,
  solid: drawSolid,
  stack: drawStack,
  table: drawTable,
  tapeDiagram: drawTapeDiagram,
  tenFrame: drawTenFrame,
  tree: drawTree,
};

export function drawFigure<Type extends Figure['type']>(
  drawing: Drawing,
  figure: FigureOf<Type> & {type: Type},
): void {
  FIGURE_DRAWERS[figure.type as Type](drawing, figure);
}
