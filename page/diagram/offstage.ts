/** Lays a detached drawing out, unseen and at its own size, for as long as `measure` runs. */
export function offstage<Result>(svg: SVGSVGElement, measure: () => Result): Result {
  const stage = document.createElement('div');
  stage.style.cssText = 'position:fixed;top:0;left:0;width:0;height:0;contain:strict';
  stage.append(svg);
  document.body.append(stage);
  try {
    return measure();
  } finally {
    svg.remove();
    stage.remove();
  }
}

/** An element's own opacity times that of every group around it. */
export function opacityOf(element: Element): number {
  const own = Number(getComputedStyle(element).opacity);
  return element.parentNode instanceof SVGElement ? own * opacityOf(element.parentNode) : own;
}
