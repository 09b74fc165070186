import { useLingui } from '@lingui/react/macro';
import type { HomeUnit } from '@minha-luz/core/api/home';
import { NICKNAME_MAX_LENGTH, renameUnit } from '@minha-luz/core/api/units';
import type { ReactNode } from 'react';

import { useRenameUnit } from '../../api/units';
import { Card } from '../../ui/card';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { useToast } from '../../ui/toast';

export function NicknameForm({ unit }: { unit: HomeUnit }): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const rename = useRenameUnit(unit.id);
  const form = useSchemaForm(renameUnit.body, { nickname: unit.nickname ?? '' });
  const save = form.handleSubmit((fields) =>
    rename.mutate(fields, { onSuccess: () => toast(t`Nickname saved`) }),
  );
  return (
    <Card>
      <TextField
        control={form.control}
        name="nickname"
        label={t`Nickname`}
        placeholder={t`Home, Shop, Mum's house`}
        hint={t`Only you see it.`}
        maxLength={NICKNAME_MAX_LENGTH}
      />
      <SubmitButton variant="tinted" label={t`Save nickname`} mutation={rename} onPress={save} />
    </Card>
  );
}
