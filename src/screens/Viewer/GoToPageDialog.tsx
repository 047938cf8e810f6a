import { useState } from 'react';

import { AppDialog } from '../../components/AppDialog';
import { TextField } from '../../components/TextField';
import { formatNumber } from '../../core/format/quantities';
import { toAsciiDigits } from '../../core/parser/digits';

interface GoToPageDialogProps {
  pageCount: number;
  onSubmit(pageNumber: number): void;
  onCancel(): void;
}

/** A number pad types the digits of the phone's language. */
function parsePageNumber(text: string, pageCount: number): number | null {
  const pageNumber = Number(toAsciiDigits(text).replaceAll(',', ''));
  return Number.isInteger(pageNumber) && pageNumber >= 1 && pageNumber <= pageCount ? pageNumber : null;
}

export function GoToPageDialog({ pageCount, onSubmit, onCancel }: GoToPageDialogProps) {
  const [text, setText] = useState('');
  const pageNumber = parsePageNumber(text, pageCount);
  const range = `1 to ${formatNumber(pageCount)}`;
  const submitPage = () => pageNumber !== null && onSubmit(pageNumber);

  return (
    <AppDialog
      title="Go to page"
      confirmLabel="Go"
      isConfirmDisabled={pageNumber === null}
      onConfirm={submitPage}
      onCancel={onCancel}
    >
      <TextField
        label="Page number"
        placeholder={range}
        inputMode="numeric"
        error={text !== '' && pageNumber === null ? `Enter a page from ${range}.` : null}
        onChangeText={setText}
        onSubmitEditing={submitPage}
      />
    </AppDialog>
  );
}
