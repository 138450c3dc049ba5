import { ARCHIVE } from '../../constants/strings/archive';
import { useShelf } from '../../hooks/useShelf';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Progress } from '../ui/Progress';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { useArchive } from './useArchive';

export function ArchiveSection() {
  const { exportAll, importFile, cancel, progress, outcome } = useArchive();
  const isEmpty = useShelf().poems.length === 0;
  const isBusy = progress !== null;
  return (
    <Section title={ARCHIVE.title}>
      <RowGroup>
        <ListRow
          icon="upload"
          title={ARCHIVE.export.title}
          hint={isEmpty ? ARCHIVE.nothingToExport : ARCHIVE.export.hint}
          disabled={isEmpty || isBusy}
          onPress={exportAll}
        />
        <ListRow icon="download" {...ARCHIVE.import} disabled={isBusy} onPress={importFile} />
      </RowGroup>
      {progress && <Progress {...progress} onCancel={cancel} />}
      {outcome && <Notice {...outcome} />}
      <Text variant="caption" color="muted">
        {ARCHIVE.hint}
      </Text>
    </Section>
  );
}
