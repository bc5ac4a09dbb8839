/**
 * The fewest insertions, deletions, substitutions and transpositions that turn `query` into a prefix of `word`.
 * Returns Infinity as soon as the result must exceed `maxDistance`.
 */
export function getPrefixEditDistance(query: string, word: string, maxDistance: number): number {
  const columnCount = Math.min(word.length, query.length + maxDistance);
  if (columnCount < query.length - maxDistance) return Infinity;

  let olderRow: number[] = [];
  let previousRow: number[] = [];
  for (let column = 0; column <= columnCount; column += 1) previousRow.push(column);

  let rowMinimum = 0;
  for (let row = 1; row <= query.length; row += 1) {
    const currentRow = [row];
    rowMinimum = row;
    for (let column = 1; column <= columnCount; column += 1) {
      const isTransposed =
        row > 1 && column > 1 && query[row - 1] === word[column - 2] && query[row - 2] === word[column - 1];
      const distance = Math.min(
        (previousRow[column] as number) + 1,
        (currentRow[column - 1] as number) + 1,
        (previousRow[column - 1] as number) + (query[row - 1] === word[column - 1] ? 0 : 1),
        isTransposed ? (olderRow[column - 2] as number) + 1 : Infinity,
      );
      currentRow.push(distance);
      rowMinimum = Math.min(rowMinimum, distance);
    }
    if (rowMinimum > maxDistance) return Infinity;
    [olderRow, previousRow] = [previousRow, currentRow];
  }
  return rowMinimum;
}
