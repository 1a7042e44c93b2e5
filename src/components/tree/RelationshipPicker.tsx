import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RELATIVE_AGES } from '@domain/tree/kin-path';
import {
  getRelationshipPath,
  listSides,
  RELATIONSHIP_KINDS,
  type DirectLink,
  type Relationship,
  type RelationshipKind,
} from '@domain/tree/relationship';
import { listPeopleAtPath, listSuggestedLinks } from '@domain/tree/tree-edits';
import { useLanguage } from '@src/i18n';
import { describePath, findAgeComparison } from '@src/models/tree/addressTerm';
import type { FamilyDirectory } from '@src/models/tree/familyDirectory';
import { CardGroup, Chip, FieldError, SwitchRow } from '@src/ui';

import { ChipQuestion } from './ChipQuestion';
import { RelationshipKindSheet } from './RelationshipKindSheet';

const IMMEDIATE_KINDS = RELATIONSHIP_KINDS.filter(
  (kind) => kind !== 'relative' && listSides(kind).length === 0,
);

interface Props {
  value: Relationship | null;
  /** Always receives a valid relationship: a kind with sides starts on its first side. */
  onChange: (relationship: Relationship) => void;
  /** "They are your…" by default. */
  title?: string;
  /**
   * Inside a space: the directory from `usePeople`, and whom the relationship is relative to. The
   * picker then also asks about the people already in the tree ("Also Wei's child").
   */
  anchor?: { directory: FamilyDirectory; personId: string };
  /** Restricts the choice to these kinds, without "More…". */
  kinds?: readonly RelationshipKind[];
  error?: string | null;
}

/** A card that asks for a relationship, then for whatever the tree needs to place the person. */
export function RelationshipPicker({ value, onChange, title, anchor, kinds, error }: Props) {
  const { t } = useTranslation('tree');
  const language = useLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const path = value ? getRelationshipPath(value) : [];
  const viaPath = path.slice(0, -1);
  const sides = value ? listSides(value.kind) : [];
  const visibleKinds = [
    ...new Set([...(kinds ?? IMMEDIATE_KINDS), ...(value ? [value.kind] : [])]),
  ];
  const viaPeople = anchor
    ? listPeopleAtPath(anchor.directory.graph, anchor.personId, viaPath).filter(({ name }) => name)
    : [];
  const isAgeAsked = path.at(-1)?.step === 'sibling' && findAgeComparison(path) !== undefined;

  function listLinks(relationship: Relationship): DirectLink[] {
    return anchor ? listSuggestedLinks(anchor.directory.graph, anchor.personId, relationship) : [];
  }

  /** A different path has different suggestions, which start switched on. */
  function changePath(relationship: Relationship) {
    const links = listLinks(relationship);
    onChange(links.length > 0 ? { ...relationship, links } : relationship);
  }

  function selectKind(kind: RelationshipKind) {
    const [side] = listSides(kind);
    changePath(side ? { kind, side } : { kind });
  }

  return (
    <>
      <CardGroup>
        <View className="gap-2.5 px-3.5 pb-2.5 pt-3.5">
          <ChipQuestion
            title={title ?? t('relationship.title')}
            options={visibleKinds.map((kind) => ({
              value: kind,
              label: t(`relationship.kinds.${kind}`),
            }))}
            value={value?.kind}
            onSelect={selectKind}
          >
            {!kinds && (
              <Chip label={t('relationship.more')} onPress={() => setIsSheetVisible(true)} />
            )}
          </ChipQuestion>
          <FieldError message={error} />
          {value && sides.length > 0 && (
            <ChipQuestion
              title={t('relationship.side')}
              options={sides.map((side) => ({
                value: side,
                label: describePath(getRelationshipPath({ kind: value.kind, side }), language),
              }))}
              value={value.side}
              onSelect={(side) => changePath({ kind: value.kind, side })}
            />
          )}
          {value && viaPeople.length > 1 && (
            <ChipQuestion
              title={t('relationship.via')}
              options={[
                ...viaPeople.map(({ id, name }) => ({ value: id, label: name })),
                { value: undefined, label: t('relationship.viaOther') },
              ]}
              value={value.viaPersonId}
              onSelect={(viaPersonId) =>
                changePath({ kind: value.kind, side: value.side, viaPersonId })
              }
            />
          )}
          {value && isAgeAsked && (
            <ChipQuestion
              title={
                viaPath.length > 0
                  ? t('relationship.ageAgainst', { name: describePath(viaPath, language) })
                  : t('relationship.age')
              }
              options={[...RELATIVE_AGES, undefined].map((age) => ({
                value: age,
                label: t(`relationship.${age ?? 'unsure'}`),
              }))}
              value={value.age}
              onSelect={(age) => onChange({ ...value, age })}
            />
          )}
        </View>
        {value &&
          listLinks(value).map((link) => {
            const otherLinks =
              value.links?.filter(({ personId }) => personId !== link.personId) ?? [];
            const name = anchor?.directory.peopleById.get(link.personId)?.name;
            return (
              <SwitchRow
                key={link.personId}
                title={t(`relationship.links.${link.step}`, { name })}
                value={otherLinks.length < (value.links?.length ?? 0)}
                onValueChange={(isLinked) =>
                  onChange({ ...value, links: isLinked ? [...otherLinks, link] : otherLinks })
                }
              />
            );
          })}
      </CardGroup>
      <RelationshipKindSheet
        isVisible={isSheetVisible}
        value={value?.kind}
        onSelect={selectKind}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
