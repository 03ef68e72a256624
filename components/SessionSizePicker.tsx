import type { ReactNode } from 'react';

import { SegmentedControl } from './SegmentedControl';
import { useTranslator } from '../context/TranslationContext';
import { getSessionSizeOptions, type SessionSize } from '../domain/studySelection';

interface SessionSizePickerProps {
  availableCount: number;
  size: SessionSize;
  allLabel?: string;
  onChange: (size: SessionSize) => void;
}

export function SessionSizePicker({
  availableCount,
  size,
  allLabel,
  onChange,
}: SessionSizePickerProps): ReactNode {
  const t = useTranslator();
  const sizeOptions = getSessionSizeOptions(availableCount);
  return (
    <SegmentedControl
      label={t('study.size')}
      options={sizeOptions.map((value) => ({
        value,
        label: value === 'all' ? (allLabel ?? t('study.all')) : String(value),
      }))}
      value={sizeOptions.includes(size) ? size : 'all'}
      onChange={onChange}
    />
  );
}
