/** A browser hands files over from memory, and keeps no copy. */
export function removeCopies(): void {}
