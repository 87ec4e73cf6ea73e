import {useTranslation} from 'react-i18next';
import {useAppearance} from '../../context/AppearanceContext';
import {LANGUAGE_CHOICES} from '../../i18n/languages';
import {ChoiceSheet} from '../overlays/ChoiceSheet';
import type {OverlayProps} from '../overlays/SlidingModal';

export function LanguageSheet(overlayProps: OverlayProps) {
  const {t} = useTranslation('account');
  const {language, updateAppearance} = useAppearance();
  return (
    <ChoiceSheet
      label={t('language')}
      choices={LANGUAGE_CHOICES}
      value={language}
      onChange={nextLanguage => updateAppearance({language: nextLanguage})}
      {...overlayProps}
    />
  );
}
