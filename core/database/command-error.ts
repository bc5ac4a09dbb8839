/** A command refused for a reason that the user can act on. Screens translate `code`. */
export class CommandError<Code extends string = string> extends Error {
  readonly code: Code;

  constructor(code: Code, message: string) {
    super(message);
    this.name = 'CommandError';
    this.code = code;
  }
}
