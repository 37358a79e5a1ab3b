import {z} from 'zod';
import {barChartSchema, boxPlotSchema, coordinatePlaneSchema} from './charts';
import {
  arraySchema,
  clockSchema,
  countersSchema,
  groupsSchema,
  numberBondSchema,
  placeValueBlocksSchema,
  tenFrameSchema,
} from './counting';
import {
  areaModelSchema,
  balanceSchema,
  doubleNumberLineSchema,
  fractionBarsSchema,
  numberLineSchema,
  relationDiagramSchema,
  tapeDiagramSchema,
  treeSchema,
} from './diagrams';
import {geometrySchema, solidSchema} from './shapes';
import {
  alignedEquationsSchema,
  columnSchema,
  divisionLadderSchema,
  expressionSchema,
  longDivisionSchema,
  tableSchema,
} from './written';

const singleFigureSchema = z.discriminatedUnion('type', [
  alignedEquationsSchema,
  areaModelSchema,
  arraySchema,
  balanceSchema,
  barChartSchema,
  boxPlotSchema,
  clockSchema,
  columnSchema,
  coordinatePlaneSchema,
  countersSchema,
  divisionLadderSchema,
  doubleNumberLineSchema,
  expressionSchema,
  fractionBarsSchema,
  geometrySchema,
  groupsSchema,
  longDivisionSchema,
  numberBondSchema,
  numberLineSchema,
  placeValueBlocksSchema,
  relationDiagramSchema,
  solidSchema,
  tableSchema,
  tapeDiagramSchema,
  tenFrameSchema,
  treeSchema,
]);
export type SingleFigure = z.infer<typeof singleFigureSchema>;

export const figureSchema = z.discriminatedUnion('type', [
  ...singleFigureSchema.options,
  /** Two figures, one above the other. */
  z.object({
    type: z.literal('stack'),
    figures: z.array(singleFigureSchema).length(2),
  }),
]);
export type Figure = z.infer<typeof figureSchema>;
export type FigureOf<Type extends Figure['type']> = Extract<
  Figure,
  {type: Type}
>;
