import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '../theme';
import { Column, layoutStyles, Line } from './layout';
import { Text } from './Text';

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: useColors().outlineVariant }]} />;
}

/** Rows, with a line between each two; or, when `padded`, free content. */
export function Card({ children, padded }: { children: ReactNode; padded?: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        padded && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {padded
        ? children
        : Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))}
    </View>
  );
}

export function Section({
  title,
  aside,
  children,
}: {
  title: string;
  aside?: ReactNode;
  children?: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm">
      <Line justify="space-between" gap="sm" padX="xs">
        <Text role="heading" aria-level={2} variant="titleSmall" tone="muted" style={layoutStyles.shrink}>
          {title}
        </Text>
        {aside}
      </Line>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
  divider: { height: 1 },
});
