import { partsOf, type Comment } from '@fairpenny/core/comments';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import { memberOf } from '../../features/groups/names';
import type { Group } from '../../features/groups/queries';
import { notifyError, Text } from '../../shared/ui';

const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\u0590-\u08ff]/u;
const RIGHT_TO_LEFT_MARK = '\u200f';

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

/** The writer's own words set the direction, and not a name that they mention first. */
export function CommentText({ comment, group }: { comment: Comment; group: Group }): ReactElement {
  return (
    <Text variant="bodyLarge">
      {STARTS_RIGHT_TO_LEFT.test(comment.text) && RIGHT_TO_LEFT_MARK}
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
