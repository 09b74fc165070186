import { useLingui } from '@lingui/react/macro';
import { tooLarge } from '@minha-luz/core/api/refusals';
import { unsupportedFile, UPLOAD_MAX_BYTES } from '@minha-luz/core/api/uploads';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Gallery from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { Image, Linking, StyleSheet, View } from 'react-native';

import { Button, ButtonRow, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import type { WordFailure } from '../../ui/failure';
import { FieldError } from '../../ui/form/field-error';
import { IconTile } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/theme';
import { CameraDenied, fromCamera, fromGallery, preparePhotoPickers } from './photo-pickers';
import type { Attaching, Picker } from './use-attachment';

const THUMBNAIL_SIZE = 72;

/** Words the refusals of a file, by the device or by the server. */
export function useFileFailure(): WordFailure {
  const { t } = useLingui();
  const megabytes = UPLOAD_MAX_BYTES / 1_000_000;
  return (error) => {
    if (tooLarge.matches(error)) return t`This file is over ${megabytes} MB. Send a photo instead.`;
    if (unsupportedFile.matches(error))
      return t`This kind of file is not accepted. Choose another.`;
    if (error instanceof CameraDenied) {
      return t`Allow the camera in system settings, or choose from the gallery.`;
    }
    return undefined;
  };
}

function AttachedFile({ attaching }: { attaching: Attaching }): ReactNode {
  const { t } = useLingui();
  const file = attaching.data;
  const isPhoto = file && file.mediaType !== 'application/pdf';
  const attached = isPhoto ? t`Photo attached` : t`PDF attached`;
  return (
    <Card style={styles.file}>
      {isPhoto ? (
        <Image
          aria-label={t`Your photo`}
          source={{ uri: `data:${file.mediaType};base64,${file.base64}` }}
          style={styles.thumbnail}
        />
      ) : (
        <IconTile glyph={file ? FileText : Hourglass} size={THUMBNAIL_SIZE} />
      )}
      <View aria-live="polite" style={styles.words}>
        <Text variant="strong">{file ? attached : t`Preparing the file…`}</Text>
        {isPhoto && <Text variant="caption">{t`Without location data`}</Text>}
      </View>
      <IconButton label={t`Remove the file`} icon={X} onPress={attaching.reset} />
    </Card>
  );
}

interface AttachmentFieldProps {
  label: string;
  attaching: Attaching;
  /** For a form that takes a PDF as well as a photo. */
  choosePdf?: Picker;
  /** What to say while there is no file, once the form has been sent without one. */
  missing?: string;
}

function Sources({ attaching, choosePdf, missing }: AttachmentFieldProps): ReactNode {
  const { t } = useLingui();
  const wordFailure = useFileFailure();
  useEffect(preparePhotoPickers, []);
  const { mutate: attach, error } = attaching;
  const failure = wordFailure(error) ?? t`We could not open this. Try another photo or file.`;
  return (
    <>
      <ButtonRow>
        <Button
          variant="tinted"
          icon={Camera}
          label={t`Take photo`}
          onPress={() => attach(fromCamera)}
        />
        <Button
          variant="tinted"
          icon={Gallery}
          label={t`Gallery`}
          onPress={() => attach(fromGallery)}
        />
        {choosePdf && (
          <Button
            variant="tinted"
            icon={FileText}
            label={t`Choose PDF`}
            onPress={() => attach(choosePdf)}
          />
        )}
      </ButtonRow>
      <FieldError text={error ? failure : missing} />
      {error instanceof CameraDenied && (
        <Button
          variant="plain"
          label={t`Open settings`}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </>
  );
}

export function AttachmentField(props: AttachmentFieldProps): ReactNode {
  const { label, attaching } = props;
  const chosen = attaching.data ?? attaching.isPending;
  return (
    <View role="group" aria-label={label} style={styles.field}>
      <Text variant="label">{label}</Text>
      {chosen ? <AttachedFile attaching={attaching} /> : <Sources {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  file: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 8 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.control },
  words: { flex: 1 },
});
