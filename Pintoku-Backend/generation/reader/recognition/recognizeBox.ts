import {containsCenter, getHeight, getWidth, type Box} from '../image/box';
import type {Page} from '../image/page';
import {analyzeLayout} from '../layout/analyzeLayout';
import {crossCheckLines} from './crossCheck';
import type {Models} from './models';
import {recognizeLines, type RecognizedLine} from './recognizeLine';

/** Reads and cross-checks the lines in `box`, such as a table cell, ignoring ink that is larger than the box. */
export async function recognizeBox(
  page: Page,
  box: Box,
  models: Models,
): Promise<RecognizedLine[]> {
  const components = page.components.filter(
    component =>
      containsCenter(box, component) &&
      getWidth(component) <= getWidth(box) &&
      getHeight(component) <= getHeight(box),
  );
  const {lines} = analyzeLayout({...page, components});
  return crossCheckLines(await recognizeLines(page, lines, models), models);
}
