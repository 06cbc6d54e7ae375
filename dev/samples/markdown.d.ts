/** Metro serves these as assets: see dev/metro.config.js. */
declare module '*.md' {
  const asset: number;
  export default asset;
}
