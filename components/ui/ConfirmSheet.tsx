import type { ReactElement, ReactNode } from 'react';
import { useWording } from '@/store/hooks';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { t } = useWording();
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      {props.children}
      <Button
        testID="confirm"
        look={props.destructive ? 'danger' : 'primary'}
        label={props.confirmLabel}
        onPress={props.onConfirm}
      />
      <Button
        testID="cancel"
        look="plain"
        label={props.cancelLabel ?? t('common.cancel')}
        onPress={props.onCancel}
      />
    </Sheet>
  );
}
