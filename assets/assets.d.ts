// Metro resolves an image import to a value that <Image> accepts.
declare module '*.png' {
  const asset: number;
  export default asset;
}

// Only the browser build imports fonts.
declare module '*.ttf' {
  const url: string;
  export default url;
}
