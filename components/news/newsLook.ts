import type { NewsItem } from '@lib/news/model';
import { hazardGlyphs, type IconName } from '@theme/glyphs';
import { bandLook } from '@theme/severity';
import { colors } from '@theme/tokens';

export function newsLook({ severity, hazard, kind }: NewsItem): { edge: string; color: string; icon: IconName } {
  if (!severity) return { edge: colors.faint, color: colors.muted, icon: kind === 'report' ? 'article' : 'info' };
  return { edge: bandLook[severity].fill, color: bandLook[severity].text, icon: hazardGlyphs[hazard ?? 'other'] };
}
