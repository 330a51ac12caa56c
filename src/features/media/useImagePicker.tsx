import { randomUUID } from 'expo-crypto';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, type Option, OptionSheet } from '@/components';
import { getMediaFileName } from '@/lib/api/media';
import type { Upload } from '@/lib/sync/mutation';
import type { ImageSource, PickedImage } from '@/platform/interfaces/images';
import { getServices } from '@/platform/services';
import { offerSettings } from '@/store/confirmation';
import { useReplica } from '@/store/records';
import { showToast } from '@/store/toast';

/** Render `sheet`. Put upload.key in the mutation's body, and the upload in its `uploads`. */
export function useImagePicker(onPicked: (upload: Upload) => void): {
  open(): void;
  sheet: ReactNode;
} {
  const { t } = useTranslation();
  const { familyId } = useReplica();
  const { images, crashReporter } = getServices();
  const [isOpen, setIsOpen] = useState(false);
  const [interruptedPick, setInterruptedPick] = useState<PickedImage | null>(null);

  // The caller keeps rendering while the picker is open, and its latest state must get the photo.
  const onPickedRef = useRef(onPicked);
  useEffect(() => {
    onPickedRef.current = onPicked;
  });

  function openSheet(): void {
    setIsOpen(true);
    images.takeInterruptedPick().then(setInterruptedPick, crashReporter.reportError);
  }

  async function addImage(choice: ImageSource | PickedImage): Promise<void> {
    const image = typeof choice === 'string' ? await images.pickImage(choice) : choice;
    if (image === 'cancelled') return;
    if (image === 'denied') {
      return offerSettings(t('media.cameraDeniedTitle'), t('media.cameraDeniedMessage'));
    }
    const key = randomUUID();
    const uri = await images.saveFile(getMediaFileName(familyId, key), image);
    onPickedRef.current({ key, uri });
  }

  function reportFailure(error: unknown): void {
    crashReporter.reportError(error);
    showToast(t('media.pickFailed'));
  }

  const options: Option<ImageSource | PickedImage>[] = [
    { value: 'camera', label: t('media.takePhoto'), leading: <IconTile name="camera-outline" /> },
    {
      value: 'library',
      label: t('media.chooseFromLibrary'),
      leading: <IconTile name="images-outline" />,
    },
  ];
  if (interruptedPick) {
    const leading = <IconTile name="time-outline" />;
    options.unshift({ value: interruptedPick, label: t('media.useLastPhoto'), leading });
  }

  const sheet = isOpen && (
    <OptionSheet
      title={t('media.addPhoto')}
      options={options}
      onSelect={(choice) => void addImage(choice).catch(reportFailure)}
      onClose={() => setIsOpen(false)}
    />
  );
  return { open: openSheet, sheet };
}
