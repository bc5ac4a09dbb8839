declare module '*.wasm' {
  const assetModule: number | string;
  export default assetModule;
}
