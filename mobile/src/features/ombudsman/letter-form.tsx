import { useLingui } from '@lingui/react/macro';
import { OmbudsmanRequest } from '@minha-luz/core/api/ombudsman';
import { OMBUDSMAN_BUSINESS_DAYS, ombudsmanDeadline } from '@minha-luz/core/rules/deadlines';
import {
  OMBUDSMAN_SUBJECT_MAX_LENGTH,
  OMBUDSMAN_TEXT_MAX_LENGTH,
} from '@minha-luz/core/utility/requests';
import { useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';

import { useWriteToOmbudsman } from '../../api/ombudsman';
import { useProfile } from '../../runtime/runtime';
import { Banner } from '../../ui/banner';
import { ChoiceField } from '../../ui/form/choice-field';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useDraftForm } from '../../ui/form/use-draft-form';
import { useTime } from '../../ui/use-time';
import { LETTER_KIND_NAMES } from '../protocols/protocol-words';
import { ProtocolPicker } from './protocol-picker';

function AnswerDeadline(): ReactNode {
  const { t } = useLingui();
  const time = useTime();
  const moment = time.moment(ombudsmanDeadline(time.today, useProfile()));
  return (
    <Banner
      tone="brand"
      icon={CalendarClock}
      title={t`An answer within ${OMBUDSMAN_BUSINESS_DAYS} business days`}
      detail={t`Sent today, it is due by ${moment}.`}
    />
  );
}

export function LetterForm(): ReactNode {
  const { t } = useLingui();
  const { protocol } = useLocalSearchParams<{ protocol?: string }>();
  const { control, watch, setValue, handleSubmit } = useDraftForm(
    OmbudsmanRequest,
    { kind: 'complaint', subject: '', text: '', priorProtocol: '' },
    protocol ? { priorProtocol: protocol } : {},
  );
  const letter = useWriteToOmbudsman();
  const kinds = OmbudsmanRequest.entries.kind.options.map((value) => ({
    value,
    label: t(LETTER_KIND_NAMES[value]),
  }));
  return (
    <>
      <AnswerDeadline />
      <ChoiceField
        control={control}
        name="kind"
        label={t`What would you like to send?`}
        options={kinds}
      />
      <TextField
        control={control}
        name="subject"
        label={t`Subject`}
        hint={`${watch('subject').length}/${OMBUDSMAN_SUBJECT_MAX_LENGTH}`}
      />
      <TextField
        control={control}
        name="text"
        kind="paragraph"
        label={t`Message`}
        hint={`${watch('text').length}/${OMBUDSMAN_TEXT_MAX_LENGTH}`}
      />
      <TextField
        control={control}
        name="priorProtocol"
        kind="integer"
        label={t`Earlier protocol (optional)`}
        hint={t`If customer service has already dealt with this.`}
      />
      <ProtocolPicker
        onPick={(number) => setValue('priorProtocol', number, { shouldValidate: true })}
      />
      <SubmitButton
        label={t`Send to the ombudsman`}
        mutation={letter}
        onPress={handleSubmit((fields) => letter.mutate(fields))}
      />
    </>
  );
}
