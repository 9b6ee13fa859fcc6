import { DialogPanel, type DialogProps } from './DialogPanel';
import { Overlay } from './Overlay';

type Props = DialogProps & { visible: boolean };

export function ConfirmDialog({ visible, ...dialogProps }: Props) {
  if (!visible) return null;
  return (
    <Overlay onRequestClose={() => !dialogProps.loading && dialogProps.onCancel()}>
      <DialogPanel {...dialogProps} />
    </Overlay>
  );
}
