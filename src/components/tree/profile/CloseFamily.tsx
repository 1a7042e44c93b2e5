import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePeople } from '@src/hooks/tree/usePeople';
import { useTreeEdit } from '@src/hooks/tree/useTreeEdit';
import { useLanguage } from '@src/i18n';
import type { Relation } from '@src/lib/api/generated';
import { getReducedPathTerm } from '@src/models/tree/addressTerm';
import { listDirectRelatives } from '@src/models/tree/directRelatives';
import type { Relative } from '@src/models/tree/familyDirectory';
import { findKinships } from '@src/models/tree/kinshipSearch';
import { useAppNavigation } from '@src/navigation/routes';
import {
  ActionSheet,
  CardGroup,
  IconButton,
  SectionHeader,
  showConfirmDialog,
  type SheetAction,
} from '@src/ui';

import { PersonRow } from '../PersonRow';

interface Props {
  person: Relative;
}

/** A person's parents, spouses, siblings and children, named from that person's side. */
export function CloseFamily({ person }: Props) {
  const { t } = useTranslation('tree');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { directory } = usePeople();
  const applyTreeEdit = useTreeEdit();
  const [selection, setSelection] = useState<{ relative: Relative; relation: Relation } | null>(
    null,
  );
  const kinships = useMemo(
    () => findKinships(directory.graph, person.id),
    [directory.graph, person.id],
  );
  const directRelatives = listDirectRelatives(directory, person.id);
  if (directRelatives.length === 0) return null;

  const getName = ({ name, term }: Relative) => name || term;

  async function confirmUnlink(relative: Relative, relationId: string) {
    const isConfirmed = await showConfirmDialog({
      title: t('profile.unlinkTitle', { name: getName(person), other: getName(relative) }),
      message: t('profile.unlinkMessage'),
      confirmLabel: t('profile.unlink'),
      isDestructive: true,
    });
    if (isConfirmed) applyTreeEdit({ type: 'unlink', relationId });
  }

  function listActions(relative: Relative, { id, type, isFormer }: Relation): SheetAction[] {
    const marriageAction: SheetAction = {
      label: t(isFormer ? 'profile.markCurrent' : 'profile.markFormer'),
      icon: isFormer ? 'heart-outline' : 'heart-dislike-outline',
      onPress: () =>
        applyTreeEdit({
          type: 'setMarriageStatus',
          personId: person.id,
          spouseId: relative.id,
          isFormer: !isFormer,
        }),
    };
    const unlinkAction: SheetAction = {
      label: t('profile.unlink'),
      icon: 'unlink-outline',
      isDestructive: true,
      onPress: () => void confirmUnlink(relative, id),
    };
    return type === 'spouse' ? [marriageAction, unlinkAction] : [unlinkAction];
  }

  return (
    <>
      <SectionHeader
        className="-mb-1 mt-1"
        title={
          person.isViewer
            ? t('profile.ownCloseFamily')
            : t('profile.closeFamily', { name: getName(person) })
        }
      />
      <CardGroup>
        {directRelatives.map(({ person: relative, relation }) => {
          const kinship = kinships.get(relative.id);
          return (
            <PersonRow
              key={relative.id}
              person={relative}
              subtitle={kinship && getReducedPathTerm(kinship, language)}
              hasChevron={false}
              onPress={() => navigation.push('Profile', { personId: relative.id })}
              trailing={
                relation && (
                  <IconButton
                    icon="ellipsis-horizontal"
                    variant="plain"
                    tone="muted"
                    label={t('profile.relationOptions', { name: getName(relative) })}
                    onPress={() => setSelection({ relative, relation })}
                  />
                )
              }
            />
          );
        })}
      </CardGroup>
      <ActionSheet
        isVisible={selection !== null}
        title={
          selection
            ? t('profile.relationOptions', { name: getName(selection.relative) })
            : undefined
        }
        actions={selection ? listActions(selection.relative, selection.relation) : []}
        onClose={() => setSelection(null)}
      />
    </>
  );
}
