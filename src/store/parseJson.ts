/** Returns undefined for invalid JSON, which no valid JSON parses to. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
