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

/** The message for anything that a write throws. */
export function explainFailure(error: unknown, t: TFunction): string {
  return error instanceof Refusal ? t(error.key, error.values) : t('common.noStorage');
}
