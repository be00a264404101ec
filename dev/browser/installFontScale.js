import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

function scaleTextComponent(Component, fontScale) {
  const { render } = Component;
  Component.render = (props, ref) => {
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return render({ ...props, style: [props.style, scaledStyle] }, ref);
  };
}

function scaleDimensions(fontScale) {
  const { get, addEventListener } = Dimensions;
  Dimensions.get = name => ({ ...get(name), fontScale });
  Dimensions.addEventListener = (eventName, listener) =>
    addEventListener(eventName, ({ window, screen }) =>
      listener({ window: { ...window, fontScale }, screen }),
    );
}

/**
 * Simulates the system font scale, which react-native-web lacks, including
 * `maxFontSizeMultiplier` and the `fontScale` of `useWindowDimensions`.
 */
export function installFontScale(fontScale) {
  if (fontScale !== 1) {
    scaleTextComponent(Text, fontScale);
    scaleTextComponent(TextInput, fontScale);
    scaleDimensions(fontScale);
  }
}
