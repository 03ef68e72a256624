import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { usePressGuard } from '../../components/usePressGuard';
import { useTranslator } from '../../context/TranslationContext';
import { useResetProgress } from '../../hooks/progressQueries';

/** One Dialog shows all three steps: iOS cannot present a modal while it dismisses another. */
function ResetDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTranslator();
  const { mutate: resetProgress, isPending } = useResetProgress();
  const [step, setStep] = useState<'first' | 'second' | 'done'>('first');
  // A double tap must not count as both confirmations.
  const guardPress = usePressGuard(step);
  const dialogProps = {
    title: t(`reset.${step}.title`),
    message: t(`reset.${step}.message`),
    onDismiss: onClose,
  };

  if (step === 'done') {
    return (
      <Dialog
        {...dialogProps}
        icon="checkmark"
        tone="success"
        primary={{ label: t('common.close'), ...guardPress(onClose) }}
      />
    );
  }

  function confirmStep(): void {
    if (step === 'first') setStep('second');
    else resetProgress(undefined, { onSuccess: () => setStep('done'), onError: onClose });
  }

  return (
    <Dialog
      {...dialogProps}
      icon={step === 'first' ? 'trash-outline' : 'warning-outline'}
      tone="error"
      primary={{
        label: t(`reset.${step}.confirm`),
        variant: 'destructive',
        disabled: isPending,
        ...guardPress(confirmStep),
      }}
      secondary={{ label: t('common.cancel'), disabled: isPending, onPress: onClose }}
    />
  );
}

export function ResetProgressButton(): ReactNode {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('reset.action')}
        variant="destructiveTonal"
        leadingIcon="trash-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ResetDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
