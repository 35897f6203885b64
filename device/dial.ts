import { Linking } from 'react-native';

/** Opens the dialler with a number in it. Rejects on a device that has none. */
export function dial(number: string): Promise<unknown> {
  return Linking.openURL(`tel:${number}`);
}
