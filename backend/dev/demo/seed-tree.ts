import { randomUUID } from 'node:crypto';

import { addDays, parseDateParts } from '../../src/domain/local-date.ts';
import { convertGregorianToLunar } from '../../src/domain/lunar.ts';
import { getLocalDate } from '../../src/domain/time-zone.ts';
import type { TreeRelation } from '../../src/domain/tree/family-graph.ts';
import type { Gender } from '../../src/domain/tree/kin-path.ts';
import { toBirthdayFields } from '../../src/domain/tree/person.ts';
import { SpaceWriter } from '../../src/sync/space-writer.ts';
import { insertPerson, updatePerson } from '../../src/tree/persons.repository.ts';
import { saveTreeChanges } from '../../src/tree/tree.repository.ts';
import {
  DEMO_MEMBERS,
  DEMO_RELATIVE_KEYS,
  type DemoFamily,
  type DemoMemberKey,
  type DemoRelativeKey,
  type DemoText,
} from './demo-family.ts';

type PersonKey = DemoMemberKey | DemoRelativeKey;

const RELATIVES: Record<DemoRelativeKey, { names: DemoText; gender: Gender; colorIndex: number }> =
  {
    leo: { names: ['Leo', '乐乐', '樂樂'], gender: 'm', colorIndex: 3 },
    jun: { names: ['Jun', '林俊', '林俊'], gender: 'm', colorIndex: 5 },
    ping: { names: ['Ping', '林建平', '林建平'], gender: 'm', colorIndex: 0 },
    hui: { names: ['Hui', '陈慧', '陳慧'], gender: 'f', colorIndex: 3 },
    guo: { names: ['Guo', '林建国', '林建國'], gender: 'm', colorIndex: 1 },
    fang: { names: ['Fang', '林芳', '林芳'], gender: 'f', colorIndex: 2 },
    deming: { names: ['Deming', '林德明', '林德明'], gender: 'm', colorIndex: 5 },
    hua: { names: ['Hua', '李桂华', '李桂華'], gender: 'f', colorIndex: 3 },
  };

/** Children are listed oldest first. Two parents are married. */
const HOUSEHOLDS: { parents: PersonKey[]; children: PersonKey[] }[] = [
  { parents: ['deming', 'xiulan'], children: ['guo', 'fang', 'ping'] },
  { parents: ['hua'], children: ['hui'] },
  { parents: ['ping', 'hui'], children: ['jun', 'mei'] },
  { parents: ['mei', 'wei'], children: ['anna', 'leo'] },
];

const BIRTHDAYS: [key: PersonKey, daysFromToday: number, isLunar: boolean][] = [
  ['guo', 9, false],
  ['hua', 16, true],
  ['ping', 24, false],
  ['leo', 61, false],
  ['xiulan', 118, true],
  ['anna', 170, false],
  ['mei', 233, false],
  ['wei', 290, false],
];

export async function seedTree(family: DemoFamily): Promise<void> {
  const isMemberKey = (key: PersonKey): key is DemoMemberKey => key in DEMO_MEMBERS;
  const getId = (key: PersonKey) =>
    isMemberKey(key) ? family.members[key].personId : family.relativeIds[key];
  const createRelation = (type: TreeRelation['type'], from: PersonKey, to: PersonKey) => ({
    id: randomUUID(),
    type,
    fromPersonId: getId(from),
    toPersonId: getId(to),
    isFormer: false,
  });

  await family.getService(SpaceWriter).applySystemWrite(family.spaceId, async (write) => {
    for (const key of DEMO_RELATIVE_KEYS) {
      const { names, ...values } = RELATIVES[key];
      await insertPerson(write, { ...values, id: getId(key), name: family.selectText(names) });
    }
    for (const [key, daysFromToday, isLunar] of BIRTHDAYS) {
      const date = addDays(getLocalDate(write.now, DEMO_MEMBERS.mei.timeZone), daysFromToday);
      const { month, day } = isLunar ? convertGregorianToLunar(date) : parseDateParts(date);
      await updatePerson(write, getId(key), toBirthdayFields({ month, day, isLunar }));
    }
    await saveTreeChanges(write, {
      addedRelations: HOUSEHOLDS.flatMap(({ parents, children }) => [
        ...listAdjacentPairs(parents).map(([from, to]) => createRelation('spouse', from, to)),
        ...parents.flatMap((parent) =>
          children.map((child) => createRelation('parent', parent, child)),
        ),
      ]),
      addedAgeOrders: HOUSEHOLDS.flatMap(({ children }) => listAdjacentPairs(children)).map(
        ([older, younger]) => ({
          id: randomUUID(),
          olderPersonId: getId(older),
          youngerPersonId: getId(younger),
        }),
      ),
      addedPlaceholders: [],
      removedPlaceholderIds: [],
      removedRelationIds: [],
      removedAgeOrderIds: [],
    });
  });
}

function listAdjacentPairs(keys: PersonKey[]): [PersonKey, PersonKey][] {
  return keys.flatMap((key, index) => {
    const nextKey = keys[index + 1];
    return nextKey ? [[key, nextKey]] : [];
  });
}
