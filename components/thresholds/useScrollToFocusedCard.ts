import { type RefObject, useEffect, useRef, useState } from 'react';
import type { LayoutRectangle, ScrollView } from 'react-native';

import type { ThresholdMeasure } from '@/types/measures';

const BOTTOM_MARGIN_PT = 12;

type CardLayouts = Partial<Record<ThresholdMeasure, LayoutRectangle>>;

interface FocusedCardScroll {
  scrollRef: RefObject<ScrollView | null>;
  setViewportHeight: (height: number) => void;
  setFocusedMeasure: (measure: ThresholdMeasure | null) => void;
  setCardLayout: (measure: ThresholdMeasure, layout: LayoutRectangle) => void;
}

/** Keeps the focused card above the keyboard. The system reveals the input, but not its error. */
export function useScrollToFocusedCard(): FocusedCardScroll {
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [focusedMeasure, setFocusedMeasure] = useState<ThresholdMeasure | null>(null);
  const [cardLayouts, setCardLayouts] = useState<CardLayouts>({});
  const card = focusedMeasure && cardLayouts[focusedMeasure];

  useEffect(() => {
    // Aligning the bottom of a card that is taller than the viewport could hide the input.
    if (!card || card.height > viewportHeight) return;
    scrollRef.current?.scrollTo({
      y: Math.max(0, card.y + card.height + BOTTOM_MARGIN_PT - viewportHeight),
    });
  }, [card, viewportHeight]);

  function setCardLayout(measure: ThresholdMeasure, layout: LayoutRectangle): void {
    setCardLayouts((layouts) => ({ ...layouts, [measure]: layout }));
  }

  return { scrollRef, setViewportHeight, setFocusedMeasure, setCardLayout };
}
