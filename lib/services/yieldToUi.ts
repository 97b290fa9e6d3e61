/** Resolves in a later task, so that pending touches and renders run between units of work. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
