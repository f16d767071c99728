declare module '*.wav' {
  /** The bundler's id for the file. */
  const asset: number;
  export default asset;
}
