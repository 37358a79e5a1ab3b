import {useEffect, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSaveProgress} from '../../hooks/useExplanation';
import type {LocalExplanation} from '../../storage/ExplanationStore';

const SWIPE_ACTIVATION_DISTANCE = 14;
const MIN_SWIPE_DISTANCE = 50;
/** A flick counts as the distance that it would cover in this time. */
const SWIPE_PROJECTION_SEC = 0.08;

/**
 * The current slide. Every way of moving goes through `showSlide`, which opens
 * at most the slide after the last one viewed: that is the answer lock.
 */
export function useSlideNavigation(
  {id, slides, maxViewedSlideIndex}: LocalExplanation,
  isSlideVisible: boolean,
) {
  const saveProgress = useSaveProgress(id);
  const [slideIndex, setSlideIndex] = useState(0);
  const viewedIndex = Math.max(
    maxViewedSlideIndex,
    isSlideVisible ? slideIndex : -1,
  );

  useEffect(() => {
    if (viewedIndex > maxViewedSlideIndex) {
      saveProgress({maxViewedSlideIndex: viewedIndex});
    }
  }, [viewedIndex, maxViewedSlideIndex, saveProgress]);

  const canShowSlide = (index: number) =>
    index >= 0 && index < slides.length && index <= viewedIndex + 1;
  const showSlide = (index: number) => {
    if (canShowSlide(index)) {
      setSlideIndex(index);
    }
  };
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([
      -2 * SWIPE_ACTIVATION_DISTANCE,
      2 * SWIPE_ACTIVATION_DISTANCE,
    ])
    .onEnd(({translationX, velocityX}, isCompleted) => {
      const distance = translationX + velocityX * SWIPE_PROJECTION_SEC;
      if (isCompleted && Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
        showSlide(slideIndex - Math.sign(distance));
      }
    });

  return {slideIndex, viewedIndex, canShowSlide, showSlide, swipeGesture};
}

export type SlideNavigation = ReturnType<typeof useSlideNavigation>;
