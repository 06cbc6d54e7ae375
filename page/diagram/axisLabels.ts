const MIN_GAP_PX = 6;

/** Mermaid overlaps the dates on a Gantt chart's axis. `labels` must be laid out. */
export function removeOverlappingLabels(labels: Element[]): void {
  const measured = labels.map((label) => ({ label, bounds: label.getBoundingClientRect() }));
  let previous: DOMRect | undefined;
  for (const { label, bounds } of measured) {
    const overlaps = previous?.top === bounds.top && bounds.left < previous.right + MIN_GAP_PX;
    if (overlaps) label.remove();
    else previous = bounds;
  }
}
