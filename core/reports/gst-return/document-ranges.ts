export interface IssuedDocument {
  billNumber: string;
  sequence: number;
  isCancelled: boolean;
}

interface DocumentRange {
  first: IssuedDocument;
  last: IssuedDocument;
  totalCount: number;
  cancelledCount: number;
}

/** "INV2627B" for "INV2627B-0101": the prefix, the financial year and the series. */
function getSeriesName({ billNumber }: IssuedDocument): string {
  return billNumber.slice(0, billNumber.lastIndexOf('-'));
}

function compareDocuments(a: IssuedDocument, b: IssuedDocument): number {
  const [seriesA, seriesB] = [getSeriesName(a), getSeriesName(b)];
  if (seriesA === seriesB) return a.sequence - b.sequence;
  return seriesA < seriesB ? -1 : 1;
}

/** One range per run of consecutive numbers in a series, so a range never covers a number that was not issued. */
export function groupDocumentRanges(documents: IssuedDocument[]): DocumentRange[] {
  const ranges: DocumentRange[] = [];
  for (const document of [...documents].sort(compareDocuments)) {
    let range = ranges[ranges.length - 1];
    if (
      !range ||
      getSeriesName(range.last) !== getSeriesName(document) ||
      range.last.sequence + 1 !== document.sequence
    ) {
      range = { first: document, last: document, totalCount: 0, cancelledCount: 0 };
      ranges.push(range);
    }
    range.last = document;
    range.totalCount += 1;
    if (document.isCancelled) range.cancelledCount += 1;
  }
  return ranges;
}
