import { useEffect, useState } from 'react';

import { useLoadedChat } from '../../contexts/loaded-chat-context';
import { listPhoneNumbers, type ListedPhoneNumber } from '../../core/exporter/document/list-phone-numbers';
import type { ExportOptions } from '../../core/exporter/export-options';

type PhoneNumberSearch = { status: 'searching' | 'failed' } | { status: 'finished'; numbers: ListedPhoneNumber[] };

/** Searches once, with the first `options`: an exemption changes them, but not which numbers the selection holds. */
export function usePhoneNumbers(options: ExportOptions): PhoneNumberSearch {
  const { chat, chatImport } = useLoadedChat();
  const [initialOptions] = useState(options);
  const [search, setSearch] = useState<PhoneNumberSearch>({ status: 'searching' });

  useEffect(() => {
    const controller = new AbortController();
    listPhoneNumbers(chat, chatImport, initialOptions, controller.signal).then(
      (numbers) => setSearch({ status: 'finished', numbers }),
      () => !controller.signal.aborted && setSearch({ status: 'failed' }),
    );
    return () => controller.abort();
  }, [chat, chatImport, initialOptions]);

  return search;
}
