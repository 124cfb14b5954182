// Metro turns a font file into a reference that expo-asset can find.
declare module '*.ttf' {
  const file: number;
  export default file;
}

declare module '*.woff2' {
  const file: number;
  export default file;
}
