import {ProblemRejection} from '../../explanation/ProblemRejection';

/** For a side calculation whose failure, such as a division by zero, must not reject the problem. */
export function catchRejection<Result>(compute: () => Result): Result | null {
  try {
    return compute();
  } catch (error) {
    if (error instanceof ProblemRejection) {
      return null;
    }
    throw error;
  }
}
