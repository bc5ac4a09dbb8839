/** A longer query is compared by its first characters only. */
const MAX_QUERY_LENGTH = 60;
const ROW_LENGTH = 64;

/** The last three rows of the distance matrix. A search makes thousands of calls, so they share one buffer. */
const rows = new Uint8Array(3 * ROW_LENGTH);

/**
 * The fewest insertions, deletions, substitutions and transpositions that turn `query` into a prefix of `word`.
 * Returns Infinity as soon as the result must exceed `maxDistance`, which is at most 2.
 */
export function getPrefixEditDistance(query: string, word: string, maxDistance: number): number {
  const rowCount = Math.min(query.length, MAX_QUERY_LENGTH);
  if (word.length < rowCount - maxDistance) return Infinity;
  for (let column = 0; column <= maxDistance + 1; column += 1) rows[column] = column;

  let rowMinimum = 0;
  for (let row = 1; row <= rowCount; row += 1) {
    const current = (row % 3) * ROW_LENGTH;
    const previous = ((row + 2) % 3) * ROW_LENGTH;
    const older = ((row + 1) % 3) * ROW_LENGTH;
    // Cells further than maxDistance from the diagonal exceed it, so only the band between them is computed.
    const firstColumn = Math.max(1, row - maxDistance);
    const lastColumn = Math.min(word.length, row + maxDistance);
    rows[current + firstColumn - 1] = row;
    rows[current + lastColumn + 1] = maxDistance + 1;

    rowMinimum = row;
    for (let column = firstColumn; column <= lastColumn; column += 1) {
      const isTransposed =
        row > 1 && column > 1 && query[row - 1] === word[column - 2] && query[row - 2] === word[column - 1];
      const distance = Math.min(
        (rows[previous + column] as number) + 1,
        (rows[current + column - 1] as number) + 1,
        (rows[previous + column - 1] as number) + (query[row - 1] === word[column - 1] ? 0 : 1),
        isTransposed ? (rows[older + column - 2] as number) + 1 : maxDistance + 1,
      );
      rows[current + column] = distance;
      if (distance < rowMinimum) rowMinimum = distance;
    }
    if (rowMinimum > maxDistance) return Infinity;
  }
  return rowMinimum;
}
