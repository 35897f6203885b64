import type { ParseKeys, TFunction } from 'i18next';

/** Input or a request that the diary declines, with the wording that tells the user why. */
export class Refusal extends Error {
  constructor(
    readonly key: ParseKeys,
    readonly values: Record<string, string | number> = {},
    /** The form field that the message belongs beside. */
    readonly field: 'value' | 'when' = 'value',
  ) {
    super(key);
  }
}

/** SQLite, the file systems and the browser give their causes only as text. */
const CAUSES = [
  ['noStorage', /disk is full|no space|ENOSPC|out of space|enough space|quota/i],
  [
    'damaged',
    /is malformed|malformed (database|JSON)|not a database|no such (table|column)|unsupported file format/,
  ],
  // A browser lets one tab at a time hold the database's files.
  ['otherTab', /Access Handle|NoModificationAllowed/i],
  ['unreachable', /disk I\/O|unable to open database|readonly database|database is locked/],
] as const;

export type FailureCause = (typeof CAUSES)[number][0] | 'unknown';

/** Drizzle's own error quotes the statement and the user's text, and keeps SQLite's in `cause`. */
export function rootError(error: unknown): unknown {
  const cause = (error as Error | null)?.cause;
  return cause && !(error instanceof Refusal) ? rootError(cause) : error;
}

export function causeOf(error: unknown): FailureCause {
  const text = String(rootError(error));
  return CAUSES.find(([, pattern]) => pattern.test(text))?.[0] ?? 'unknown';
}

/** The message for anything that an action throws. */
export function explainFailure(error: unknown, t: TFunction): string {
  if (error instanceof Refusal) return t(error.key, error.values);
  return t(`common.failure.${causeOf(error)}`);
}

/** For a `catch`: blames the step that failed, unless the cause is a full disk. */
export function refuseAs(key: ParseKeys): (error: unknown) => never {
  return (error) => {
    throw error instanceof Refusal || causeOf(error) === 'noStorage' ? error : new Refusal(key);
  };
}
