/** A style sheet as text, with its fonts embedded. */
declare module '*.css' {
  const css: string;
  export default css;
}
