import type {FuriganaMode, Grade} from '@pintoku/common';
import {createContext, useContext} from 'react';

export interface ReadingLevel {
  grade: Grade;
  furiganaMode: FuriganaMode;
}

/** Without an active profile the reader is a parent. */
export const ADULT_READING_LEVEL: ReadingLevel = {
  grade: 'J3',
  furiganaMode: 'none',
};

export const ReadingLevelContext = createContext(ADULT_READING_LEVEL);

export const useReadingLevel = () => useContext(ReadingLevelContext);
