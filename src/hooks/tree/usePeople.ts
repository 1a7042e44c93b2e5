import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSpace } from '@src/hooks/spaces/useSpace';
import { useSpaceQuery } from '@src/hooks/sync/useRecords';
import { useLanguage } from '@src/i18n';
import {
  createFamilyDirectory,
  type FamilyDirectory,
  type Relative,
} from '@src/models/tree/familyDirectory';

const EMPTY_DIRECTORY = createFamilyDirectory(
  { people: [], relations: [], ageOrders: [], customTerms: [], members: [] },
  '',
  'en',
);

export interface People {
  /** Named people in the tree: the viewer, then members, then the nearest relatives. */
  people: Relative[];
  /** Undefined until the people have been read. */
  viewer: Relative | undefined;
  /** Also finds placeholders and removed relatives. */
  getPerson: (personId: string | null | undefined) => Relative | undefined;
  getPersonByUserId: (userId: string | null | undefined) => Relative | undefined;
  /** "Wei · Husband", or "Former member" for an account that no longer has a person. */
  getUserLabel: (userId: string | null | undefined) => string;
  directory: FamilyDirectory;
  isLoading: boolean;
  isError: boolean;
  refetch: () => void;
}

/** The open space's people, with the viewer's term for each. All callers share one computation. */
export function usePeople(): People {
  const { t } = useTranslation('tree');
  const language = useLanguage();
  const viewerId = useSpace().member.personId;
  const { data, isError, refetch } = useSpaceQuery({
    key: ['familyDirectory', viewerId, language],
    topics: ['person', 'relation', 'ageOrder', 'customTerm', 'member'],
    keepsPreviousData: true,
    readData: async (reader) => {
      const [people, relations, ageOrders, customTerms, members] = await Promise.all([
        reader.listRecords('person'),
        reader.listRecords('relation'),
        reader.listRecords('ageOrder'),
        reader.listRecords('customTerm'),
        reader.listRecords('member'),
      ]);
      return createFamilyDirectory(
        { people, relations, ageOrders, customTerms, members },
        viewerId,
        language,
      );
    },
  });

  return useMemo(() => {
    const directory = data ?? EMPTY_DIRECTORY;
    const getPersonByUserId: People['getPersonByUserId'] = (userId) =>
      directory.peopleByUserId.get(userId ?? '');
    return {
      people: directory.people,
      viewer: directory.peopleById.get(viewerId),
      getPerson: (personId) => directory.peopleById.get(personId ?? ''),
      getPersonByUserId,
      getUserLabel: (userId) => getPersonByUserId(userId)?.label ?? (data ? t('formerMember') : ''),
      directory,
      isLoading: !data && !isError,
      isError,
      refetch: () => void refetch(),
    };
  }, [data, isError, refetch, t, viewerId]);
}
