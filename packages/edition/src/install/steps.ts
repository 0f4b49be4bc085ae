/** A short piece of an install. Other work on the database runs between any two. */
export interface Step {
  /** Its share of the progress bar, in bytes of text that take as long to copy. */
  weight: number;
  run(): Promise<unknown>;
}

export async function runSteps(steps: Step[], onProgress?: (fraction: number) => void) {
  const total = steps.reduce((sum, step) => sum + step.weight, 0);
  let done = 0;
  for (const step of steps) {
    await step.run();
    done += step.weight;
    onProgress?.(done / total);
  }
}
