import type { Attachment } from '@minha-luz/core/utility/requests';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Null if the customer backs out. */
export async function choosePdf(): Promise<Attachment | null> {
  const { assets } = await getDocumentAsync({
    type: 'application/pdf',
    copyToCacheDirectory: true,
  });
  if (!assets?.[0]) return null;
  const copy = new File(assets[0].uri);
  const base64 = await copy.base64();
  copy.delete();
  return { mediaType: 'application/pdf', base64 };
}
