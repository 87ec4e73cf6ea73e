import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppMark} from '../../assets/AppMark';
import {Button, IconButton, Notice, useSheet} from '../../components';
import {LanguageSheet} from '../../components/account/LanguageSheet';
import {useAppearance} from '../../context/AppearanceContext';
import {useSessionState} from '../../context/SessionContext';
import {useIsCompactHeight} from '../../hooks/useIsCompactHeight';
import {LANGUAGE_NAMES} from '../../i18n/languages';
import {makeStyles} from '../../theme';
import type {AuthScreenProps} from '../../types/navigation/auth';
import {AuthHeading, AuthLayout} from './AuthLayout';
import {PhoneForm} from './PhoneForm';
import {ServerAddressSheet} from './ServerAddressSheet';

export function SignInScreen({navigation}: AuthScreenProps<'SignIn'>) {
  const {t} = useTranslation(['auth', 'account', 'common', 'errors']);
  const styles = useStyles();
  const isCompactHeight = useIsCompactHeight();
  const languageName = LANGUAGE_NAMES[useAppearance().language];
  const sessionState = useSessionState();
  const endedSession =
    sessionState.status === 'signedOut' ? sessionState : undefined;
  const [isNewOwner, setIsNewOwner] = useState(false);
  const languageSheet = useSheet();
  const serverSheet = useSheet();

  return (
    <>
      <AuthLayout
        topBar={
          <>
            <IconButton
              icon="server-outline"
              color="secondaryText"
              label={t('server.title')}
              onPress={serverSheet.open}
            />
            <Button
              variant="outline"
              icon="translate"
              label={languageName}
              labelColor="text"
              accessibleName={`${t('account:language')}: ${languageName}`}
              onPress={languageSheet.open}
            />
          </>
        }
        alternative={{
          question: t(
            isNewOwner ? 'signIn.memberQuestion' : 'signIn.newOwnerQuestion',
          ),
          label: t(isNewOwner ? 'signIn.signIn' : 'signIn.setUpFacility'),
          onPress: () => setIsNewOwner(!isNewOwner),
        }}>
        <View style={isCompactHeight ? styles.compactBrand : styles.brand}>
          <AppMark size={isCompactHeight ? 48 : 72} />
          <AuthHeading
            variant={isCompactHeight ? 'headline' : 'display'}
            title={t(isNewOwner ? 'signIn.setUpTitle' : 'common:appName')}
            message={t(isNewOwner ? 'signIn.setUpTagline' : 'signIn.tagline')}
          />
        </View>
        {endedSession?.endReason && (
          <Notice
            tone="warning"
            message={t(`errors:${endedSession.endReason}`)}
          />
        )}
        <PhoneForm
          initialPhone={endedSession?.phone}
          onEditServerUrl={serverSheet.open}
          onCodeSent={(phone, resendAfterSeconds) =>
            navigation.navigate('VerifyCode', {
              phone,
              isNewOwner,
              resendAfterSeconds,
            })
          }
        />
      </AuthLayout>
      <LanguageSheet {...languageSheet.props} />
      <ServerAddressSheet {...serverSheet.props} />
    </>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  brand: {gap: spacing.lg, marginTop: spacing.xl, marginBottom: spacing.lg},
  compactBrand: {gap: spacing.sm, marginBottom: spacing.xs},
}));
