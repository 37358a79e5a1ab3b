/** The lines of the problem that show at each step of compression. */
const PROBLEM_LINE_COUNTS = [4, 4, 4, 3, 3, 2, 2, 2, 1, 1, 1];

/**
 * Raises the `--compression` of the slide in `page` from 0 towards 1 until it does not scroll.
 * slide.css derives the text size, the spacing and the figure's scale from it.
 */
export function fitSlide(page: HTMLElement): void {
  const scroller = page.querySelector<HTMLElement>('.slideScroller')!;
  for (const [stepIndex, lineCount] of PROBLEM_LINE_COUNTS.entries()) {
    const compression = stepIndex / (PROBLEM_LINE_COUNTS.length - 1);
    scroller.style.setProperty('--compression', String(compression));
    page.style.setProperty('--problemLineCount', String(lineCount));
    if (scroller.scrollHeight <= scroller.clientHeight) {
      return;
    }
  }
}
