import type { ScheduledDose } from '@/core/dueDoses';
import type { I18n } from '@/i18n/createI18n';
import type { ReminderTexts } from './createReminderApplier';

export function createReminderTexts({ t, formatAmount }: I18n): ReminderTexts {
  function formatDose({ compound, amount }: ScheduledDose): string {
    return t('reminders.notification.dose', {
      name: compound.name,
      amount: formatAmount(amount, compound.unit),
    });
  }

  return {
    channelName: t('reminders.channelName'),
    formatReminder({ doses, asksToOpenApp }, showsDetails) {
      const count = doses.length;
      const title = showsDetails
        ? t('reminders.notification.detailedTitle', { count })
        : t('reminders.notification.privateTitle');
      const lines = showsDetails
        ? doses.map(formatDose)
        : [t('reminders.notification.privateBody', { count })];
      if (asksToOpenApp) lines.push(t('reminders.notification.openApp'));
      return { title, body: lines.join('\n') };
    },
  };
}
