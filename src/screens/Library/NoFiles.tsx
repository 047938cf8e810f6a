import { Button } from '../../components/Button';
import { StatusView } from '../../components/StatusView';
import type { FormatFilter } from './use-library-view-model';

const PLURAL_NAMES: Record<FormatFilter, string> = { all: 'files', pdf: 'PDFs', web: 'web pages' };

export function NoFiles() {
  return (
    <StatusView
      icon="documents-outline"
      title="No files yet"
      advice="Open a recent chat and tap Export. Its PDF or web page stays here until you delete it."
    />
  );
}

interface NoMatchesProps {
  query: string;
  formatFilter: FormatFilter;
  onClear(): void;
}

export function NoMatches({ query, formatFilter, onClear }: NoMatchesProps) {
  const pluralName = PLURAL_NAMES[formatFilter];
  const hasQuery = query.trim() !== '';
  return (
    <StatusView
      icon={hasQuery ? 'search-outline' : 'documents-outline'}
      title={hasQuery ? `No ${pluralName} found` : `No ${pluralName} yet`}
      advice={hasQuery ? 'Check the spelling, or try fewer words.' : 'You choose the format when you export a chat.'}
    >
      <Button label="Show all files" variant="secondary" shape="pill" onPress={onClear} className="self-center" />
    </StatusView>
  );
}
