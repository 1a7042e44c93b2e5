import { useEffect } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSpace } from '@src/hooks/spaces/useSpace';
import { useNewRelativeForm } from '@src/hooks/tree/useNewRelativeForm';
import { usePeople } from '@src/hooks/tree/usePeople';
import { Button, CardGroup, Sheet } from '@src/ui';

import { NameRow } from './NameRow';
import { RelationshipPicker } from './RelationshipPicker';

const CHILD_KINDS = ['daughter', 'son', 'granddaughter', 'grandson'] as const;

interface Props {
  isVisible: boolean;
  onAdded: (personId: string) => void;
  /** Also called after `onAdded`. Input is kept until the child is added. */
  onClose: () => void;
}

/** Adds the viewer's child or grandchild to the tree without leaving the current form. */
export function AddChildSheet({ isVisible, onAdded, onClose }: Props) {
  const { t } = useTranslation(['tree', 'common']);
  const { directory } = usePeople();
  const { personId } = useSpace().member;
  const { form, nameError, relationshipError, submitForm } = useNewRelativeForm(
    personId,
    (childId) => {
      onAdded(childId);
      onClose();
    },
  );
  const { isSubmitSuccessful } = form.formState;

  useEffect(() => {
    if (isSubmitSuccessful) form.reset();
  }, [isSubmitSuccessful, form]);

  return (
    <Sheet
      isVisible={isVisible}
      title={t('personPicker.addChild')}
      message={t('personPicker.childHint')}
      footer={
        <Button
          label={t('common:actions.add')}
          isLoading={form.formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      }
      onClose={onClose}
    >
      <CardGroup>
        <NameRow control={form.control} error={nameError} />
      </CardGroup>
      <Controller
        control={form.control}
        name="relationship"
        render={({ field }) => (
          <RelationshipPicker
            kinds={CHILD_KINDS}
            anchor={{ directory, personId }}
            value={field.value ?? null}
            onChange={field.onChange}
            error={relationshipError}
          />
        )}
      />
    </Sheet>
  );
}
