import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PressGuard } from '../../context/PressGuardContext';
import { useResetProgress } from '../../hooks/progressQueries';
import { Button } from '../Button';
import { Dialog } from '../Dialog';

/** One Dialog shows all three steps: iOS cannot present a modal while it dismisses another. */
function ResetDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { mutate: resetProgress, isPending } = useResetProgress();
  const [step, setStep] = useState<'first' | 'second' | 'done'>('first');
  const dialogProps = {
    title: t(`reset.${step}.title`),
    message: t(`reset.${step}.message`),
    onDismiss: onClose,
  };

  function confirmStep(): void {
    if (step === 'first') setStep('second');
    else resetProgress(undefined, { onSuccess: () => setStep('done'), onError: onClose });
  }

  // A double tap must not count as both confirmations.
  return (
    <PressGuard resetKey={step}>
      {step === 'done' ? (
        <Dialog
          {...dialogProps}
          icon="checkmark"
          tone="success"
          primary={{ label: t('common.close'), onPress: onClose }}
        />
      ) : (
        <Dialog
          {...dialogProps}
          icon={step === 'first' ? 'trash-outline' : 'warning-outline'}
          tone="error"
          primary={{
            label: t(`reset.${step}.confirm`),
            variant: 'destructive',
            disabled: isPending,
            onPress: confirmStep,
          }}
          secondary={{ label: t('common.cancel'), disabled: isPending, onPress: onClose }}
        />
      )}
    </PressGuard>
  );
}

export function ResetProgressButton(): ReactNode {
  const { t } = useTranslation();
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
