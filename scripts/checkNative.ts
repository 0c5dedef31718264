// Checks what can be checked without the Android SDK and Xcode.
import './nativeChecks/syntax';
import './nativeChecks/autolinking';
import './nativeChecks/androidProject';
import './nativeChecks/iosProject';
