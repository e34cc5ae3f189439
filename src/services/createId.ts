/** Returns an id that is unique on one phone. Hermes has no `crypto.randomUUID`. */
export function createId(): string {
  return Date.now().toString(36) + Math.random().toString(36).slice(2, 8);
}
