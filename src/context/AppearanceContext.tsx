import {ThemeProvider} from '@rneui/themed';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {getLanguage, i18n, subscribeToLanguage} from '../i18n';
import {
  DEFAULT_APPEARANCE,
  loadAppearance,
  saveAppearance,
  type Appearance,
} from '../services/appearance';
import {createAppTheme} from '../theme';
import {usePlatform} from './PlatformContext';
import {useRequiredContext} from './useRequiredContext';

interface AppearanceContextValue extends Appearance {
  updateAppearance(changes: Partial<Appearance>): void;
}

const AppearanceContext = createContext<AppearanceContextValue | null>(null);

/** Provides the theme and the translations. Renders nothing until the stored choices are read. */
export function AppearanceProvider({children}: PropsWithChildren) {
  const {preferences} = usePlatform();
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const language = useSyncExternalStore(subscribeToLanguage, getLanguage);
  const [isLoaded, setIsLoaded] = useState(false);
  const [themePreference, setThemePreference] = useState(
    DEFAULT_APPEARANCE.themePreference,
  );

  useEffect(() => {
    void loadAppearance(preferences).then(appearance => {
      void i18n.changeLanguage(appearance.language);
      setThemePreference(appearance.themePreference);
      setIsLoaded(true);
    });
  }, [preferences]);

  const mode = themePreference === 'system' ? systemMode : themePreference;
  const theme = useMemo(() => createAppTheme(mode, language), [mode, language]);

  const value = useMemo<AppearanceContextValue>(
    () => ({
      themePreference,
      language,
      updateAppearance(changes) {
        const appearance = {themePreference, language, ...changes};
        void i18n.changeLanguage(appearance.language);
        setThemePreference(appearance.themePreference);
        void saveAppearance(preferences, appearance);
      },
    }),
    [themePreference, language, preferences],
  );

  if (!isLoaded) {
    return null;
  }
  return (
    <AppearanceContext value={value}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider theme={theme}>{children}</ThemeProvider>
      </I18nextProvider>
    </AppearanceContext>
  );
}

export function useAppearance(): AppearanceContextValue {
  return useRequiredContext(AppearanceContext, 'AppearanceProvider');
}
