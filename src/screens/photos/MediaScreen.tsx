import {useIsFocused, useNavigation} from '@react-navigation/native';
import {ThemeProvider} from '@rneui/themed';
import {useMemo, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {IconButton, Text, type IconButtonProps} from '../../components';
import {useAppearance} from '../../context/AppearanceContext';
import {createAppTheme, makeStyles, SIZES} from '../../theme';

interface MediaScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  action?: IconButtonProps | false;
}

/** The frame of the camera and the viewer, which are black in both themes. */
export function MediaScreen({
  title,
  subtitle,
  action,
  children,
}: MediaScreenProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {language} = useAppearance();
  const darkTheme = useMemo(() => createAppTheme('dark', language), [language]);
  return (
    <SafeAreaView edges={['top', 'bottom']} style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.header}>
        <IconButton
          icon="close"
          color="fixedWhite"
          label={t('actions.close')}
          onPress={navigation.goBack}
        />
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="title"
            color="fixedWhite"
            numberOfLines={1}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="small" color="fixedWhite" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {action && <IconButton color="fixedWhite" {...action} />}
      </View>
      <ThemeProvider theme={darkTheme}>{children}</ThemeProvider>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  screen: {flex: 1, backgroundColor: colors.fixedBlack},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.header,
    paddingHorizontal: spacing.xs,
  },
  titles: {flex: 1, padding: spacing.xs},
}));
