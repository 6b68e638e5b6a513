import type { englishCatalog } from './en/catalog';

type EnglishCatalog = typeof englishCatalog;

type WithoutPluralSuffix<Key extends string> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

type KeyPaths<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string
    ? WithoutPluralSuffix<Key>
    : `${Key}.${KeyPaths<Messages[Key]>}`;
}[keyof Messages & string];

/** The dotted path of a message, such as `common.errors.tooLong`. */
export type MessageKey = KeyPaths<EnglishCatalog>;
