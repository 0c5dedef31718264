import { Platform } from 'react-native';

// Import this module first: libraries read `Platform.OS` when they load.
Platform.OS = 'android';
