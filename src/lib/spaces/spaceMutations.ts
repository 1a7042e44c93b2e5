import type { Space, SpaceChanges } from '@src/lib/api/generated';
import type { NewMutation } from '@src/lib/sync/outbox';

export type SpaceCoverValues = Pick<Space, 'coverPreset' | 'coverPhoto'>;
export type SpaceValues = SpaceCoverValues & Pick<Space, 'name'>;

export function isSameCover(first: SpaceCoverValues, second: SpaceCoverValues): boolean {
  return first.coverPhoto || second.coverPhoto
    ? first.coverPhoto?.id === second.coverPhoto?.id
    : first.coverPreset === second.coverPreset;
}

interface SpaceEdit extends Pick<SpaceChanges, 'name' | 'currency'> {
  /** Its photo, if it has one, is a new attachment. */
  cover?: SpaceCoverValues;
}

export function buildSpaceMutation(
  space: Pick<Space, 'id' | 'name'>,
  { cover, ...changes }: SpaceEdit,
): NewMutation<'updateSpace'> {
  const photoId = cover?.coverPhoto?.id;
  return {
    operation: 'updateSpace',
    body: { ...changes, cover: cover && (photoId ? { photoId } : { preset: cover.coverPreset }) },
    label: changes.name ?? space.name,
    attachmentIds: photoId ? [photoId] : [],
    effects: [{ action: 'patch', type: 'space', id: space.id, fields: { ...changes, ...cover } }],
  };
}
