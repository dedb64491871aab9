// Metro turns an imported file into an asset that Expo's modules accept.
declare module '*.wav' {
  const asset: number;
  export default asset;
}
