import type { InitializeConfig } from 'mermaid';

/** These must fit between two participants, and Mermaid does not move the two apart for them. */
const FRAME_OR_SPANNING_NOTE = /^[ \t]*(?:alt|opt|loop|par|critical|break|note over)\s/im;

/** Mermaid's sizes suit a desktop. Less empty space leaves larger labels on a phone. */
export function compactLayout(source: string): InitializeConfig {
  const participants = !FRAME_OR_SPANNING_NOTE.test(source) && { width: 96, actorMargin: 24 };
  return {
    flowchart: { nodeSpacing: 30, rankSpacing: 36, minNodeWidth: 64, wrappingWidth: 160 },
    sequence: { diagramMarginX: 24, ...participants },
    gantt: { useWidth: 1000 },
    radar: { width: 440, height: 440 },
  };
}
