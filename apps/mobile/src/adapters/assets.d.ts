/** Metro resolves an asset import to its id in the asset registry. */
declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
