import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Handshake from 'lucide-react-native/icons/handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';

import type { Notification } from '@/api/notifications';
import type { PushNotification } from '@/services/pushService';

interface KindDefinition {
  icon: LucideIcon;
  tone: 'primary' | 'swap' | 'danger' | 'neutral';
  /** The notification's `targetId`, if it has one, is appended to this. */
  pathPrefix: string;
}

const CONVERSATION_PREFIX = '/conversations/';

const definitions: Record<string, KindDefinition | undefined> = {
  message: { icon: MessageCircle, tone: 'primary', pathPrefix: CONVERSATION_PREFIX },
  reserved: { icon: BookmarkCheck, tone: 'swap', pathPrefix: CONVERSATION_PREFIX },
  completed: { icon: CircleCheck, tone: 'neutral', pathPrefix: CONVERSATION_PREFIX },
  offer_received: { icon: Tag, tone: 'primary', pathPrefix: CONVERSATION_PREFIX },
  offer_countered: { icon: Tag, tone: 'primary', pathPrefix: CONVERSATION_PREFIX },
  offer_accepted: { icon: Handshake, tone: 'primary', pathPrefix: CONVERSATION_PREFIX },
  offer_declined: { icon: CircleX, tone: 'neutral', pathPrefix: CONVERSATION_PREFIX },
  offer_withdrawn: { icon: CircleX, tone: 'neutral', pathPrefix: CONVERSATION_PREFIX },
  offer_cancelled: { icon: CircleX, tone: 'neutral', pathPrefix: CONVERSATION_PREFIX },
  offer_completed: { icon: CircleCheck, tone: 'primary', pathPrefix: CONVERSATION_PREFIX },
  deal_confirmation: { icon: Handshake, tone: 'primary', pathPrefix: CONVERSATION_PREFIX },
  review_received: { icon: Star, tone: 'primary', pathPrefix: CONVERSATION_PREFIX },
  match: { icon: ArrowLeftRight, tone: 'swap', pathPrefix: '/matches?listingId=' },
  saved_search: { icon: Search, tone: 'primary', pathPrefix: '/listings/' },
  content_removed: { icon: ShieldAlert, tone: 'danger', pathPrefix: '/rules' },
  suspension_lifted: { icon: ShieldCheck, tone: 'primary', pathPrefix: '/rules' },
} satisfies Record<Notification['kind'], KindDefinition>;

// A newer server can send a kind that this version of the app does not know.

export function getKindAppearance(kind: string): Pick<KindDefinition, 'icon' | 'tone'> {
  const { icon = Bell, tone = 'neutral' } = definitions[kind] ?? {};
  return { icon, tone };
}

export function getTargetPath({ kind, targetId }: PushNotification): string {
  const definition = definitions[kind];
  return definition ? `${definition.pathPrefix}${targetId ?? ''}` : '/notifications';
}
