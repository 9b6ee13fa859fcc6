import Constants from 'expo-constants';

import { DetailHeader, QueryState, Screen, SectionHeader, Text } from '@/components';
import { LegalLinks } from '@/features/auth/LegalLinks';
import { DisclosureList } from '@/features/onboarding/DisclosureList';
import { settingsText } from '@/i18n/settings';
import { useBrokerConnections } from '@/query/broker';
import { useMe } from '@/query/me';

import { AccountActions } from './AccountActions';
import { AppearanceSection } from './AppearanceSection';
import { BrokerageSection } from './BrokerageSection';
import { NotificationsSection } from './NotificationsSection';
import { ProfileSection } from './ProfileSection';
import { TradingSection } from './TradingSection';

function useSettingsQuery() {
  const me = useMe();
  const brokerage = useBrokerConnections();
  return {
    data: me.data && brokerage.data && { user: me.data, brokerage: brokerage.data },
    error: me.error ?? brokerage.error,
    dataUpdatedAt: me.dataUpdatedAt,
    refetch: () => Promise.all([me.refetch(), brokerage.refetch()]),
  };
}

export function SettingsScreen() {
  const query = useSettingsQuery();

  return (
    <Screen header={<DetailHeader title={settingsText.title} />} onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ user, brokerage }) => (
          <>
            <ProfileSection user={user} />
            <BrokerageSection user={user} brokerage={brokerage} />
            <TradingSection user={user} />
            <NotificationsSection user={user} />
          </>
        )}
      </QueryState>
      <AppearanceSection />
      <SectionHeader title={settingsText.disclosure} />
      <DisclosureList />
      <AccountActions />
      <LegalLinks />
      <Text variant="label" color="textSecondary" align="center">
        {settingsText.version(Constants.expoConfig?.version ?? '')}
      </Text>
    </Screen>
  );
}
