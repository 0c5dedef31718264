// uuid needs `crypto.getRandomValues`.
import 'react-native-get-random-values';
// The protobuf runtime needs `TextDecoder`. This installs it only if the engine
// has none. Hermes has `TextEncoder`.
import '@bacons/text-decoder/install';
