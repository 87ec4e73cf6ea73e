import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';
import {z} from 'zod/v3';
import {
  Button,
  FormSheet,
  NumberField,
  SettingsRow,
  TextField,
  useOpenCount,
  useSheet,
  type IconName,
  type OverlayProps,
} from '../../components';
import {useFacility} from '../../context/FacilityContext';
import {useToast} from '../../context/ToastContext';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import {
  updateFacility,
  type FacilityFields,
} from '../../services/repositories/facilityRepository';
import {createFormResolver} from '../../utils/createFormResolver';
import {pickChangedFields} from '../../utils/objects';

interface TextSetting {
  title: string;
  /** The label of the input. */
  label: string;
  hint: string;
  initialText: string;
  /** Turns the typed text into the facility field that it sets. */
  schema: z.ZodType<Partial<FacilityFields>, z.ZodTypeDef, string>;
  inputProps?: Pick<
    TextInputProps,
    'autoCapitalize' | 'inputMode' | 'placeholder'
  >;
  /** Makes the input a large number field. */
  numberProps?: {prefix: string; unit: string};
}

function TextSettingSheet({
  title,
  label,
  hint,
  initialText,
  schema,
  inputProps,
  numberProps,
  ...overlayProps
}: TextSetting & OverlayProps) {
  const {t} = useTranslation(['settings', 'common']);
  const facility = useFacility();
  const showToast = useToast();
  const {control, formState, handleSubmit} = useForm({
    resolver: createFormResolver(z.object({setting: schema})),
    defaultValues: {setting: initialText},
  });
  const save = useWriteMutation(updateFacility, {
    onSuccess() {
      overlayProps.onClose();
      showToast(t('saved'));
    },
  });
  // Untouched text must not overwrite a value that another device saved meanwhile.
  const submitForm = handleSubmit(({setting}) =>
    formState.isDirty
      ? save.mutate(pickChangedFields<FacilityFields>(facility, setting))
      : overlayProps.onClose(),
  );
  const fieldProps = {
    control,
    name: 'setting',
    label,
    hint,
    autoFocus: true,
    autoCorrect: false,
    onSubmitEditing: () => submitForm(),
    ...inputProps,
  } as const;

  return (
    <FormSheet
      {...overlayProps}
      title={title}
      isDirty={formState.isDirty}
      error={save.error}
      actions={
        <Button
          label={t('common:actions.save')}
          isBusy={save.isPending}
          onPress={submitForm}
        />
      }>
      {numberProps ? (
        <NumberField {...fieldProps} {...numberProps} selectTextOnFocus />
      ) : (
        <TextField {...fieldProps} />
      )}
    </FormSheet>
  );
}

interface TextSettingRowProps extends TextSetting {
  icon: IconName;
  /** Shown under the title. Defaults to `initialText`. */
  summary?: string;
}

/** A row that edits one facility field in a sheet. */
export function TextSettingRow({
  icon,
  summary,
  ...setting
}: TextSettingRowProps) {
  const sheet = useSheet();
  const openCount = useOpenCount(sheet.props.isOpen);
  return (
    <>
      <SettingsRow
        icon={icon}
        title={setting.title}
        value={summary ?? setting.initialText}
        onPress={sheet.open}
      />
      <TextSettingSheet key={openCount} {...setting} {...sheet.props} />
    </>
  );
}
