import type {CurriculumUnit} from '../unit';
import {addition} from './addition';
import {additionWithCarry} from './additionWithCarry';
import {subtraction} from './subtraction';
import {subtractionWithBorrowing} from './subtractionWithBorrowing';
import {tens} from './tens';
import {tensAndOnes} from './tensAndOnes';
import {threeNumbers} from './threeNumbers';

export const E1_UNITS: CurriculumUnit[] = [
  addition,
  subtraction,
  tens,
  tensAndOnes,
  threeNumbers,
  additionWithCarry,
  subtractionWithBorrowing,
];
