import type { VisibleRead } from '@/generated';
import { LEAN_STYLES } from '@/components/ui';

const KIND_LABELS = { strong: 'Strong', story: 'Story' };

/** "Strong · Bullish 52" */
export function describeRead({ kind, direction, strength }: VisibleRead): string {
  return `${KIND_LABELS[kind]} · ${LEAN_STYLES[direction].label} ${strength}`;
}

/** Returns what qualifies a strong read. */
export function listReadNotes({ kind, triggerType, isThin, isRepeat }: VisibleRead): string[] {
  if (kind === 'story') return [];
  return [
    triggerType === 'expiry' && 'Posted as older news expired',
    isThin && 'On little news',
    isRepeat && 'Repeat',
  ].filter((note) => note !== false);
}
