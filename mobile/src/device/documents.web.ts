import type { Attachment } from '@minha-luz/core/utility/requests';
import { getDocumentAsync } from 'expo-document-picker';

export async function choosePdf(): Promise<Attachment | null> {
  const { assets } = await getDocumentAsync({ type: 'application/pdf', base64: true });
  const dataUrl = assets?.[0]?.base64;
  if (!dataUrl) return null;
  return { mediaType: 'application/pdf', base64: dataUrl.slice(dataUrl.indexOf(',') + 1) };
}
