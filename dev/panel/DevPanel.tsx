import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Icon, SegmentedControl, Sheet, Text } from '@/components';
import { formatDateTime } from '@/lib/format-time';
import { radii, sizes, spacing, useTheme } from '@/theme';

import { ControlsSection } from './ControlsSection';
import { LoginsSection } from './LoginsSection';
import { MailSection } from './MailSection';
import { PushSection } from './PushSection';
import { StoreSection } from './StoreSection';
import type { DevState } from './use-dev-state';

const SECTIONS = [
  { value: 'controls', label: 'Controls' },
  { value: 'logins', label: 'Logins' },
  { value: 'mail', label: 'Mail' },
  { value: 'store', label: 'Store' },
] as const;

type Props = { devState: DevState };

export function DevPanel({ devState }: Props) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [section, setSection] = useState<(typeof SECTIONS)[number]['value']>('controls');
  const closePanel = () => setIsOpen(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev panel"
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { backgroundColor: colors.border }]}
      >
        <Icon name="chevron-left" size="sm" />
      </Pressable>
      <Sheet visible={isOpen} onDismiss={closePanel} title="Dev panel">
        <Text variant="label" color="textSecondary">
          {formatDateTime(devState.time)} · {devState.market} market,{' '}
          {devState.isMarketOpen ? 'open' : 'closed'}
        </Text>
        <SegmentedControl options={SECTIONS} value={section} onChange={setSection} />
        {section === 'controls' && <ControlsSection devState={devState} onComplete={closePanel} />}
        {section === 'controls' && <PushSection />}
        {section === 'logins' && (
          <LoginsSection logins={devState.testLogins} onComplete={closePanel} />
        )}
        {section === 'mail' && <MailSection />}
        {section === 'store' && <StoreSection onComplete={closePanel} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // Exactly as wide as the screens' side margin, so that it covers no control.
  handle: {
    position: 'absolute',
    top: '22%',
    right: 0,
    width: spacing.lg,
    height: sizes.control,
    justifyContent: 'center',
    borderTopLeftRadius: radii.badge,
    borderBottomLeftRadius: radii.badge,
  },
});
