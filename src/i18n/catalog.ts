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

type Translated<Messages, OmittedKey> = {
  [Key in Exclude<keyof Messages, OmittedKey>]: Messages[Key] extends string
    ? string
    : Translated<Messages[Key], OmittedKey>;
};

/** Exactly the keys of the English catalog, so that a missing or extra key fails the type check. */
export type Catalog = Translated<EnglishCatalog, never>;

/** The catalog of a language with one plural form: it has no `_one` keys. */
export type CatalogWithoutSingular = Translated<EnglishCatalog, `${string}_one`>;
