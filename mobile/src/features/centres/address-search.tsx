import { useLingui } from '@lingui/react/macro';
import { addressNotFound, type Place, TypedAddress } from '@minha-luz/core/api/geocoding';
import { type ReactNode } from 'react';
import * as v from 'valibot';

import { useGeocode } from '../../api/centres';
import { useOnline } from '../../device/connection';
import { Button } from '../../ui/button';
import { Rows, Section } from '../../ui/card';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Row } from '../../ui/row';
import { useChosenMunicipality } from '../municipalities/chosen-municipality';

const AddressForm = v.object({ q: TypedAddress });

interface AddressSearchProps {
  onFound: (place: Place) => void;
  onFailed: () => void;
  onPickMunicipality: () => void;
}

export function AddressSearch({
  onFound,
  onFailed,
  onPickMunicipality,
}: AddressSearchProps): ReactNode {
  const { t } = useLingui();
  const online = useOnline();
  const [municipality] = useChosenMunicipality();
  const form = useSchemaForm(AddressForm, { q: '' });
  const { mutate, error, isPending } = useGeocode();
  const search = form.handleSubmit(({ q }) =>
    mutate({ q, municipalityId: municipality?.id }, { onSuccess: onFound, onError: onFailed }),
  );
  const candidates = addressNotFound.matches(error) ? error.data.candidates : undefined;
  const notFound = t`We could not find this address. Check it, or choose the municipality.`;

  return (
    <>
      <TextField
        control={form.control}
        name="q"
        kind="search"
        autoFocus
        autoComplete="street-address"
        label={t`Street, neighbourhood or CEP`}
        hint={online ? t`Add the number and the city if you know them.` : t`No connection`}
        error={candidates?.length === 0 ? notFound : undefined}
        onSend={search}
      />
      <SubmitButton
        label={t`Find address`}
        mutation={{ isPending, error: candidates ? null : error }}
        onPress={search}
      />
      {candidates && candidates.length > 0 && (
        <Section title={t`Which of these?`}>
          <Rows>
            {candidates.map((place) => (
              <Row key={place.label} title={place.label} onPress={() => onFound(place)} />
            ))}
          </Rows>
        </Section>
      )}
      {(error !== null || !online) && (
        <Button variant="tinted" label={t`Choose a municipality`} onPress={onPickMunicipality} />
      )}
    </>
  );
}
