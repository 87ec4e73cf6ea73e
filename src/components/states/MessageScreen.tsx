import type {ComponentProps} from 'react';
import {Screen, ScreenScrollView} from '../layout/Screen';
import {EmptyState} from './EmptyState';

/** An `EmptyState` that fills the window. It needs no navigator. */
export function MessageScreen(
  emptyStateProps: ComponentProps<typeof EmptyState>,
) {
  return (
    <Screen background="card">
      <ScreenScrollView>
        <EmptyState {...emptyStateProps} />
      </ScreenScrollView>
    </Screen>
  );
}
