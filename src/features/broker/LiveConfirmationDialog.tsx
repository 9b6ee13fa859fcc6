import { ConfirmDialog, ModeBadge } from '@/components';
import { brokerText } from '@/i18n/broker';

type Props = {
  visible: boolean;
  loading?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

export function LiveConfirmationDialog(props: Props) {
  return (
    <ConfirmDialog {...brokerText.liveConfirmation} badge={<ModeBadge mode="live" />} {...props} />
  );
}
