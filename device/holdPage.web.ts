/** Holds the browser's Back and Reload, which bypass the navigator. Returns the release. */
export function holdPage(onBack: () => void): () => void {
  const { href } = location;
  const holding = new AbortController();
  const options = { capture: true, signal: holding.signal };
  addEventListener('beforeunload', (event) => event.preventDefault(), options);
  addEventListener(
    'popstate',
    (event) => {
      event.stopImmediatePropagation();
      if (location.href === href) onBack();
      else history.forward();
    },
    options,
  );
  return () => holding.abort();
}
