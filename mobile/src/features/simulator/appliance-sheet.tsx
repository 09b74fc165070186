import { useLingui } from '@lingui/react/macro';
import { TypedAppliance } from '@minha-luz/core/rules/appliances';
import { randomUUID } from 'expo-crypto';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { Button, ButtonRow } from '../../ui/button';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Sheet } from '../../ui/sheet';
import { useToast } from '../../ui/toast';
import { ApplianceForm, type Draft, fieldsOf } from './appliance-form';
import { PresetList } from './preset-list';
import { presetOf } from './presets';
import { type SavedAppliance, useSavedAppliances } from './saved-appliances';

interface ApplianceSheetProps {
  /** The one to edit. Without it, the sheet starts from the presets. */
  appliance: SavedAppliance | undefined;
  priceMillicents: number;
  onClose: () => void;
}

/** Every step is the same sheet, since iOS cannot present one modal while it dismisses another. */
export function ApplianceSheet({
  appliance,
  priceMillicents,
  onClose,
}: ApplianceSheetProps): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const { save, remove } = useSavedAppliances();
  const [draft, setDraft] = useState<Draft | undefined>(appliance);
  const [leaving, setLeaving] = useState(false);
  const form = useSchemaForm(TypedAppliance, fieldsOf(appliance));
  const { isDirty } = form.formState;

  const start = (picked: Draft): void => {
    form.reset(fieldsOf(picked));
    setDraft(picked);
  };
  const submit = form.handleSubmit((typed) => {
    save({ ...typed, id: draft?.id ?? randomUUID(), presetId: draft?.presetId });
    onClose();
  });
  const discard = ({ id, name }: SavedAppliance): void => {
    remove(id);
    toast(t`Removed: ${name}`);
    onClose();
  };

  if (!draft) {
    return (
      <Sheet tall title={t`Choose an appliance`} onClose={onClose}>
        <PresetList onPick={start} />
      </Sheet>
    );
  }
  if (leaving) {
    return (
      <Sheet title={t`Leave without saving?`} onClose={() => setLeaving(false)}>
        <Button label={t`Keep editing`} onPress={() => setLeaving(false)} />
        <Button label={t`Leave without saving`} variant="danger" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={appliance ? t`Edit appliance` : t`New appliance`}
      onClose={isDirty ? () => setLeaving(true) : onClose}
    >
      <ApplianceForm
        control={form.control}
        preset={presetOf(draft.presetId)}
        priceMillicents={priceMillicents}
      />
      <ButtonRow>
        {appliance && (
          <Button
            label={t`Remove`}
            variant="danger"
            icon={Trash}
            onPress={() => discard(appliance)}
          />
        )}
        <Button label={t`Save`} onPress={() => void submit()} />
      </ButtonRow>
    </Sheet>
  );
}
