import { clsx } from 'clsx';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Icon } from '@/components/Icon';
import { Photo } from '@/components/Photo';

interface ListingThumbnailProps {
  /** Null for a removed listing whose photos were erased. */
  photo: Schemas['Photo'] | null;
  className: string;
}

export function ListingThumbnail({ photo, className }: ListingThumbnailProps): ReactElement {
  return (
    <Photo
      url={photo?.thumbnailUrl}
      placeholder={photo?.placeholder}
      className={clsx('items-center justify-center rounded-thumbnail', className)}
    >
      {!photo && <Icon icon={ImageOff} size={20} color="foreground-muted" />}
    </Photo>
  );
}
