import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import { Rubik_600SemiBold } from '@expo-google-fonts/rubik/600SemiBold';
import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ComponentProps, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createPaperTheme } from './libraryThemes';

import { darkTheme, lightTheme, ThemeContext } from '.';

import { getServices } from '@/platform/services';
import { usePreferences } from '@/store/preferences';

const TEXT_FONTS = { Rubik_400Regular, Rubik_500Medium, Rubik_600SemiBold };
const PAPER_SETTINGS = {
  icon: (props: object) => <Ionicons {...(props as ComponentProps<typeof Ionicons>)} />,
};

export function ThemeProvider({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts({ ...TEXT_FONTS, ...getServices().iconFonts });
  const systemScheme = useColorScheme();
  const appearance = usePreferences((preferences) => preferences.appearance);
  const theme =
    (appearance === 'system' ? systemScheme : appearance) === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
