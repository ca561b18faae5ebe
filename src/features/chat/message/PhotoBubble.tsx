import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { Photo } from '@/components/Photo';
import { PhotoViewer } from '@/components/PhotoViewer';

import { usePrivatePhotoHeaders } from '../usePrivatePhotoHeaders';
import { Bubble, type BubbleProps } from './Bubble';
import { getBubbleAspectRatio } from './photoAspectRatio';

interface PhotoBubbleProps extends BubbleProps {
  photo: Schemas['Photo'];
}

export function PhotoBubble({ photo, ...bubbleProps }: PhotoBubbleProps): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const headers = usePrivatePhotoHeaders();

  return (
    <>
      <Bubble {...bubbleProps} isMedia onPress={() => setIsViewerOpen(true)}>
        <Photo
          url={photo.thumbnailUrl}
          placeholder={photo.placeholder}
          headers={headers}
          className="rounded-control"
          style={{ aspectRatio: getBubbleAspectRatio(photo) }}
        />
      </Bubble>
      <PhotoViewer
        photos={[photo]}
        initialIndex={isViewerOpen ? 0 : null}
        onClose={() => setIsViewerOpen(false)}
        headers={headers}
      />
    </>
  );
}
