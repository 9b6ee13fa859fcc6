import { SectionHeader, SegmentedControl } from '@/components';
import { settingsText } from '@/i18n/settings';
import { usePreferencesStore } from '@/stores/preferences-store';

const OPTIONS = (['system', 'light', 'dark'] as const).map((value) => ({
  value,
  label: settingsText.appearances[value],
}));

export function AppearanceSection() {
  const appearance = usePreferencesStore((state) => state.appearance);
  const setAppearance = usePreferencesStore((state) => state.setAppearance);

  return (
    <>
      <SectionHeader title={settingsText.appearance} />
      <SegmentedControl
        label={settingsText.appearance}
        options={OPTIONS}
        value={appearance}
        onChange={setAppearance}
      />
    </>
  );
}
