declare module 'react-native-torch' {
  const Torch: {
    /** Added by the patch in patches/. */
    isTorchAvailable(): Promise<boolean>;
    /** Returns a promise on Android only. */
    switchState(isEnabled: boolean): Promise<boolean> | undefined;
  };
  export default Torch;
}
