import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { themedStyles } from '@/components/ui/theme';
import { LoadingOrRetry } from '@/components/ui/LoadingOrRetry';
import { corner } from '@/constants/tokens';
import { useFileTextQuery } from '@/store/history';
import { useWording } from '@/store/hooks';
import type { GeneratedFile } from '@/types/records';

/** The report is laid out at a page's width, and shrunk to fit as a PDF viewer would. */
const PAGE_WIDTH = 710;
/** What the screen's header, footer and padding take. */
const SURROUND = 150;

export function ReportPreview({ file }: { file: GeneratedFile }): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const query = useFileTextQuery(file.path);
  const height = useWindowDimensions().height - SURROUND;
  const [width, setWidth] = useState(0);
  const scale = (width || PAGE_WIDTH) / PAGE_WIDTH;
  if (query.data === undefined) return <LoadingOrRetry query={query} />;
  return (
    <View
      style={[styles.window, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <iframe
        data-testid="report-preview"
        name={file.path}
        title={t('reports.kind.pdf')}
        srcDoc={query.data}
        width={PAGE_WIDTH}
        height={height / scale}
        style={{ flex: 'none', border: 0, transform: `scale(${scale})`, transformOrigin: '0 0' }}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  window: { overflow: 'hidden', borderRadius: corner.sm, boxShadow: `0 0 0 1px ${palette.line}` },
}));
