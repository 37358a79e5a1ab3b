import type {CurriculumUnit} from '../unit';
import {addition} from './addition';
import {additionWithCarry} from './additionWithCarry';
import {clockReading} from './clockReading';
import {countingCoins} from './countingCoins';
import {countingSymbols} from './countingSymbols';
import {moreAndLess} from './moreAndLess';
import {numberBonds} from './numberBonds';
import {ordering} from './ordering';
import {placeDigits} from './placeDigits';
import {placeValue} from './placeValue';
import {sequences} from './sequences';
import {subtraction} from './subtraction';
import {subtractionWithBorrowing} from './subtractionWithBorrowing';
import {tens} from './tens';
import {tensAndOnes} from './tensAndOnes';
import {threeNumbers} from './threeNumbers';
import {wordedCalculation} from './wordedCalculation';

export const E1_UNITS: CurriculumUnit[] = [
  sequences,
  numberBonds,
  wordedCalculation,
  moreAndLess,
  placeValue,
  placeDigits,
  ordering,
  clockReading,
  addition,
  subtraction,
  tens,
  tensAndOnes,
  threeNumbers,
  additionWithCarry,
  subtractionWithBorrowing,
  countingSymbols,
  countingCoins,
];
