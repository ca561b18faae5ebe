import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Photo } from '@/components/Photo';
import type { StoredPhoto } from '@/services/photoStore';
import { useServices } from '@/services/ServicesContext';

import { Bubble, type BubbleProps } from './Bubble';
import { getBubbleAspectRatio } from './photoAspectRatio';
import { useUploadProgress } from '../outbox/uploadProgressStore';

interface UnsentPhotoBubbleProps extends BubbleProps {
  clientId: string;
  file: StoredPhoto;
}

export function UnsentPhotoBubble({
  clientId,
  file,
  ...bubbleProps
}: UnsentPhotoBubbleProps): ReactElement {
  const { t } = useTranslation('chat');
  const { photoStore } = useServices();
  const progress = useUploadProgress(clientId);
  const percent = Math.round((progress ?? 0) * 100);

  return (
    <Bubble {...bubbleProps} isMedia>
      <Photo
        url={photoStore.getUri(file.fileName)}
        className="justify-end rounded-control"
        style={{ aspectRatio: getBubbleAspectRatio(file) }}
      >
        {progress !== undefined && (
          <View
            accessible
            role="progressbar"
            aria-label={t('message.uploading')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className="m-3 h-2 rounded-full bg-scrim/50 p-px"
          >
            <View className="h-full rounded-full bg-on-scrim" style={{ width: `${percent}%` }} />
          </View>
        )}
      </Photo>
    </Bubble>
  );
}
