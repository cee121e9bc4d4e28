/** Metro resolves an asset import to the id of the asset. */
declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

declare module '*.db' {
  const assetId: number;
  export default assetId;
}

declare module '*.bin' {
  const assetId: number;
  export default assetId;
}
