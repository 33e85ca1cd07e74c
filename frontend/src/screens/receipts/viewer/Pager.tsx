import type { Size } from '@fairpenny/core/receipts';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import {
  fitContainer,
  ResumableZoom,
  type PanGestureEvent,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';
import { IconButton, layoutStyles, Line } from '../../../shared/ui';
import { isDecisive, maxZoom, ZOOM_STEP, zoomed, type Controls, type Point } from './movement';
import { useDesktopControls } from './useDesktopControls';

const AT_REST: Point = { x: 0, y: 0 };
const GLIDE = { duration: 220 };

interface PagerProps {
  /** A page can be zoomed once the size of its picture is known. */
  pages: { id: string; size: Size | undefined; hasSmallPrint: boolean; content: ReactNode }[];
  index: number;
  onIndex(index: number): void;
  onDismiss(): void;
}

/** The same as the gestures, for a mouse, a screen reader or a single finger. */
function Buttons({ pages, index, turn, zoom }: PagerProps & Controls): ReactElement {
  const { t } = useTranslation();
  const fixed = !pages[index]?.size;
  return (
    <Line justify="center" gap="xl" pad="xs">
      {pages.length > 1 && (
        <IconButton
          icon="chevron-left"
          label={t('receipts.previous')}
          disabled={index === 0}
          onPress={() => turn(-1)}
        />
      )}
      <IconButton
        icon="magnify-minus-outline"
        label={t('receipts.zoomOut')}
        disabled={fixed}
        onPress={() => zoom(1 / ZOOM_STEP)}
      />
      <IconButton
        icon="magnify-plus-outline"
        label={t('receipts.zoomIn')}
        disabled={fixed}
        onPress={() => zoom(ZOOM_STEP)}
      />
      {pages.length > 1 && (
        <IconButton
          icon="chevron-right"
          label={t('receipts.next')}
          disabled={index === pages.length - 1}
          onPress={() => turn(1)}
        />
      )}
    </Line>
  );
}

/**
 * Zoomable pages side by side. A drag past a picture's side turns the page, and one up or down dismisses.
 * The toolkit's own gallery can be zoomed by gestures only.
 */
export default function Pager(props: PagerProps): ReactElement {
  const { pages, index, onIndex, onDismiss } = props;
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const { width } = frame;
  const current = useRef<ResumableZoomRefType>(null);
  const position = useSharedValue(index);
  const drag = useSharedValue(AT_REST);
  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: drag.get().x - position.get() * width }, { translateY: drag.get().y }],
  }));
  useEffect(() => position.set(withTiming(index, GLIDE)), [index, position]);

  const controls: Controls = {
    isZoomed: () => (current.current?.getState().scale ?? 1) > 1,
    turn(step) {
      if (!pages[index + step]) return;
      current.current?.reset();
      position.set(withTiming(index + step, GLIDE));
      onIndex(index + step);
    },
    zoom(factor, around) {
      if (pages[index]?.size)
        current.current?.setTransformState(zoomed(current.current.getState(), factor, around), !around);
    },
    pan({ x, y }) {
      if (!current.current) return;
      const { scale, translateX, translateY } = current.current.getState();
      current.current.setTransformState(
        { scale, translateX: translateX + x, translateY: translateY + y },
        false,
      );
    },
  };
  useDesktopControls(controls);

  const followDrag = (x: number, y: number): void => {
    'worklet';
    drag.set(Math.abs(x) > Math.abs(y) ? { x, y: 0 } : { x: 0, y });
  };

  function endDrag({ translationX, translationY, velocityX, velocityY }: PanGestureEvent): void {
    const { x, y } = drag.get();
    drag.set(withTiming({ ...AT_REST }, GLIDE));
    if (Math.abs(translationX) > Math.abs(translationY)) {
      if (isDecisive(x, velocityX)) controls.turn(-Math.sign(x));
    } else if (isDecisive(y, velocityY) && !controls.isZoomed()) onDismiss();
  }

  return (
    <GestureHandlerRootView style={layoutStyles.grow}>
      <View
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height })}
      >
        <Animated.View style={[layoutStyles.grow, { width: width * pages.length }, trackStyle]}>
          {pages.map(({ id, size, hasSmallPrint, content }, place) => {
            if (width === 0 || Math.abs(place - index) > 1) return null;
            const fitted = size ? fitContainer(size.width / size.height, frame) : frame;
            return (
              <View
                key={id}
                aria-hidden={place !== index}
                style={[styles.page, frame, { left: place * width }]}
              >
                <ResumableZoom
                  ref={place === index ? current : undefined}
                  extendGestures
                  maxScale={size ? maxZoom(size, fitted, frame, hasSmallPrint) : 1}
                  tapsEnabled={Boolean(size)}
                  pinchEnabled={Boolean(size)}
                  onOverPanning={followDrag}
                  onPanEnd={endDrag}
                >
                  <View style={fitted}>{content}</View>
                </ResumableZoom>
              </View>
            );
          })}
        </Animated.View>
      </View>
      <Buttons {...props} {...controls} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', top: 0, overflow: 'hidden' },
});
