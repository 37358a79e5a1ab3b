import {CIRCLES_CARDS_AND_CHARTS} from './circlesCardsAndCharts';
import {DECIMALS_AND_FRACTIONS} from './decimalsAndFractions';
import {DIVISION} from './division';
import {MULTIPLICATION} from './multiplication';
import {STORIES} from './stories';

export const E3_GROUPS = [
  CIRCLES_CARDS_AND_CHARTS,
  DECIMALS_AND_FRACTIONS,
  DIVISION,
  MULTIPLICATION,
  STORIES,
].flat();
