import {createToken} from '../../../generation/reader/recognition/tokens';

/** In `text`, "~" marks the next character as handwritten, and "[÷+]" is a 60:40 doubt. */
export function createTokens(text: string) {
  return [...text.matchAll(/(~?)(?:\[(.)(.?)\]|(.))/g)].map(
    ([, pen, best, alternative, certain], index) => ({
      ...createToken(certain, 20 * (index + 1)),
      ...(best && {
        candidates: [
          {text: best, probability: 0.6},
          {text: alternative, probability: 0.4},
        ],
      }),
      handwritingProbability: pen ? 1 : 0,
    }),
  );
}

export function createLines(...texts: string[]) {
  return texts.map((text, index) => ({
    left: 0,
    right: 400,
    top: 50 * index,
    bottom: 50 * index + 30,
    glyphHeight: 30,
    legibility: 1,
    tokens: createTokens(text),
  }));
}
