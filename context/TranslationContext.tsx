import type { TFunction } from 'i18next';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from '../i18n';

const TranslationContext = createContext<TFunction>(i18n.t);

/** Subscribes once for the whole app: each `useTranslation` call copies the i18next instance when it mounts. */
export function TranslationProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('translation', { i18n });
  return <TranslationContext value={t}>{children}</TranslationContext>;
}

export function useTranslator(): TFunction {
  return use(TranslationContext);
}
