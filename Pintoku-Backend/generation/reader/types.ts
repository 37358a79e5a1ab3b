export type Reading =
  | {
      status: 'read';
      /** The instruction and the problem, with two-dimensional notation as `$…$` LaTeX. */
      text: string;
      /** The child's own answer in plain notation or bare LaTeX, if it was read with confidence. */
      writtenAnswer: string | null;
    }
  | {
      status: 'ambiguous';
      /** Each a complete problem text: the readings of a doubtful symbol, or the problems in the crop. */
      choices: string[];
    }
  | {
      status: 'rejected';
      reason: 'no_math' | 'unreadable' | 'unsupported';
      text: string;
    };

export interface Reader {
  readImage(image: Buffer): Promise<Reading>;
}

export interface ReaderOptions {
  /** Holds recognizer.onnx and vocabulary.json. */
  modelDirectory?: string;
  threadCount?: number;
}
