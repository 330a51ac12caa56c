import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ImportOptions, type ImportReport, MAX_CALENDAR_BYTES, sendCalendar } from './api';

import { getErrorMessage } from '@/lib/api/client';
import type { PickedDocument } from '@/platform/interfaces/documents';
import { getServices } from '@/platform/services';
import { useReplica } from '@/store/records';

type ImportStep =
  | { name: 'start' }
  | { name: 'preview'; document: PickedDocument; report: ImportReport }
  | { name: 'done'; report: ImportReport };

const DEFAULT_OPTIONS: ImportOptions = {
  assignee_ids: [],
  category: 'general',
  applies_to_existing: false,
};

/** Picks a file, previews it with a dry run, and imports it. */
export function useCalendarImport() {
  const { t } = useTranslation();
  const replica = useReplica();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const isBusyRef = useRef(false);

  async function runExclusively(action: () => Promise<void>): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsBusy(true);
    setErrorMessage(null);
    await action().catch((error: unknown) => setErrorMessage(getErrorMessage(error)));
    isBusyRef.current = false;
    setIsBusy(false);
  }

  async function previewFile(): Promise<void> {
    const document = await getServices().documents.pickDocument();
    if (!document) return;
    setStep({ name: 'start' });
    setOptions(DEFAULT_OPTIONS);
    if (document.content.size > MAX_CALENDAR_BYTES) {
      setErrorMessage(t('transfer.import.tooLarge'));
      return;
    }
    const fields = { ...DEFAULT_OPTIONS, dry_run: true };
    const report = await sendCalendar(replica.familyId, document, fields);
    setStep({ name: 'preview', document, report });
  }

  async function importFile(): Promise<void> {
    if (step.name !== 'preview') return;
    const fields = { ...options, dry_run: false };
    const report = await sendCalendar(replica.familyId, step.document, fields);
    await replica.pull();
    setStep({ name: 'done', report });
  }

  return {
    step,
    options,
    errorMessage,
    isBusy,
    updateOptions: (changes: Partial<ImportOptions>) => setOptions({ ...options, ...changes }),
    chooseFile: () => runExclusively(previewFile),
    confirmImport: () => runExclusively(importFile),
  };
}
