/** Holds the browser's Back and Reload, which bypass the navigator. Returns the release. */
export function guardBrowserExit(onBack: () => void): () => void {
  const holding = new AbortController();
  const { signal } = holding;
  addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  window.navigation?.addEventListener(
    'navigate',
    (event) => {
      if (event.navigationType !== 'traverse' || !event.cancelable) return;
      event.preventDefault();
      onBack();
    },
    { signal },
  );
  return () => holding.abort();
}
