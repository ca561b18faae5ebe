import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Review } from '@/api/members';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Paragraphs } from '@/components/Paragraphs';
import { Text } from '@/components/Text';
import { RatingStars } from '@/features/reviews/RatingStars';
import { formatRelativeTime } from '@/lib/dates';

interface ReviewRowProps {
  review: Review;
}

/** Opens the profile of its author, who can be reported from there. */
export function ReviewRow({ review }: ReviewRowProps): ReactElement {
  const router = useRouter();
  const { author, text } = review;
  return (
    <View className="pb-3">
      <Card className="gap-2 p-3.5" onPress={() => router.navigate(`/members/${author.id}`)}>
        <View className="flex-row items-center gap-3">
          <Avatar name={author.displayName} url={author.avatarUrl} size={40} />
          <View className="flex-1 items-start gap-0.5">
            <Text weight="bold" numberOfLines={1}>
              {author.displayName}
            </Text>
            <RatingStars value={review.rating} />
          </View>
          <Text variant="caption" color="foreground-muted">
            {formatRelativeTime(review.createdAt)}
          </Text>
        </View>
        {text ? <Paragraphs text={text} /> : null}
      </Card>
    </View>
  );
}
