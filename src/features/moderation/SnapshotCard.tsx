import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Report } from '@/api/moderation';
import { ListGroup } from '@/components/ListGroup';
import { Text } from '@/components/Text';
import { MapPreview } from '@/features/location/MapPreview';

import { getContentSummary } from './reportLabels';
import { SnapshotPhotos } from './SnapshotPhotos';

export function SnapshotCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('moderation');
  const { title, text, lat, lng, photos = [] } = report.snapshot ?? {};

  return (
    <ListGroup title={t(`snapshot.titles.${report.targetType}`)}>
      <View className="gap-2.5 p-3.5">
        {title ? <Text variant="label">{title}</Text> : null}
        {text ? <Text selectable>{text}</Text> : null}
        {!title && !text && <Text color="foreground-muted">{getContentSummary(report)}</Text>}
        {typeof lat === 'number' && typeof lng === 'number' && (
          <MapPreview center={{ lat, lng }} variant="pin" className="h-40" />
        )}
        {photos.length > 0 && <SnapshotPhotos photos={photos} />}
      </View>
    </ListGroup>
  );
}
