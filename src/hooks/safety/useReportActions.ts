import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import type { ReportReason, ReportTargetType } from '@domain/safety';
import { useEnqueueMutation } from '@src/hooks/sync/useOutbox';
import type { Report } from '@src/lib/api/generated';

/** `id` is a user ID, a message ID or an album item ID. */
export type ReportTarget =
  { type: 'problem' } | { type: Exclude<ReportTargetType, 'problem'>; id: string };

/** Queues reports, and an admin's decisions on the open ones, which are the `report` records. */
export function useReportActions() {
  const { t } = useTranslation('chat');
  const enqueueMutation = useEnqueueMutation();

  function sendReport(target: ReportTarget, input: { reason: ReportReason; details: string }) {
    const fields = { ...input, id: randomUUID() };
    return enqueueMutation({
      operation: 'createReport',
      body:
        target.type === 'problem'
          ? { ...fields, targetType: target.type }
          : { ...fields, targetType: target.type, targetId: target.id },
      label: t(`safety.titles.${target.type}`),
      effects: [],
    });
  }

  /** `remove` applies to a message or an album item, and cannot be undone. */
  function resolveReport(report: Report, decision: 'remove' | 'dismiss') {
    return enqueueMutation({
      operation: 'resolveReport',
      path: { reportId: report.id },
      body: { decision },
      label: t(`safety.reasons.${report.reason}`),
      effects: [{ action: 'delete', type: 'report', id: report.id }],
    });
  }

  return { sendReport, resolveReport };
}
