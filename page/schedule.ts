const STEP_MS = 10;
const LONGEST_FRAME_MS = 250;

/** Lets touches and painting through. A timer would add up to 4 ms each time. */
export function nextTask(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

export async function afterPaint(): Promise<void> {
  await new Promise((resolve) => {
    requestAnimationFrame(resolve);
    // A hidden page has no frames.
    setTimeout(resolve, LONGEST_FRAME_MS);
  });
  await nextTask();
}

/** Repeats `work` for one short step. False once `work` has said that it is finished. */
export function runStep(work: () => boolean): boolean {
  const end = performance.now() + STEP_MS;
  while (work()) if (performance.now() > end) return true;
  return false;
}
