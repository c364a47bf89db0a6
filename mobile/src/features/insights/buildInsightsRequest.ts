import type { InsightsRequest, InsightsSeries } from '@/core/insightsContract';
import type { Language } from '@/core/languages';
import type { Services } from '@/services/Services';

const INSTALL_TOKEN_KEY = 'insightsInstallToken';

/** The token is random, made on first use, and kept out of the logbook and so out of backups. */
export async function buildInsightsRequest(
  { flags, createId }: Pick<Services, 'flags' | 'createId'>,
  language: Language,
  series: InsightsSeries,
): Promise<InsightsRequest> {
  let installToken = await flags.getItem(INSTALL_TOKEN_KEY);
  if (installToken === null) {
    installToken = createId();
    await flags.setItem(INSTALL_TOKEN_KEY, installToken);
  }
  return { installToken, language, ...series };
}
