/** Metro's asset id, for `Asset.fromModule`. */
declare module '*.html' {
  const assetId: number;
  export default assetId;
}
