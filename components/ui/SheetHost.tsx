import {
  createContext,
  useEffect,
  useState,
  type MouseEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SLIDE_MS } from '@/constants/tokens';
import { isStrayTouch } from './doubleTap';
import { outOfReach } from './outOfReach';
import { SheetFrame, type SheetProps } from './SheetFrame';

interface ShowSheet {
  show(id: string, props: SheetProps): void;
  hide(id: string): void;
}

export const ShowSheetContext = createContext<ShowSheet | null>(null);

interface HostedSheet {
  id: string;
  props: SheetProps;
  open: boolean;
}

// A browser moves the focus to wherever the mouse goes down.
const keepFocus = {
  onMouseDown: (event: MouseEvent) => isStrayTouch(event) && event.preventDefault(),
};

const isOpen = (sheet: HostedSheet): boolean => sheet.open;

/** A new sheet goes on top, and takes the place of any that is still sliding away. */
function withSheet(sheets: HostedSheet[], shown: HostedSheet): HostedSheet[] {
  return sheets.some(({ id }) => id === shown.id)
    ? sheets.map((sheet) => (sheet.id === shown.id ? shown : sheet))
    : [...sheets.filter(isOpen), shown];
}

/** Draws the sheets that its children open, and keeps each one while it slides away. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheets, setSheets] = useState<HostedSheet[]>([]);
  const [control] = useState<ShowSheet>({
    show: (id, props) => setSheets((all) => withSheet(all, { id, props, open: true })),
    hide: (id) =>
      setSheets((all) => all.map((sheet) => (sheet.id === id ? { ...sheet, open: false } : sheet))),
  });

  useEffect(() => {
    if (sheets.every(isOpen)) return;
    const timer = setTimeout(() => setSheets((all) => all.filter(isOpen)), SLIDE_MS);
    return () => clearTimeout(timer);
  }, [sheets]);

  const front = sheets.findLast(isOpen);
  return (
    <ShowSheetContext value={control}>
      <View
        collapsable={false}
        style={styles.screens}
        {...keepFocus}
        {...outOfReach(front !== undefined)}
      >
        {children}
      </View>
      {sheets.map((sheet) => (
        <SheetFrame key={sheet.id} open={sheet.open} inFront={sheet === front} {...sheet.props} />
      ))}
    </ShowSheetContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
