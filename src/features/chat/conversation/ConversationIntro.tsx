import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Conversation } from '@/api/conversations';
import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';

import type { OutboxContent } from '../outbox/outboxStore';

interface ConversationIntroProps {
  conversation: Conversation;
  onSend: (content: OutboxContent) => void;
}

/** Fills a conversation that has no messages: one safety tip, and first messages to tap. */
export function ConversationIntro({ conversation, onSend }: ConversationIntroProps): ReactElement {
  const { t } = useTranslation('chat');
  const { type, priceMinor } = conversation.listing;

  const suggestions = [
    t('intro.isAvailable'),
    ...(priceMinor ? [t('intro.isNegotiable')] : []),
    ...(type === 'sale' ? [] : [t('intro.wouldSwap')]),
    t('intro.whenToSee'),
  ];

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-between gap-4 p-4"
    >
      <Banner icon={ShieldCheck} title={t('intro.safetyTitle')} message={t('intro.safetyTip')} />
      <View className="items-end">
        {suggestions.map((text) => (
          <Chip key={text} label={text} onPress={() => onSend({ kind: 'text', text })} />
        ))}
      </View>
    </ScrollView>
  );
}
