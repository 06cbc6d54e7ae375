/**
 * What the system opens the app with is a file, never a route: src/adapters/incomingFiles.ts
 * takes it. So a cold start begins at the Library, and a running app stays where it is.
 */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null;
}
