import { useCallback, useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

/** What stays in view while content loads, comments arrive or the keyboard opens, until the user scrolls. */
type Anchor = 'end' | 'marker';

export interface AnchoredScroll {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the one view that holds all of the content. */
  contentRef: RefObject<View | null>;
  /** For the view that the `marker` anchor brings to the top. */
  markerRef: RefObject<View | null>;
  isAtEnd: boolean;
  anchorTo(anchor: Anchor): void;
}

const END_ZONE = 40;
const ABOVE_MARKER = 72;
/** Offsets are rounded to the screen's pixels. */
const SLACK = 2;

export function useAnchoredScroll(): AnchoredScroll {
  const ref = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const markerRef = useRef<View>(null);
  const anchor = useRef<Anchor>(null);
  const sizes = useRef({ content: 0, viewport: 0, offset: 0, aim: 0 });
  const isMeasuring = useRef(false);
  const [isAtEnd, setIsAtEnd] = useState(true);

  const hold = useCallback(() => {
    function aimAt(offset: number): void {
      const end = sizes.current.content - sizes.current.viewport;
      const aim = Math.max(0, Math.min(offset, end));
      sizes.current.aim = aim;
      isMeasuring.current = false;
      setIsAtEnd(aim > end - END_ZONE);
      if (anchor.current) ref.current?.scrollTo({ y: aim, animated: false });
    }
    if (anchor.current === 'marker' && markerRef.current && contentRef.current) {
      isMeasuring.current = true;
      markerRef.current.measureLayout(contentRef.current, (_, top) => aimAt(top - ABOVE_MARKER));
    } else aimAt(anchor.current === 'end' ? Infinity : sizes.current.offset);
  }, []);

  function resize(part: 'content' | 'viewport', height: number): void {
    // A browser gives a screen further down the stack no size at all.
    if (height === 0) return;
    sizes.current[part] = height;
    hold();
  }

  function follow(offset: number): void {
    const { content, viewport, aim, offset: previous } = sizes.current;
    sizes.current.offset = offset;
    const isOwnMove = Math.abs(offset - aim) < Math.max(SLACK, Math.abs(previous - aim));
    // The tail of the scroll that led to a tap must not undo what the tap asked for.
    if (anchor.current && (isOwnMove || isMeasuring.current)) return;
    const atEnd = offset > content - viewport - END_ZONE;
    anchor.current = atEnd ? 'end' : null;
    sizes.current.aim = offset;
    setIsAtEnd(atEnd);
  }

  return {
    contentRef,
    markerRef,
    isAtEnd,
    anchorTo: useCallback(
      (next) => {
        anchor.current = next;
        hold();
      },
      [hold],
    ),
    scrollProps: {
      ref,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => follow(nativeEvent.contentOffset.y),
      onLayout: ({ nativeEvent }) => resize('viewport', nativeEvent.layout.height),
      onContentSizeChange: (_, height) => resize('content', height),
    },
  };
}
