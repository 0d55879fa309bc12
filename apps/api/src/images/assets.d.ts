// Imported with `{ type: 'file' }`, each gives its path, which `bun build` keeps right in a bundle.
declare module '*.wasm' {
  const path: string
  export default path
}

declare module '*.ttf' {
  const path: string
  export default path
}
