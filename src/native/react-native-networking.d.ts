import 'react-native';

// React Native exports `Networking` but omits it from its type declarations.
declare module 'react-native' {
  export const Networking: {
    clearCookies(callback: (hadCookies: boolean) => void): void;
  };
}
