import { CommandError } from '@/core/database/command-error';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_UNZIPPED_BYTES = 50 * 1024 * 1024;
export const MAX_LINE_COUNT = 10_000;

type ImportRefusalCode =
  | 'fileTooLarge'
  | 'unzippedTooLarge'
  | 'tooManyLines'
  | 'unreadableFile'
  | 'notUtf8'
  | 'unbalancedQuotes'
  | 'missingHeader';

/** Refuses a whole file or pasted text. */
export class ImportRefusal extends CommandError<ImportRefusalCode> {
  /** The line at which reading stopped, when one line is the cause. */
  readonly lineNumber: number | undefined;

  constructor(code: ImportRefusalCode, message: string, lineNumber?: number) {
    super(code, message);
    this.lineNumber = lineNumber;
  }
}

export function checkLineCount(lineCount: number): void {
  if (lineCount > MAX_LINE_COUNT) {
    throw new ImportRefusal('tooManyLines', `lineCount must be at most ${MAX_LINE_COUNT}, got ${lineCount}`);
  }
}
