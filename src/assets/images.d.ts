// Metro turns an imported image into an asset reference.

declare module '*.png' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}
