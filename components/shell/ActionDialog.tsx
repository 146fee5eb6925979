import type { ComponentProps, ReactElement } from 'react';

import { useAction } from '../../hooks/useAction';
import { pushToast } from '../../stores/toastStore';
import { ConfirmDialog } from '../ui/ConfirmDialog';

type ContentProps = Omit<
  ComponentProps<typeof ConfirmDialog>,
  'visible' | 'busy' | 'error' | 'onConfirm' | 'onCancel'
>;

interface ActionDialogProps extends ContentProps {
  perform: () => Promise<void>;
  successMessage: string;
  onClose: () => void;
}

/** Confirms and runs `perform`. Closes with a toast on success, and stays open to show a failure. */
export function ActionDialog({
  perform,
  successMessage,
  onClose,
  ...contentProps
}: ActionDialogProps): ReactElement {
  const action = useAction(async () => {
    await perform();
    pushToast(successMessage);
    onClose();
  });

  return (
    <ConfirmDialog
      {...contentProps}
      visible
      busy={action.isBusy}
      error={action.errorMessage}
      onConfirm={action.run}
      onCancel={onClose}
    />
  );
}
