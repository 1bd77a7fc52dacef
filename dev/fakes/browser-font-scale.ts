import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type LayoutChangeEvent,
  type TextProps,
} from 'react-native';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

const MIN_FITTED_FONT_SIZE = 8;

function scaleFont(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  if (scale === 1) return props;
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

function shrinkToFit(event: LayoutChangeEvent): void {
  const { target } = event.nativeEvent as unknown as { target: HTMLElement };
  let fontSize = parseFloat(getComputedStyle(target).fontSize);
  // One step at a time, because a smaller text can also narrow its container.
  while (target.scrollWidth > target.clientWidth && fontSize > MIN_FITTED_FONT_SIZE) {
    fontSize -= 1;
    target.style.fontSize = `${fontSize}px`;
  }
}

/**
 * Applies a phone's text size setting, which react-native-web ignores along with `allowFontScaling`,
 * `maxFontSizeMultiplier` and `adjustsFontSizeToFit`. Only font sizes and line heights scale.
 */
export function emulateFontScale(fontScale: number): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => {
      const fitProps = props.adjustsFontSizeToFit && { onLayout: shrinkToFit };
      return render({ ...fitProps, ...scaleFont(props, fontScale) }, ref);
    };
  }

  // react-native-web replaces its dimensions on each resize, and this listener runs first.
  const applyFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
