import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { Freeze } from 'react-freeze';
import { Platform, StyleSheet, View } from 'react-native';
import { FAB_CLEARANCE, space } from '../theme';
import { Section } from './Card';

interface LongListProps<T> {
  items: readonly T[];
  /** Rows are recycled, so they must keep no state of their own. */
  renderItem(item: T): ReactElement;
  /** Items whose heading differs from the previous item's start a new section. */
  headingOf?(item: T): string;
  header?: ReactElement;
  empty?: ReactElement;
  onEndReached?(): void;
  /** When this changes, as with a new search, the list goes back to its top. */
  topKey?: string;
}

/** In pixels. Every row beyond the screen is drawn again with each change. */
const DRAWN_AHEAD = 160;

// New rows appear at the top, where they must push the others down and not hide above them.
const STAY_AT_TOP = { disabled: true };

/** A list that stays smooth at any length. */
export function LongList<T extends { id: string }>({
  items,
  renderItem,
  headingOf,
  header,
  empty,
  onEndReached,
  topKey,
}: LongListProps<T>): ReactElement {
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [topKey]);
  // A browser gives a screen further down the stack no size. With rows of no height, the list would draw them all.
  const isAway = !useIsFocused() && Platform.OS === 'web';
  return (
    <Freeze freeze={isAway}>
      <FlashList
        ref={list}
        data={items}
        drawDistance={DRAWN_AHEAD}
        keyExtractor={(item) => item.id}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={STAY_AT_TOP}
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => {
          const heading = headingOf?.(item);
          const previous = items[index - 1];
          return (
            <>
              {heading && (!previous || headingOf?.(previous) !== heading) ? (
                <View style={styles.heading}>
                  <Section title={heading} />
                </View>
              ) : null}
              {renderItem(item)}
            </>
          );
        }}
      />
    </Freeze>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FAB_CLEARANCE },
  heading: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.xs },
});
