/** A reading does not account for the whole story, or its result makes no sense. */
export class ReadingFailure extends Error {}

export function requireThat(
  condition: unknown,
  message: string,
): asserts condition {
  if (!condition) {
    throw new ReadingFailure(message);
  }
}

/** Returns the only element of `items`; none or several end the reading. */
export function requireOne<Item>(items: Item[], description: string): Item {
  requireThat(
    items.length === 1,
    `expected one ${description}, found ${items.length}`,
  );
  return items[0];
}

/** Returns the result of `read`, or the ReadingFailure that it throws. */
export function catchFailure<Result>(
  read: () => Result,
): Result | ReadingFailure {
  try {
    return read();
  } catch (error) {
    if (error instanceof ReadingFailure) {
      return error;
    }
    throw error;
  }
}
