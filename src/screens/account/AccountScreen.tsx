import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Card,
  ChoiceSheet,
  ListRow,
  NestedHeader,
  RowGroup,
  Screen,
  ScreenScrollView,
  SettingsRow,
  Text,
  useSheet,
} from '../../components';
import {LanguageSheet} from '../../components/account/LanguageSheet';
import {PushAccessRow} from '../../components/push/PushAccessRow';
import {useAppearance} from '../../context/AppearanceContext';
import {
  useFacilityProfile,
  usePermissions,
} from '../../context/FacilityContext';
import {usePlatform} from '../../context/PlatformContext';
import {useServerUrl} from '../../context/SessionContext';
import {formatPhone} from '../../domain/phone';
import {LANGUAGE_NAMES} from '../../i18n/languages';
import {THEME_PREFERENCES} from '../../services/appearance';
import {makeStyles} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';
import {CameraAccessRow} from './CameraAccessRow';
import {SessionRows} from './SessionRows';

export function AccountScreen() {
  const {t} = useTranslation(['account', 'common']);
  const styles = useStyles();
  const {device} = usePlatform();
  const serverUrl = useServerUrl();
  const {member} = useFacilityProfile();
  const {canRecordWork} = usePermissions();
  const {language, themePreference, updateAppearance} = useAppearance();
  const languageSheet = useSheet();
  const themeSheet = useSheet();
  const roleName = t(`common:roles.${member.role}`);

  return (
    <Screen header={<NestedHeader title={t('title')} />}>
      <ScreenScrollView>
        <Card isFlush>
          <ListRow
            title={member.name || roleName}
            subtitle={joinDetails(formatPhone(member.phone), roleName)}
            leading={<Avatar name={member.name} size={56} />}
          />
        </Card>
        <RowGroup>
          <SettingsRow
            icon="translate"
            title={t('language')}
            value={LANGUAGE_NAMES[language]}
            onPress={languageSheet.open}
          />
          <SettingsRow
            icon="brightness-6"
            title={t('theme')}
            value={t(`themes.${themePreference}`)}
            onPress={themeSheet.open}
          />
          {canRecordWork ? <CameraAccessRow /> : <PushAccessRow />}
        </RowGroup>
        <SessionRows />
        <Text
          variant="small"
          color="secondaryText"
          align="center"
          selectable
          style={styles.about}>
          {t('version', {version: device.getAppVersion()})}
          {'\n'}
          {serverUrl}
        </Text>
      </ScreenScrollView>
      <LanguageSheet {...languageSheet.props} />
      <ChoiceSheet
        {...themeSheet.props}
        label={t('theme')}
        choices={THEME_PREFERENCES.map(value => ({
          value,
          label: t(`themes.${value}`),
        }))}
        value={themePreference}
        onChange={value => updateAppearance({themePreference: value})}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  about: {paddingTop: spacing.sm},
}));
