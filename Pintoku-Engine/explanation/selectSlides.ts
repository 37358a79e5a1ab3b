/* The verifier guarantees this order: two hints, one or more solution steps, then the answer. */

const HINT_COUNT = 2;

export function listHintSlides<Slide>(slides: Slide[]): Slide[] {
  return slides.slice(0, HINT_COUNT);
}

export function listStepSlides<Slide>(slides: Slide[]): Slide[] {
  return slides.slice(HINT_COUNT, -1);
}

export function getFirstStep<Slide>(slides: Slide[]): Slide {
  return slides[HINT_COUNT];
}

/** The step that stops at the □. */
export function getLastStep<Slide>(slides: Slide[]): Slide {
  return slides[slides.length - 2];
}
