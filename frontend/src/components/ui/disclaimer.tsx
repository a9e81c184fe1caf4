import { Text } from './text';

export const DISCLAIMER = 'Information only, not trading advice.';

/** The last lines of a screen: an optional `note`, then the disclaimer. */
export function Disclaimer({ note }: { note?: string }) {
  return (
    <Text variant="secondary" className="mx-4 mt-4 text-center">
      {note ? `${note}\n${DISCLAIMER}` : DISCLAIMER}
    </Text>
  );
}
