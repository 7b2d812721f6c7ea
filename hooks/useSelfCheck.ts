import { selfCheck } from '@lib/alerts/selfCheck';
import { useAlertAccess, useAlertHistory, useLastBackgroundCheck } from '@stores/alerts';
import { useNow } from '@stores/clock';
import { useSettings } from '@stores/settings';
import { useSituation } from '@stores/situation';

export const useSelfCheck = () =>
  selfCheck({
    ...useAlertAccess(),
    settings: useSettings(),
    lastCheckMs: useLastBackgroundCheck(),
    history: useAlertHistory(),
    sources: useSituation((situation) => situation.sources),
    now: useNow(),
  });
