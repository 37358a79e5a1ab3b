import {isEarlyGrade, isJuniorHigh, type Grade} from '@pintoku/common';
import {colorSchemes} from '../../../config/theme';
import type {Appearance} from '../content';

/** Younger children get less text on a slide, in larger type. */
function getBodyFontSize(grade: Grade): number {
  if (isEarlyGrade(grade)) {
    return 19;
  }
  return isJuniorHigh(grade) ? 16.5 : 17.5;
}

export function applyAppearance({
  colorScheme,
  fontScale,
  grade,
}: Appearance): void {
  const {dataset, style} = document.documentElement;
  dataset.scheme = colorScheme;
  style.setProperty('--fontScale', String(fontScale));
  style.setProperty('--bodyFontSize', `${getBodyFontSize(grade) / 16}rem`);
  for (const [name, color] of Object.entries(colorSchemes[colorScheme])) {
    style.setProperty(`--${name}`, color);
  }
}
