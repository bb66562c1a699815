import { useTranslation } from 'react-i18next';

import { i18n } from './i18n-instance';

interface Catalog {
  [key: string]: string | Catalog;
}

/** Chinese has one plural category, so its catalog has every English key except `*_one`. */
type ChineseCatalog<English> = {
  [Key in Exclude<keyof English, `${string}_one`>]: English[Key] extends string
    ? string
    : ChineseCatalog<English[Key]>;
};

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_one` | `${infer Base}_other`
  ? Base
  : Key;

type KeyPath<English> = {
  [Key in keyof English & string]: English[Key] extends string
    ? WithoutPluralSuffix<Key>
    : `${Key}.${KeyPath<English[Key]>}`;
}[keyof English & string];

interface Translations<English = unknown> {
  namespace: string;
  en: English;
}

export type Translate<T extends Translations> = (
  key: KeyPath<T['en']>,
  values?: Record<string, string | number>,
) => string;

/** Registers a feature's catalogs and returns the handle that types its keys. */
export function defineTranslations<English extends Catalog>(
  namespace: string,
  catalogs: { en: English; zh: NoInfer<ChineseCatalog<English>> },
): Translations<English> {
  i18n.addResourceBundle('en', namespace, catalogs.en);
  i18n.addResourceBundle('zh', namespace, catalogs.zh);
  return { namespace, en: catalogs.en };
}

type UntypedTranslate = (key: string, values?: Record<string, string | number>) => string;

export function useTranslations<T extends Translations>({ namespace }: T): Translate<T> {
  return useTranslation(namespace).t as UntypedTranslate;
}

/** For code outside React. Components use `useTranslations`, which follows language changes. */
export function getTranslator<T extends Translations>({ namespace }: T): Translate<T> {
  return i18n.getFixedT(null, namespace) as UntypedTranslate;
}
