import { Appearance } from 'react-native';

import type { SetNativeAppearance } from '../interfaces/appearance';

export const setNativeAppearance: SetNativeAppearance = (appearance) =>
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
