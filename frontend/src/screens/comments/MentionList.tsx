import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { GroupMember } from '../../features/groups/queries';
import { Avatar, Card, ListRow } from '../../shared/ui';

export function MentionList({
  members,
  onPick,
}: {
  members: GroupMember[];
  onPick(member: GroupMember): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
        {members.map((member) => (
          <ListRow
            key={member.id}
            aria-label={t('comments.mentionPerson', { name: member.name })}
            left={<Avatar person={member} size={28} />}
            title={member.name}
            subtitle={!member.userId && t('comments.notTold')}
            right={null}
            onPress={() => onPick(member)}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

// Part of a fourth row shows that the list scrolls.
const styles = StyleSheet.create({ list: { maxHeight: 184 } });
