import type {RejectionReason} from '@pintoku/common';

/** Thrown by a unit to end the search: no later unit sees the problem. */
export class ProblemRejection extends Error {
  constructor(
    readonly reason: RejectionReason,
    message: string,
    readonly choices: string[] = [],
  ) {
    super(message);
  }
}
