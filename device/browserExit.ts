/** Phones have no page to leave: every way back goes through the navigator. */
export function guardBrowserExit(_onBack: () => void): () => void {
  return () => {};
}
