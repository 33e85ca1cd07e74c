import { partsOf, type Comment } from '@fairpenny/core/comments';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import { memberOf } from '../../features/groups/names';
import type { Group } from '../../features/groups/queries';
import { notifyError, Text } from '../../shared/ui';

/** A browser gets a real link, which its keyboard and its menu know how to handle. */
const opening = (href: string): object =>
  Platform.OS === 'web'
    ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
    : { onPress: () => Linking.openURL(href).catch(notifyError) };

/** The words show at once, and become links when the code that finds them has loaded. */
function Linked({ text }: { text: string }): ReactNode {
  const { data: splitAtLinks } = useQuery({
    queryKey: ['linkFinder'],
    queryFn: async () => (await import('../../features/comments/links')).splitAtLinks,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  if (!splitAtLinks) return text;
  return splitAtLinks(text).map((part, index) =>
    part.href ? (
      <Text
        key={index}
        role="link"
        variant="bodyLarge"
        tone="accent"
        style={styles.link}
        {...opening(part.href)}
      >
        {part.text}
      </Text>
    ) : (
      part.text
    ),
  );
}

export function CommentText({ comment, group }: { comment: Comment; group: Group }): ReactElement {
  return (
    <Text variant="bodyLarge">
      {partsOf(comment, (memberId) => memberOf(group, memberId).name).map(({ text, memberId }, index) =>
        memberId ? (
          <Text key={index} variant="titleMedium" tone="accent">
            {text}
          </Text>
        ) : (
          <Linked key={index} text={text} />
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
