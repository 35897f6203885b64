import { useFocusEffect } from 'expo-router';
import { useLeaveScreen } from '@/components/ui/useLeaveScreen';

/** Goes back to what was open. A redirect would stack a second copy of the tabs over it. */
export function UnknownLink(): null {
  useFocusEffect(useLeaveScreen());
  return null;
}
