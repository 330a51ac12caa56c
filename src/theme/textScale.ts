import { useWindowDimensions } from 'react-native';

import { type TextVariant, typography } from './tokens';

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 36;
const MIN_HEADING_FONT_SCALE = 1.4;
/** Window widths in points, divided by the phone's font scale. */
const NARROW_WIDTH = 360;
const LARGE_TEXT_WIDTH = 260;

/** Body text doubles. Headings grow less, as the systems' own do, so that their words stay whole. */
export function getMaxFontScale(variant: TextVariant): number {
  const scale = MAX_SCALED_FONT_SIZE / typography[variant].fontSize;
  return Math.min(Math.max(scale, MIN_HEADING_FONT_SCALE), MAX_FONT_SCALE);
}

function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True when a title line has no room for extras, on a small phone or with enlarged text. */
export function useIsNarrow(): boolean {
  return useScaledWidth() < NARROW_WIDTH;
}

/** True when text is so large that columns must stack, or they would break words. */
export function useHasLargeText(): boolean {
  return useScaledWidth() < LARGE_TEXT_WIDTH;
}
