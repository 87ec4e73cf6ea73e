import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {
  Button,
  Card,
  CHANNEL_ICONS,
  FormScreen,
  RowGroup,
  SettingsRow,
  TextField,
  useDiscardGuard,
} from '../../components';
import {useAppearance} from '../../context/AppearanceContext';
import {useFacility} from '../../context/FacilityContext';
import {useToast} from '../../context/ToastContext';
import defaultTemplates from '../../domain/defaultTemplates.json';
import {templateField} from '../../domain/fieldSchemas';
import {findUnknownVariables} from '../../domain/templates';
import {normalizeText} from '../../domain/text';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import {setTemplate} from '../../services/repositories/facilityRepository';
import {makeStyles} from '../../theme';
import type {ScreenProps} from '../../types/navigation';
import {createFormResolver} from '../../utils/createFormResolver';
import {TemplatePreviewCard} from './TemplatePreviewCard';
import {VariablePills} from './VariablePills';
import {useCaretInsertion} from './useCaretInsertion';

/** Extends `templateField` with a message that names the unknown variables. */
function useTemplateSchema() {
  const {t} = useTranslation('settings');
  const textWithKnownVariables = z.string().superRefine((text, context) => {
    const variables = findUnknownVariables(text).join(', ');
    if (variables !== '') {
      context.addIssue({
        code: 'custom',
        message: t('template.unknownVariables', {variables}),
      });
    }
  });
  return z.object({template: textWithKnownVariables.pipe(templateField)});
}

export function TemplateEditorScreen({
  navigation,
  route,
}: ScreenProps<'TemplateEditor'>) {
  const {stage} = route.params;
  const {t} = useTranslation(['settings', 'common']);
  const styles = useStyles();
  const showToast = useToast();
  const {templates} = useFacility();
  const defaultTemplate = defaultTemplates[useAppearance().language][stage];
  const {control, formState, handleSubmit, setValue} = useForm({
    mode: 'onChange',
    resolver: createFormResolver(useTemplateSchema()),
    defaultValues: {template: templates[stage] ?? defaultTemplate},
  });
  const text = useWatch({control, name: 'template'});
  const isDefault = ['', defaultTemplate].includes(normalizeText(text));
  const {inputProps, insertText, replaceText} = useCaretInsertion(
    text,
    nextText =>
      setValue('template', nextText, {shouldDirty: true, shouldValidate: true}),
  );
  const {discardSheet, leaveWithoutAsking} = useDiscardGuard(formState.isDirty);

  const save = useWriteMutation(setTemplate);

  function closeEditor() {
    leaveWithoutAsking(navigation.goBack);
    showToast(t('template.saved'));
  }

  const submitForm = handleSubmit(({template}) =>
    save.mutate(
      {stage, template: isDefault ? null : template},
      {onSuccess: closeEditor},
    ),
  );

  return (
    <FormScreen
      title={t('template.title', {stage: t(`common:stages.${stage}`)})}
      error={save.error}
      actions={
        <Button
          label={t('template.save')}
          isBusy={save.isPending}
          onPress={submitForm}
        />
      }>
      <Card>
        <TextField
          control={control}
          name="template"
          label={t('template.field')}
          hint={t(isDefault ? 'template.defaultHint' : 'template.customHint')}
          multiline
          inputStyle={styles.input}
          {...inputProps}
        />
        <VariablePills onInsert={insertText} />
      </Card>
      <TemplatePreviewCard
        stage={stage}
        template={isDefault ? defaultTemplate : text}
      />
      {text !== defaultTemplate && (
        <Button
          variant="text"
          icon="restore"
          label={t('template.reset')}
          onPress={() => replaceText(defaultTemplate)}
        />
      )}
      <RowGroup>
        <SettingsRow
          icon={CHANNEL_ICONS.whatsapp}
          title={t('template.whatsAppTitle')}
          value={t('template.whatsAppNote')}
        />
        <SettingsRow
          icon={CHANNEL_ICONS.sms}
          title={t('template.smsTitle')}
          value={t('template.smsNote')}
        />
      </RowGroup>
      {discardSheet}
    </FormScreen>
  );
}

const useStyles = makeStyles(({typography}) => ({
  input: {minHeight: 116, lineHeight: typography.bodyLarge.lineHeight},
}));
