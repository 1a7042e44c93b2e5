import { i18n } from './i18n';
import { getFormatter } from './useFormat';

/** Translates the issue message of a `createTextSchema` field. Undefined without an issue. */
export function getTextIssueMessage(
  issue: string | undefined,
  maxLength: number,
  requiredMessage?: string,
): string | undefined {
  switch (issue) {
    case 'required':
      return requiredMessage;
    case 'tooLong':
      return i18n.t('textIssues.tooLong', { max: getFormatter().formatNumber(maxLength) });
    case 'invalidCharacter':
      return i18n.t('textIssues.invalidCharacter');
    default:
      return undefined;
  }
}
