declare module '*.webp' {
  /** The id that Metro assigns to a bundled asset. */
  const assetId: number;
  export default assetId;
}
