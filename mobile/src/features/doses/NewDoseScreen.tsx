import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { z } from 'zod/v3';
import type { Compound } from '@/core/model';
import { SITE_ZONES } from '@/core/siteZones';
import { listUnarchivedCompounds } from '@/db/compounds';
import { readDoseDraft } from '@/db/doseDrafts';
import { EmptyState } from '@/design/EmptyState';
import { useLogbookQuery, useLogbookSnapshot } from '@/features/common/logbookQueries';
import { QueryScreen } from '@/features/common/QueryContent';
import { StackScreen } from '@/features/common/StackScreen';
import { useServices } from '@/features/common/useServices';
import { useI18n } from '@/i18n/useI18n';
import { DoseEditor } from './DoseEditor';
import { getDraftFields } from './doseForm';

/** A link can come from outside the app, so a malformed parameter counts as absent. */
const paramsSchema = z.object({
  compoundId: z.string().optional().catch(undefined),
  scheduleId: z.string().optional().catch(undefined),
  scheduledDate: z.string().date().optional().catch(undefined),
  siteZone: z.enum(SITE_ZONES).optional().catch(undefined),
  backFill: z.literal('1').optional().catch(undefined),
});

export function NewDoseScreen(): ReactElement {
  const { t } = useI18n();
  const title = t('doses.newTitle');
  const query = useLogbookQuery(['activeCompounds'], (database) =>
    listUnarchivedCompounds(database),
  );

  const emptyScreen = (
    <StackScreen title={title}>
      <EmptyState
        illustration="vials"
        title={t('doses.noCompound.title')}
        hint={t('doses.noCompound.hint')}
        action={{
          label: t('doses.noCompound.action'),
          icon: Plus,
          onPress: () => router.navigate('/compounds/new'),
        }}
      />
    </StackScreen>
  );

  return (
    <QueryScreen title={title} query={query}>
      {(compounds) => (compounds.length > 0 ? <DraftEditor compounds={compounds} /> : emptyScreen)}
    </QueryScreen>
  );
}

function DraftEditor({ compounds }: { compounds: Compound[] }): ReactElement {
  const i18n = useI18n();
  const { createId } = useServices();
  const params = paramsSchema.parse(useLocalSearchParams());
  const { compoundId, scheduleId, scheduledDate, siteZone } = params;
  const query = useLogbookSnapshot(['doseDraft', params], (database) =>
    readDoseDraft(database, {
      id: createId(),
      now: new Date(),
      compoundId,
      link: scheduleId && scheduledDate ? { scheduleId, scheduledDate } : undefined,
      suggestedZone: siteZone,
      isBackFill: params.backFill === '1',
    }),
  );

  return (
    <QueryScreen title={i18n.t('doses.newTitle')} query={query}>
      {(draft) => (
        <DoseEditor
          key={draft.id}
          storedLog={null}
          initialFields={getDraftFields(i18n, draft)}
          pinnedFields={draft.isLinkRequested ? ['link'] : []}
          compounds={compounds}
        />
      )}
    </QueryScreen>
  );
}
