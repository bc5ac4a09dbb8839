declare module '*.wasm' {
  const assetModule: number | string;
  export default assetModule;
}

declare module '*.ttf' {
  const assetModule: number | string;
  export default assetModule;
}
