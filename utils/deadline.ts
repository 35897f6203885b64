/** How long the phone may take. A prompt waits for a person, and an import can span years. */
const PATIENCE_MS = { call: 10_000, import: 60_000, prompt: 120_000 };

/** Rejects if a call to the phone hangs. The call itself cannot be stopped, and may yet finish. */
export function inTime<Result>(
  answer: Promise<Result>,
  kind: keyof typeof PATIENCE_MS = 'call',
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No answer in time')), PATIENCE_MS[kind]);
    answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
