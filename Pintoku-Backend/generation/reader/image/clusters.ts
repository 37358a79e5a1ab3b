/** Returns the groups of `members` that `areLinked` connects, directly or through others. */
export function findClusters<Member>(
  members: Member[],
  areLinked: (first: Member, second: Member) => boolean,
): Member[][] {
  const remaining = new Set(members);
  const clusters: Member[][] = [];
  for (const seed of remaining) {
    remaining.delete(seed);
    const cluster = [seed];
    for (const member of cluster) {
      for (const other of remaining) {
        if (areLinked(member, other)) {
          cluster.push(other);
          remaining.delete(other);
        }
      }
    }
    clusters.push(cluster);
  }
  return clusters;
}

/** Splits `items`, which are sorted by `getPosition`, wherever two neighbours are more than `maxGap` apart. */
export function splitRuns<Item>(
  items: Item[],
  maxGap: number,
  getPosition: (item: Item) => number = Number,
): Item[][] {
  const runs: Item[][] = [];
  items.forEach((item, index) => {
    if (
      index === 0 ||
      getPosition(item) - getPosition(items[index - 1]) > maxGap
    ) {
      runs.push([]);
    }
    runs.at(-1)!.push(item);
  });
  return runs;
}
