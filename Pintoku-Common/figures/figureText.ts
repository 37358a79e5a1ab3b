import type {Figure} from './figure';

/** Keys whose string values are enumerations rather than visible text. */
const ENUMERATION_KEYS = new Set([
  'type',
  'kind',
  'tone',
  'side',
  'shape',
  'cellShape',
  'mark',
  'point',
  'operator',
  'highlightedHand',
  'highlightedPart',
]);

/** Returns a copy of `figure` with `transform` applied to every visible string. */
export function mapFigureText(
  figure: Figure,
  transform: (text: string) => string,
): Figure {
  return JSON.parse(JSON.stringify(figure), (key, value: unknown) =>
    typeof value === 'string' && !ENUMERATION_KEYS.has(key)
      ? transform(value)
      : value,
  );
}

/** Returns the markup that `figure` shows; a row of aligned terms is one equation. */
export function listFigureText(figure: Figure): string[] {
  if (figure.type === 'stack') {
    return figure.figures.flatMap(listFigureText);
  }
  if (figure.type === 'alignedEquations') {
    return figure.rows.flatMap(row => [
      `$${row.terms.join(' ')}$`,
      row.label ?? '',
    ]);
  }
  const texts: string[] = [];
  mapFigureText(figure, text => {
    texts.push(text);
    return text;
  });
  return texts;
}
