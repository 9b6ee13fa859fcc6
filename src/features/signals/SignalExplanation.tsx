import { useNavigation } from '@react-navigation/native';

import { Card, ListGroup, ListRow, SectionHeader, Text } from '@/components';
import { signalsText } from '@/i18n/signals';
import type { Signal } from '@/query/signals';

import { ConfidenceMeter } from './ConfidenceMeter';
import { FactorList } from './FactorList';
import { Reasoning } from './Reasoning';

type Props = { signal: Signal };

const { record: recordText } = signalsText;

export function SignalExplanation({ signal }: Props) {
  const navigation = useNavigation();
  const { winRate, winCount, sampleSize } = signal.setupRecord;

  return (
    <>
      <SectionHeader title={signalsText.whyTitle} />
      <Card>
        <Reasoning reasoning={signal.reasoning} />
      </Card>
      <FactorList factors={signal.factors} />
      <Card>
        <ConfidenceMeter confidence={signal.confidence} />
        <Text variant="label" color="textSecondary">
          {signalsText.confidenceMeaning}
        </Text>
      </Card>
      <ListGroup>
        <ListRow
          icon="bar-chart-2"
          title={recordText.title}
          subtitle={
            winRate === null
              ? recordText.tooShort(sampleSize)
              : recordText.summary(winCount, sampleSize)
          }
          onPress={() => navigation.navigate('TrackRecord', { setup: signal.setup })}
        />
      </ListGroup>
      <Text variant="label" color="textSecondary">
        {signalsText.riskNotice}
      </Text>
    </>
  );
}
