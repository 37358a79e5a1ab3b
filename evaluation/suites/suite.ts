export interface CaseResult {
  /** Written to the results file beside the case's id. */
  output: Record<string, unknown>;
  /** Absent when the case has no expected value. */
  score?: {
    /** The row of the score table. */
    group: string;
    verdict: 'right' | 'wrong' | 'refused';
    /** Printed by --verbose when the verdict is not 'right'. */
    detail: string;
  };
}

export type CaseRunner = (
  testCase: unknown,
) => CaseResult | Promise<CaseResult>;

/** Each module in this directory that is named after a suite exports this function. */
export type CreateCaseRunner = (casesDirectory: string) => Promise<CaseRunner>;
