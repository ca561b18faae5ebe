import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Tag from 'lucide-react-native/icons/tag';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Report } from '@/api/moderation';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { getMemberName } from '@/features/chat/memberName';
import { formatListTime } from '@/lib/dates';
import { joinDetails } from '@/lib/format';

import { getContentSummary, getReasonLabel } from './reportLabels';

const targetIcons = { listing: Tag, message: MessageCircle, user: User };

export function ReportRow({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('moderation');
  const isOpen = report.status === 'open';

  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/moderation/reports/${report.id}`)}
      className="flex-row items-start gap-3 p-3.5 active:bg-surface-muted"
    >
      <IconTile icon={targetIcons[report.targetType]} tone={isOpen ? 'danger' : 'neutral'} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text weight="bold" numberOfLines={1} className="flex-1">
            {getReasonLabel(report)}
          </Text>
          <Text variant="secondary" color="foreground-muted">
            {formatListTime(report.createdAt)}
          </Text>
        </View>
        <Text numberOfLines={2}>{getContentSummary(report)}</Text>
        <Text variant="secondary" color="foreground-muted" numberOfLines={1}>
          {joinDetails([
            t(`contentKinds.${report.targetType}`),
            getMemberName(report.reportedMember),
            !isOpen && t(`statuses.${report.status}`),
          ])}
        </Text>
      </View>
    </Pressable>
  );
}
