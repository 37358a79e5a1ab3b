import {listFigureText, listMathSpans, type Figure} from '@pintoku/common';
import type {ExplanationSlide} from '../explanation/types';
import {isQuestion, splitSentences} from './sentences';

/** The equations that a figure shows, as one sentence. */
export function describeFigureWorking({figure}: {figure?: Figure}): string[] {
  if (figure?.type === 'stack') {
    return figure.figures.flatMap(part =>
      describeFigureWorking({figure: part}),
    );
  }
  if (figure?.type === 'alignedEquations') {
    const [first, second, result] =
      listFigureText(figure).flatMap(listMathSpans);
    const verb = figure.rows.some(row => row.operator === '-')
      ? 'ひく'
      : 'たす';
    return result
      ? [
          `$${first}$ と $${second}$ の左辺どうし、右辺どうしを${verb}と、$${result}$ になるよ。`,
        ]
      : [];
  }
  if (figure?.type !== 'expression') {
    return [];
  }
  const chain = figure.lines
    .map(line => line.text)
    .join('、')
    .replaceAll('$、$=', '=');
  return chain.includes('=') ? [chain] : [];
}

/** What a slide states in its body, narration and figure; its questions are left out. */
export function listStatements(slide: ExplanationSlide): string[] {
  return [
    ...[slide.body, slide.narration].flatMap(splitSentences),
    ...describeFigureWorking(slide),
  ].filter(sentence => !isQuestion(sentence));
}
