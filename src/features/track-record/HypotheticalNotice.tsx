import { Text } from '@/components';
import { trackRecordText } from '@/i18n/track-record';

export function HypotheticalNotice() {
  return (
    <>
      <Text variant="label" color="textSecondary">
        {trackRecordText.hypotheticalMeaning}
      </Text>
      <Text variant="label" color="textSecondary">
        {trackRecordText.disclaimer}
      </Text>
    </>
  );
}
