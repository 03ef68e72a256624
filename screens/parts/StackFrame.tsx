import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { ScreenFrame, type ScreenFrameProps } from '../../components/layout/ScreenFrame';
import { QueryFallback, type QueryStatus } from '../../components/QueryFallback';
import { useTranslator } from '../../context/TranslationContext';

export function BackButton({
  label,
  icon = 'chevron-back',
}: {
  label?: string;
  icon?: 'chevron-back' | 'close';
}): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  return (
    <IconButton
      label={label ?? t('common.back')}
      icon={icon}
      color="onFill"
      onPress={() => navigation.goBack()}
    />
  );
}

/** The frame of a stacked screen, with a back button. */
export function StackFrame(frameProps: ScreenFrameProps): ReactNode {
  return <ScreenFrame leading={<BackButton />} {...frameProps} />;
}

/** A stacked screen whose data has not loaded. */
export function PendingFrame({ title, query }: { title: string; query: QueryStatus }): ReactNode {
  return (
    <StackFrame title={title}>
      <QueryFallback query={query} />
    </StackFrame>
  );
}
