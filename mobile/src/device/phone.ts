import { Linking, Platform } from 'react-native';

// A tablet has no dialler. Nothing is lost there: each screen shows the number as text too.
function open(url: string): void {
  Linking.openURL(url).catch(() => undefined);
}

export function dial(number: string): void {
  open(`tel:${number.replace(/\D/g, '')}`);
}

export function composeSms(number: string, text: string): void {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  open(`sms:${number.replace(/\D/g, '')}${separator}body=${encodeURIComponent(text)}`);
}
