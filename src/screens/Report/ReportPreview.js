import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { colors, contentColumn, spacing } from '../../constants/theme';
import { REPORT_TITLES } from '../../domain/report/buildReportHtml';
import { getQuoteDetails, updateQuote } from '../../domain/report/quoteDetails';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useProjectsStore } from '../../hooks/useStores';
import { formatCount } from '../../utils/formatCount';
import DiagramSheet from './DiagramSheet';
import InstallerOptionsRow from './InstallerOptionsRow';
import QuoteOptionsRow from './QuoteOptionsRow';
import { useReportPdf } from './useReportPdf';
import { useShareFile } from './useShareFile';

const KIND_OPTIONS = [
  { value: 'quote', label: 'Customer quote' },
  { value: 'installer', label: 'Installer copy' },
];

function Pages({ pdf }) {
  const { PdfView } = useServices();
  if (pdf.status === 'ready') {
    return (
      <PdfView uri={pdf.uri} onError={pdf.markFailed} style={styles.pages} />
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.status}>
      {pdf.status === 'failed' ? (
        <EmptyState
          icon={TriangleAlert}
          tone="red"
          title="Couldn't create the PDF"
          message="Your project is unchanged. Check the device's free space and try again."
        />
      ) : (
        <EmptyState isBusy title="Creating the PDF…" />
      )}
    </ScrollView>
  );
}

export default function ReportPreview({ project, initialKind, headerProps }) {
  const [kind, setKind] = useState(initialKind);
  const [isDiagramVisible, setIsDiagramVisible] = useState(false);
  const updateProject = useProjectsStore(state => state.updateProject);
  const pdf = useReportPdf(project, kind);
  const shareFile = useShareFile();

  const [sharePdf, isSharing] = useAsyncAction(async () => {
    // The quote keeps the date that is printed on it, which may not be today.
    const { number, date, isIssued } = getQuoteDetails(project, pdf.printedAt);
    const isShared = await shareFile({
      createFile: () => pdf.uri,
      title: `${REPORT_TITLES[kind]} ${number} ${project.name}`,
      extension: 'pdf',
    });
    if (isShared && kind === 'quote' && !isIssued) {
      updateProject(project.id, current =>
        updateQuote(current, { number, issuedAt: date.toISOString() }),
      );
    }
  });

  return (
    <Screen
      {...headerProps}
      isScrollable={false}
      actions={
        <IconButton
          icon={ImageIcon}
          label="Share the diagram as an image"
          variant="header"
          onPress={() => setIsDiagramVisible(true)}
        />
      }
      footer={
        pdf.status === 'failed' ? (
          <Button label="Try again" onPress={pdf.retry} />
        ) : (
          <Button
            label="Print or share"
            icon={Share}
            isBusy={isSharing}
            isDisabled={pdf.status !== 'ready'}
            onPress={sharePdf}
          />
        )
      }
    >
      <View style={styles.body}>
        <SegmentedControl
          label="Report"
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
        {kind === 'quote' ? (
          <QuoteOptionsRow project={project} />
        ) : (
          <InstallerOptionsRow project={project} />
        )}
        {pdf.missingImageCount > 0 && (
          <Banner
            tone="amber"
            icon={ImageOff}
            message={`Left out: ${formatCount(pdf.missingImageCount, 'picture')} that couldn't be read.`}
          />
        )}
        <Pages pdf={pdf} />
      </View>
      {isDiagramVisible && (
        <DiagramSheet
          project={project}
          onClose={() => setIsDiagramVisible(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    ...contentColumn,
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  pages: { flex: 1, backgroundColor: colors.background },
  status: { flexGrow: 1 },
});
