import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TradingMode } from '@/api/types';
import {
  Banner,
  Button,
  DetailHeader,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  Text,
} from '@/components';
import { brokerText } from '@/i18n/broker';
import type { RootScreenProps } from '@/navigation/routes';
import { useBrokerConnections } from '@/query/broker';
import { useMe } from '@/query/me';
import { spacing } from '@/theme';

import { ConnectButton } from './ConnectButton';
import { ConnectionSummary } from './ConnectionSummary';
import { findLiveBlock } from './find-live-block';
import { ModeOption } from './ModeOption';
import { useBrokerageAuthorization } from './use-brokerage-authorization';

const MODES = ['paper', 'live'] as const;

export function ConnectBrokerageScreen({ navigation, route }: RootScreenProps<'ConnectBrokerage'>) {
  const { data: user } = useMe();
  const connectionsQuery = useBrokerConnections();
  const { connection, errorMessage, isPending, startAuthorization } = useBrokerageAuthorization({
    navigation,
    route,
  });
  const [mode, setMode] = useState<TradingMode>(route.params?.mode === 'live' ? 'live' : 'paper');
  // Renewing a link has no requirements, so that live positions stay manageable after a plan lapses.
  const isRenewal = connectionsQuery.data?.connections.some((existing) => existing.mode === mode);
  const liveBlock = mode === 'live' && user && !isRenewal ? findLiveBlock(user) : null;
  // Directly after sign-in this is the only screen on the stack.
  const isFirstScreen = navigation.getState().routes[0]?.key === route.key;

  function closeScreen() {
    if (isFirstScreen) navigation.replace('Tabs');
    else navigation.goBack();
  }

  if (connection) return <ConnectionSummary connection={connection} onContinue={closeScreen} />;

  return (
    <Screen
      header={!isFirstScreen && <DetailHeader title={brokerText.headerTitle} />}
      contentStyle={isFirstScreen && styles.contentWithoutHeader}
      footer={
        <>
          {errorMessage !== undefined && <Banner tone="loss" message={errorMessage} />}
          {liveBlock && <Banner icon="lock" message={brokerText.liveBlocks[liveBlock]} />}
          <ConnectButton
            mode={mode}
            liveBlock={liveBlock}
            disabled={!connectionsQuery.data}
            loading={isPending}
            onConnect={() => startAuthorization(mode)}
          />
          {isFirstScreen && (
            <Button
              variant="text"
              label={brokerText.skip}
              disabled={isPending}
              onPress={closeScreen}
            />
          )}
        </>
      }
    >
      {isFirstScreen && (
        <Text variant="headline" role="heading">
          {brokerText.title}
        </Text>
      )}
      <Text color="textSecondary">{brokerText.subtitle}</Text>
      <QueryState query={connectionsQuery}>
        {({ notice }) => (
          <>
            <View role="radiogroup" aria-label={brokerText.modeLabel} style={styles.modes}>
              {MODES.map((option) => (
                <ModeOption
                  key={option}
                  mode={option}
                  selected={option === mode}
                  disabled={isPending}
                  onSelect={setMode}
                />
              ))}
            </View>
            <ListGroup>
              <ListRow icon="shield" title={brokerText.noticeTitle} subtitle={notice} />
              <ListRow icon="link" {...brokerText.optionalConnection} />
            </ListGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  contentWithoutHeader: { paddingTop: spacing.xl },
  modes: { gap: spacing.sm, marginVertical: spacing.xs },
});
