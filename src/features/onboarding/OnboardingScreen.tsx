import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Logo, Screen } from '@/components';
import { onboardingText } from '@/i18n/onboarding';
import { useReducedMotion } from '@/motion';
import type { RootScreenProps } from '@/navigation/routes';
import { iconSizes, radii, spacing, useTheme } from '@/theme';

import { OnboardingSlide } from './OnboardingSlide';
import { ScanIllustration } from './ScanIllustration';
import { StopIllustration } from './StopIllustration';
import { SwipeIllustration } from './SwipeIllustration';

const SLIDES = [
  { ...onboardingText.slides.scan, illustration: <ScanIllustration /> },
  { ...onboardingText.slides.swipe, illustration: <SwipeIllustration /> },
  { ...onboardingText.slides.stop, illustration: <StopIllustration /> },
];

export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [slideIndex, setSlideIndex] = useState(0);
  const isLastSlide = slideIndex >= SLIDES.length - 1;

  function openDisclosure() {
    navigation.navigate('Disclosure');
  }

  function showNextSlide() {
    pagerRef.current?.scrollTo({ x: (slideIndex + 1) * width, animated: !isMotionReduced });
  }

  // The scroll offset does not follow a change of width, as when a phone unfolds.
  function alignCurrentSlide() {
    pagerRef.current?.scrollTo({ x: slideIndex * width, animated: false });
  }

  return (
    <Screen
      scrollable={false}
      contentStyle={styles.content}
      header={
        <View style={styles.header}>
          <Logo size={iconSizes.xl} />
          <Button variant="text" label={onboardingText.skip} onPress={openDisclosure} />
        </View>
      }
      footer={
        <Button
          label={isLastSlide ? onboardingText.getStarted : onboardingText.next}
          onPress={isLastSlide ? openDisclosure : showNextSlide}
        />
      }
    >
      <ScrollView
        ref={pagerRef}
        testID="onboarding-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={alignCurrentSlide}
        scrollEventThrottle={16}
        onScroll={(event) => setSlideIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {SLIDES.map((slide) => (
          <OnboardingSlide key={slide.title} {...slide} width={width} />
        ))}
      </ScrollView>
      <View
        accessible
        aria-label={onboardingText.progress(slideIndex + 1, SLIDES.length)}
        style={styles.dots}
      >
        {SLIDES.map((slide, index) => (
          <View
            key={slide.title}
            style={[
              styles.dot,
              index === slideIndex && styles.currentDot,
              { backgroundColor: index === slideIndex ? colors.accent : colors.border },
            ]}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingTop: spacing.sm,
  },
  content: { paddingHorizontal: 0 },
  dots: { flexDirection: 'row', alignSelf: 'center', gap: spacing.sm, marginBottom: spacing.md },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.full },
  currentDot: { width: spacing.xl },
});
