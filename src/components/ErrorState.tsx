import { commonText } from '@/i18n/common';

import { EmptyState } from './EmptyState';

type Props = { title?: string; message?: string; onRetry: () => void };

export function ErrorState({
  title = commonText.loadErrorTitle,
  message = commonText.loadErrorMessage,
  onRetry,
}: Props) {
  return (
    <EmptyState
      icon="alert-triangle"
      tone="loss"
      title={title}
      message={message}
      action={{ label: commonText.retry, onPress: onRetry }}
    />
  );
}
