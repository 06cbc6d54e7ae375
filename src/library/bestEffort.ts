/** For a step whose failure loses nothing, such as tidying up. It must not fail the work itself. */
export async function bestEffort(step: () => Promise<unknown>): Promise<void> {
  try {
    await step();
  } catch {
    // Nothing depends on it.
  }
}
