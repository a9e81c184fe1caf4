import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/error-messages';
import { Banner, Button, IconButton, Screen, StackHeader } from '@/components/ui';

import { useUploadWatchlist } from './queries';

type ImportFrameProps = {
  hasWatchlist?: boolean;
  /** Replaces the button that opens the file picker, which then moves to the header. */
  primaryAction?: ReactNode;
  children: ReactNode;
};

/** The screen's header and footer, which let the user upload a file in every state. */
export function ImportFrame({ hasWatchlist = false, primaryAction, children }: ImportFrameProps) {
  const upload = useUploadWatchlist();
  const pickerProps = {
    icon: 'upload',
    label: hasWatchlist ? 'Choose another file' : 'Choose a file',
    onPress: () => upload.mutate(),
  } as const;

  const header = (
    <StackHeader
      title="Import a watchlist"
      subtitle={upload.isPending ? 'Reading your file…' : undefined}
      action={primaryAction && <IconButton {...pickerProps} isDisabled={upload.isPending} />}
    />
  );
  const footer = (
    <>
      {upload.isError && (
        <View role="alert" className="mb-3">
          <Banner
            icon="warning"
            tone="warning"
            title="That file wasn't imported"
            message={getErrorMessage(upload.error)}
          />
        </View>
      )}
      {primaryAction ?? <Button {...pickerProps} isLoading={upload.isPending} />}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}
