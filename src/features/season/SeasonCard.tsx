import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';

import { Card, Icon, ProgressBar, SectionState, SplitRow, Text } from '@/components';
import { seasonText } from '@/i18n/season';
import { useSeason } from '@/query/activity';
import { opacities, spacing } from '@/theme';

import { computeTierProgress } from './tier-progress';

const SKELETON_HEIGHT = 66;

export function SeasonCard() {
  const navigation = useNavigation();
  const query = useSeason();

  return (
    <SectionState
      query={query}
      skeletonHeight={SKELETON_HEIGHT}
      errorMessage={seasonText.seasonUnavailable}
    >
      {(season) => (
        <Pressable
          role="button"
          testID="season-card"
          onPress={() => navigation.navigate('Season')}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <Card style={styles.card}>
            <View style={styles.row}>
              <SplitRow style={styles.summary}>
                <Text weight="medium">{season.name}</Text>
                <Text variant="label" color="textSecondary" tabular>
                  {seasonText.standing(season.ownEntry.xp, season.ownEntry.rank)}
                </Text>
              </SplitRow>
              <Icon name="chevron-right" />
            </View>
            <ProgressBar
              progress={computeTierProgress(season).fraction}
              label={seasonText.tierProgress}
            />
          </Card>
        </Pressable>
      )}
    </SectionState>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
  pressed: { opacity: opacities.pressed },
});
