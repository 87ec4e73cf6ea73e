import type {PostProcessorModule, TOptions} from 'i18next';
import {i18n} from '../../src/i18n';

interface TranslationCall {
  key: string | string[];
  options: TOptions;
}

const NO_BREAK_SPACE = '\u00a0';

const callsByText = new Map<string, TranslationCall>();

const recorder: PostProcessorModule = {
  type: 'postProcessor',
  name: 'recorder',
  process(text, key, options) {
    // Text in another language than the app's is a message to a customer.
    if (options.lng === i18n.language) {
      callsByText.set(text, {key, options});
    } else {
      callsByText.delete(text);
    }
    return text;
  },
};

/** Records the key and the options behind each text that the app translates. */
export function startTranslationLog(): void {
  i18n.use(recorder);
  i18n.options.postProcess = recorder.name;
}

/** An interpolated value can be a translation too, such as a stage, or the unit in "52 kg". */
function retranslateValue(value: unknown): unknown {
  return typeof value === 'string'
    ? value.split(NO_BREAK_SPACE).map(retranslateText).join(NO_BREAK_SPACE)
    : value;
}

/** Returns `text` in the current language, or unchanged if it is not a recorded translation. */
export function retranslateText(text: string): string {
  const call = callsByText.get(text);
  if (!call || call.options.lng === i18n.language) {
    return text;
  }
  const options = Object.entries(call.options).map(([name, value]) => [
    name,
    retranslateValue(value),
  ]);
  return i18n.t(call.key, {
    ...(Object.fromEntries(options) as object),
    lng: i18n.language,
    defaultValue: text,
  });
}

/** Whether `text` came from a key that the current language lacks. */
export function isTranslationMissing(text: string): boolean {
  const call = callsByText.get(text);
  return (
    call !== undefined &&
    !i18n.exists(call.key, {...call.options, lngs: [i18n.language]})
  );
}
