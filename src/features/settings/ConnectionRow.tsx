import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '@/api/types';
import { ListRow, ModeBadge } from '@/components';
import { settingsText } from '@/i18n/settings';
import { formatMoney } from '@/lib/format-number';

type Props = { connection: Schemas['BrokerageAccount']; brokerageName: string };

export function ConnectionRow({ connection, brokerageName }: Props) {
  const navigation = useNavigation();
  const { accountNumberSuffix, equity, mode, status } = connection;
  const title = settingsText.accountName(brokerageName, accountNumberSuffix);

  if (status === 'error') {
    return (
      <ListRow
        icon="alert-triangle"
        iconTone="warning"
        title={title}
        subtitle={settingsText.accessExpired}
        trailing={<ModeBadge mode={mode} />}
        onPress={() => navigation.navigate('ConnectBrokerage', { mode })}
      />
    );
  }
  return (
    <ListRow
      icon="check"
      iconTone="gain"
      title={title}
      subtitle={settingsText.connected(formatMoney(equity))}
      trailing={<ModeBadge mode={mode} />}
    />
  );
}
