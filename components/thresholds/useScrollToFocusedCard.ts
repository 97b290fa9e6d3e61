import { type RefObject, useEffect, useRef, useState } from 'react';
import type { LayoutRectangle, ScrollView } from 'react-native';

import type { ThresholdMeasure } from '@/types/measures';

const BOTTOM_MARGIN_PT = 12;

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
  const [cardBottoms, setCardBottoms] = useState<Partial<Record<ThresholdMeasure, number>>>({});
  const focusedBottom = focusedMeasure ? cardBottoms[focusedMeasure] : undefined;

  useEffect(() => {
    if (focusedBottom === undefined) return;
    scrollRef.current?.scrollTo({
      y: Math.max(0, focusedBottom + BOTTOM_MARGIN_PT - viewportHeight),
    });
  }, [focusedBottom, viewportHeight]);

  function setCardLayout(measure: ThresholdMeasure, { y, height }: LayoutRectangle): void {
    setCardBottoms((bottoms) => ({ ...bottoms, [measure]: y + height }));
  }

  return { scrollRef, setViewportHeight, setFocusedMeasure, setCardLayout };
}
