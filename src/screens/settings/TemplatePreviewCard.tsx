import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Text} from '../../components';
import {renderTemplate} from '../../domain/templates';
import {makeStyles, RADII} from '../../theme';
import type {NotifyingStage} from '../../types/entities';

interface TemplatePreviewCardProps {
  stage: NotifyingStage;
  template: string;
}

/** Shows `template` as a message about an example lot. */
export function TemplatePreviewCard({
  stage,
  template,
}: TemplatePreviewCardProps) {
  const {t} = useTranslation(['settings', 'common']);
  const styles = useStyles();
  return (
    <Card title={t('template.preview')}>
      <View style={styles.bubble}>
        <Text>
          {renderTemplate(template, {
            name: t('template.previewName'),
            code: 'L-0142',
            stage: t(`common:stages.${stage}`),
            rawKg: '250',
            dryKg: stage === 'received' ? '-' : '52',
          })}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '92%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.sheet,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.accentTint,
  },
}));
