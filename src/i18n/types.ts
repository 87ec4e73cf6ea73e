import type {en} from './locales/en';

type Translated<Source> = {
  [Key in keyof Source]: Source[Key] extends string
    ? string
    : Translated<Source[Key]>;
};

/**
 * The English namespaces and keys, with any text as values. Annotate each namespace's object
 * literal with it: TypeScript reports an excess key only there.
 */
export type Locale = Translated<typeof en>;
