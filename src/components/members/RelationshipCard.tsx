import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUser } from '@src/hooks/auth/useUser';
import { useLanguage } from '@src/i18n';
import type { JoinPreview, Relationship } from '@src/lib/api/generated';
import { formatRelationshipInSentence } from '@src/models/tree/relationshipText';
import { Avatar, Card, Icon, Text, type AvatarSubject, type IconName } from '@src/ui';

interface Props {
  anchor: JoinPreview['anchor'];
  relationship: Relationship;
  /** Drawn between the two people. */
  icon: IconName;
  children?: ReactNode;
}

function renderPerson(person: AvatarSubject) {
  return (
    <View className="w-24 shrink items-center gap-1">
      <Avatar {...person} size={56} />
      <Text variant="secondaryStrong" numberOfLines={1}>
        {person.name}
      </Text>
    </View>
  );
}

/** The inviter and the user side by side, and what the user is to the inviter. */
export function RelationshipCard({ anchor, relationship, icon, children }: Props) {
  const { t } = useTranslation('members');
  const language = useLanguage();
  const user = useUser();

  return (
    <Card className="items-center gap-2.5">
      <View className="flex-row items-start pt-1.5">
        {renderPerson(anchor)}
        <View className="-mx-3 h-14 flex-row items-center gap-1.5">
          <View className="h-0.5 w-4 rounded-full bg-primary-soft" />
          <Icon name={icon} size={20} tone="primary" />
          <View className="h-0.5 w-4 rounded-full bg-primary-soft" />
        </View>
        {renderPerson({ name: user?.displayName ?? '', colorIndex: anchor.colorIndex + 4 })}
      </View>
      <Text className="text-center">
        {t('confirm.sentenceStart', { name: anchor.name })}
        <Text variant="bodyStrong">{formatRelationshipInSentence(relationship, language)}</Text>
      </Text>
      {children}
    </Card>
  );
}
