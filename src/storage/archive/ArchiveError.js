/** A refusal to read or write an archive. `code` selects the text that the user sees. */
export class ArchiveError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'ArchiveError';
    this.code = code;
  }
}
