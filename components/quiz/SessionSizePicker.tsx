import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getSessionSizeOptions, type SessionSize } from '../../domain/studySelection';
import { SegmentedControl } from '../SegmentedControl';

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
  const { t } = useTranslation();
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
