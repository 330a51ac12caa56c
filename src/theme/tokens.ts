/** Every colour, font size, space and radius of the app. */

const LIGHT_ACCENTS = {
  calendar: '#2360C4',
  tasks: '#0B7168',
  routines: '#5B4FD6',
  rewards: '#8F5600',
  lists: '#1E7240',
  notes: '#AB440E',
  school: '#0A6A87',
  health: '#B82C57',
  safety: '#7A3DB8',
  members: '#A53487',
};

const LIGHT_COLORS = {
  ...LIGHT_ACCENTS,
  background: '#F4F5F7',
  surface: '#FFFFFF',
  border: '#E6E8EC',
  text: '#12171A',
  secondaryText: '#566069',
  primary: '#0A4A4A',
  onPrimary: '#FFFFFF',
  error: '#B3261E',
  highlight: '#FFC55C',
  onHighlight: '#3D2600',
  onBrand: '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type AccentName = keyof typeof LIGHT_ACCENTS;
type ThemeColors = Record<ColorName, string>;

const DARK_COLORS: ThemeColors = {
  calendar: '#8DB8FF',
  tasks: '#6FD3C5',
  routines: '#B5ADFF',
  rewards: '#F5C26B',
  lists: '#7FD6A0',
  notes: '#FFAB7D',
  school: '#74CDEB',
  health: '#FF9BB8',
  safety: '#D0A8FA',
  members: '#F4A0DC',
  background: '#0D1315',
  surface: '#172023',
  border: '#2A363A',
  text: '#EDF2F2',
  secondaryText: '#A2B1B3',
  primary: '#6FD3C5',
  onPrimary: '#04302E',
  error: '#FF9C94',
  highlight: '#FFC55C',
  onHighlight: '#3D2600',
  onBrand: '#FFFFFF',
};

/** The same in both themes. */
export const brand = {
  gradient: ['#063B3F', '#0C6B66'],
  lamp: '#FFD98A',
  /** A panel or track on top of the gradient. */
  overlay: 'rgba(255, 255, 255, 0.13)',
  backdrop: 'rgba(4, 12, 14, 0.55)',
  photoBackground: '#000000',
} as const;

/** The accent behind each value of Member.color. */
export const MEMBER_ACCENTS = {
  magenta: 'members',
  blue: 'calendar',
  orange: 'notes',
  green: 'lists',
  indigo: 'routines',
  amber: 'rewards',
  cyan: 'school',
  rose: 'health',
  purple: 'safety',
  teal: 'tasks',
} as const satisfies Record<string, AccentName>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 12, card: 16, tile: 20, round: 999 } as const;
export const size = { touchTarget: 48, row: 56, floatingButtonClearance: 96 } as const;

export const fonts = {
  regular: 'Rubik_400Regular',
  medium: 'Rubik_500Medium',
  semiBold: 'Rubik_600SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.semiBold, fontSize: 36, lineHeight: 44 },
  screenTitle: { fontFamily: fonts.semiBold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 28 },
  section: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  row: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  badge: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  /** Each colour blended into the surface, opaque. */
  tints: ThemeColors;
  cardShadow: string;
  floatingShadow: string;
}

export function blendColors(foreground: string, background: string, opacity: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string) => parseInt(color.slice(offset, offset + 2), 16);
    const value = readChannel(foreground) * opacity + readChannel(background) * (1 - opacity);
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

function createTheme(colors: ThemeColors, isDark: boolean): Theme {
  const tints = Object.entries(colors).map(([name, color]) => [
    name,
    blendColors(color, colors.surface, isDark ? 0.16 : 0.11),
  ]);
  return {
    isDark,
    colors,
    tints: Object.fromEntries(tints),
    cardShadow: `0 1px 3px rgba(18, 23, 26, ${isDark ? 0 : 0.06})`,
    floatingShadow: '0 4px 12px rgba(4, 12, 14, 0.25)',
  };
}

export const lightTheme = createTheme(LIGHT_COLORS, false);
export const darkTheme = createTheme(DARK_COLORS, true);
