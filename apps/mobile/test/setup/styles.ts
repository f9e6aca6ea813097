// Takes the place of global.css, as NativeWind's own module does in a phone's bundle.

// NativeWind leaves this out under Jest. It makes React Native's components read `className`.
import "react-native-css-interop/dist/runtime/components";

import { Platform } from "react-native";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";

injectData(require(`../../.cache/styles/${Platform.OS}.js`));
