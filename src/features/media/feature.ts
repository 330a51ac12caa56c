import { ImageViewerScreen } from './ImageViewerScreen';
import { eraseAllImages, eraseFamilyImages, sweepOldFiles } from './savedFiles';

import type { Feature } from '@/lib/feature';
import { subscribeToAppState } from '@/lib/subscriptions';
import { getServices } from '@/platform/services';

declare module '@/lib/navigation' {
  interface ScreenParams {
    ImageViewer: { mediaKeys: string[]; index: number };
  }
}

function startFileSweeps(): () => void {
  const sweepFiles = () => sweepOldFiles().catch(getServices().crashReporter.reportError);
  void sweepFiles();
  return subscribeToAppState((state) => {
    if (state === 'background') void sweepFiles();
  });
}

export const mediaFeature: Feature = {
  editors: { ImageViewer: ImageViewerScreen },
  start: startFileSweeps,
  onMembershipEnded: eraseFamilyImages,
  onSignedOut: eraseAllImages,
};
