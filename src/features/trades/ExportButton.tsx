import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { ConfirmDialog, IconButton, showToast } from '@/components';
import { tradesText } from '@/i18n/trades';
import { useExportHistory } from '@/query/events';
import { useMe } from '@/query/me';

export function ExportButton() {
  const text = tradesText.export;
  const navigation = useNavigation();
  const user = useMe().data;
  const exportHistory = useExportHistory(text.fileName);
  const [isLockExplained, setIsLockExplained] = useState(false);

  function startExport() {
    showToast({ kind: 'info', message: text.preparing });
    exportHistory.mutate(undefined, {
      onError: (error) =>
        showToast({ kind: 'error', message: text.failed, detail: getErrorMessage(error) }),
    });
  }

  function openPlans() {
    setIsLockExplained(false);
    navigation.navigate('Plans');
  }

  return (
    <>
      <IconButton
        icon="download"
        label={text.label}
        disabled={!user || exportHistory.isPending}
        onPress={user?.capabilities.historyExport ? startExport : () => setIsLockExplained(true)}
      />
      <ConfirmDialog
        {...text.locked}
        visible={isLockExplained}
        onConfirm={openPlans}
        onCancel={() => setIsLockExplained(false)}
      />
    </>
  );
}
